import { screen } from '@testing-library/react-native';

import { advanceTime, getTab, launchApp, openTab, pressButton, toggleSwitch } from '../support/app';
import { createPickedFile, editExport, VERSION_1_EXPORT } from '../support/backup';
import { createPhone, dumpTables, failWrites } from '../support/phone';
import { openSettings } from '../support/settingsScreen';
import {
  addActivity,
  completeBlock,
  performSession,
  PLANK,
  PUSH_UPS,
  setUpActivity,
} from '../support/training';

/** Longer than the two frames for which a busy state shows before its work starts. */
const PAINT_MS = 100;

async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(PAINT_MS);
}

async function pickFile(phone, file) {
  phone.fileToPick = file;
  await pressAndWait('Restore from an export');
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressAndWait('Delete everything');
}

afterEach(() => jest.restoreAllMocks());

test('export, delete all and restore return identical data', async () => {
  const name = `Zoë's "diamond" push-ups 💎\\`;
  const { phone, runtime, activityId } = await setUpActivity({ ...PUSH_UPS, name });
  addActivity(runtime, PLANK);
  completeBlock(runtime, activityId);
  performSession(runtime, activityId, { actuals: [25] });
  const expectedTables = dumpTables(phone);
  await launchApp(phone);
  await openTab('Settings');
  await toggleSwitch('Haptics');

  await pressAndWait('Export');
  await deleteAllData();
  await pickFile(phone, createPickedFile(phone.sharedFiles[0].content));
  await pressAndWait('Restore');

  expect(expectedTables.sessions.at(-1)).toMatchObject({ kind: 'test', rating: null });
  expect(dumpTables(phone)).toEqual(expectedTables);
  expect(getTab('Today')).toBeSelected();
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

describe('export', () => {
  test('shares a JSON file that is named after the date', async () => {
    const phone = await openSettings();

    await pressAndWait('Export');

    expect(phone.sharedFiles).toMatchObject([
      { uri: 'file:///cache/emberset-2027-01-13.json', mimeType: 'application/json' },
    ]);
  });

  test('shows a busy state before it reads the database', async () => {
    const phone = await openSettings();
    phone.queries.length = 0;

    await pressButton('Export');

    expect(screen.getByText('Preparing your export…')).toBeOnTheScreen();
    expect(phone.queries).toEqual([]);
  });

  test('runs once on a double tap', async () => {
    const phone = await openSettings();

    await pressButton('Export');
    await pressAndWait(/^Export/);

    expect(phone.sharedFiles).toHaveLength(1);
  });

  test('can be retried after the file could not be written', async () => {
    const phone = await openSettings();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(phone.services.files, 'writeTemporaryFile').mockRejectedValueOnce(new Error('Full'));

    await pressAndWait('Export');
    expect(screen.getByText('The export could not be made')).toBeOnTheScreen();
    await pressAndWait('Try again');

    expect(phone.sharedFiles).toHaveLength(1);
  });
});

describe('restore', () => {
  test('shows what the file holds and warns that it replaces the data', async () => {
    await pickFile(await openSettings(), createPickedFile(VERSION_1_EXPORT));

    expect(
      screen.getByText('It was made on 13 January 2027 and holds 3 activities and 10 sessions.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('8 sessions')).toBeOnTheScreen();
    expect(screen.getByText(/^This replaces all activities/)).toBeOnTheScreen();
  });

  test('on first launch has no data to warn about', async () => {
    const phone = await createPhone();
    await launchApp(phone);

    await pickFile(phone, createPickedFile(VERSION_1_EXPORT));

    expect(screen.getByText('Restore this export?')).toBeOnTheScreen();
    expect(screen.queryByText(/^This replaces all activities/)).not.toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const phone = await openSettings();
    const expectedTables = dumpTables(phone);
    await pickFile(phone, createPickedFile(VERSION_1_EXPORT));

    await pressAndWait('Cancel');

    expect(dumpTables(phone)).toEqual(expectedTables);
  });

  test('shows no message when the picker is cancelled', async () => {
    await pickFile(await openSettings(), null);

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  test('shows a busy state before it writes', async () => {
    const phone = await openSettings();
    await pickFile(phone, createPickedFile(VERSION_1_EXPORT));

    await pressButton('Replace and restore');

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
    expect(dumpTables(phone).sessions).toEqual([]);
  });

  test('shows a summary after it has written', async () => {
    await pickFile(await openSettings(), createPickedFile(VERSION_1_EXPORT));

    await pressAndWait('Replace and restore');

    expect(screen.getByText('Restored 3 activities and 10 sessions')).toBeOnTheScreen();
  });

  test.each([
    [
      'truncated',
      createPickedFile(VERSION_1_EXPORT.slice(0, 900)),
      'That file is cut off or damaged',
    ],
    ['oversized', { sizeBytes: 60_000_000 }, /^Emberset restores files of up to 50 MB/],
    [
      'unreadable',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('Offline')) },
      /^If it is in cloud storage/,
    ],
    [
      'dangling',
      createPickedFile(editExport(content => content.activities.shift())),
      /^Baseline 1 \(2026-12-28\) belongs to an activity that is not in the file/,
    ],
  ])('names the cause and changes nothing when the file is %s', async (_name, file, message) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const phone = await openSettings();
    const expectedTables = dumpTables(phone);

    await pickFile(phone, file);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(dumpTables(phone)).toEqual(expectedTables);
  });

  test('offers another file after a rejected one', async () => {
    const phone = await openSettings();
    await pickFile(phone, createPickedFile('date,reps'));

    phone.fileToPick = createPickedFile(VERSION_1_EXPORT);
    await pressAndWait('Choose another file');

    expect(screen.getByText('Restore this export?')).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const phone = await openSettings();
    await pickFile(phone, createPickedFile(VERSION_1_EXPORT));
    const allowWrites = failWrites(phone);

    await pressAndWait('Replace and restore');
    expect(screen.getByText('The restore did not finish')).toBeOnTheScreen();
    allowWrites();
    await pressAndWait('Try again');

    expect(dumpTables(phone).sessions).toHaveLength(10);
  });
});

describe('delete all', () => {
  test('returns to first launch', async () => {
    await openSettings();

    await deleteAllData();

    expect(screen.getByText('Add your first activity')).toBeOnTheScreen();
  });

  test('leaves "No session planned" in the widget snapshot', async () => {
    const phone = await openSettings();

    await deleteAllData();

    const snapshot = JSON.stringify(phone.device.getState().widgetSnapshot);
    expect(snapshot).toContain('No session planned');
    expect(snapshot).not.toContain('Push-ups');
  });

  test('deletes nothing when it is cancelled', async () => {
    const phone = await openSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(dumpTables(phone).activities).toHaveLength(1);
  });

  test('can be retried after a failed write', async () => {
    const phone = await openSettings();
    const allowWrites = failWrites(phone);

    await deleteAllData();
    allowWrites();
    await pressButton('Try again');

    expect(dumpTables(phone).activities).toEqual([]);
  });
});
