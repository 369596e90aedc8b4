import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '../support/app';
import {
  getBaselineChart,
  launchHistory,
  launchStatistics,
  listSessionRows,
} from '../support/history';
import { dumpTables } from '../support/phone';
import {
  finishSet,
  pressPrimaryButton,
  runToFinish,
  startFirstSet,
  tapReps,
} from '../support/runner';
import {
  addActivity,
  completeBlock,
  performSession,
  PLANK,
  PUSH_UPS,
  setUpActivity,
} from '../support/training';

test('check 7: completing the test with 25 adds a point to the baseline chart', async () => {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    time: '2026-12-29T09:00',
  });
  completeBlock(runtime, activityId);
  await launchStatistics(phone);
  expect(getBaselineChart()).toHaveAccessibleName(
    'Baseline chart, 1 point: 20 reps on 29 December 2026',
  );

  await openTab('Today');
  await startFirstSet('Start test');
  await tapReps(25);
  await finishSet();
  await pressPrimaryButton('Done');
  await openTab('History');

  expect(getBaselineChart()).toHaveAccessibleName(
    'Baseline chart, 2 points: from 20 reps on 29 December 2026 to 25 reps on 13 January 2027',
  );
});

test('check 8: with photo access denied, saving shows the message and sharing still works', async () => {
  const { phone } = await setUpActivity(PUSH_UPS, { isPhotoAccessGranted: false });
  await launchApp(phone);
  await runToFinish();

  await pressButton('Save to photos');
  expect(screen.getByText('Allow photo access in Settings')).toBeOnTheScreen();
  expect(phone.savedPhotos).toEqual([]);

  await pressButton('Share card');
  expect(phone.sharedFiles).toMatchObject([
    { mimeType: 'image/png', content: { width: 1080, height: 1350 } },
  ]);
});

test('check 10: deleting an activity removes its sessions from History and empties the widgets', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  // Without a baseline, the second activity keeps the tabs open and gives the widgets no session.
  addActivity(runtime, { ...PLANK, baseline: null });
  performSession(runtime, activityId);
  await launchHistory(phone);
  expect(listSessionRows()).toHaveLength(1);

  await openTab('Today');
  await pressButton('Edit activity');
  await pressButton('Delete activity');
  await pressButton('Delete');

  const { entries } = phone.device.getState().widgetSnapshot;
  expect(new Set(entries.map(entry => entry.content.text))).toEqual(
    new Set(['No session planned']),
  );

  await openTab('History');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.queryByText('Push-ups')).not.toBeOnTheScreen();
  expect(dumpTables(phone)).toMatchObject({ sessions: [], set_results: [] });
});
