import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  chooseOption,
  INCLUDE_HIDDEN,
  launchApp,
  pressButton,
  typeText,
} from '../support/app';
import { createPhone, selectRows } from '../support/phone';
import {
  completeSets,
  finishSet,
  getPlannedSets,
  pressPrimaryButton,
  rateAndClose,
  runToFinish,
  startFirstSet,
  tapReps,
} from '../support/runner';
import { dragDial } from '../support/dial';
import { PLANK, setUpActivity } from '../support/training';

test('check 1: a new CLIMB activity at baseline 20 plans 12, 10, 9, 7, 5 with 60 s rests', async () => {
  await launchApp(await createPhone());
  expect(screen.getByText('Add your first activity')).toBeOnTheScreen();

  await pressButton('Add');
  typeText('Name', 'Push-ups');
  await chooseOption('Reps');
  await chooseOption(/^Climb/);
  await pressButton('Save');
  typeText('Baseline', '20');
  await pressButton('Create my plan');

  expect(getPlannedSets()).toEqual([
    'Set 1: 12 reps, then 60 seconds rest',
    'Set 2: 10 reps, then 60 seconds rest',
    'Set 3: 9 reps, then 60 seconds rest',
    'Set 4: 7 reps, then 60 seconds rest',
    'Set 5: 5 reps, then 60 seconds rest',
  ]);
});

test('check 2: an Easy rating raises the first set to 13', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);

  await runToFinish();
  await rateAndClose('Easy');

  expect(getPlannedSets()[0]).toBe('Set 1: 13 reps, then 60 seconds rest');
});

test('check 3: 8 reps on a last set of 5 show the fire at full intensity and record 8', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  await completeSets(4);

  await tapReps(8);

  expect(screen.getByTestId('fire-flames', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId('fire-glow', INCLUDE_HIDDEN)).toHaveStyle({ opacity: 1 });
  await finishSet();
  expect(selectRows(phone, 'select actual from set_results where set_order = 4')).toEqual([
    { actual: 8 },
  ]);
});

test('check 4: after a rest, a hold waits for START and then counts up', async () => {
  const { phone } = await setUpActivity(PLANK);
  await launchApp(phone);
  await pressButton('Start');
  await pressPrimaryButton('START');
  await advanceTime(17_000);
  await pressButton('Stop');

  await advanceTime(45_000 + 10_000);
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:00of 0:25/);

  await pressButton('START');
  await advanceTime(3000);
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:03of 0:25/);
});

test('check 5: dragging the dial by three steps adds 15 s of rest', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  await finishSet();
  expect(screen.getByText('1:00')).toBeOnTheScreen();

  await act(async () => dragDial(90));

  expect(screen.getByText('1:15')).toBeOnTheScreen();
});

test('check 11: with reduced motion, passing the goal shows a static glow and is announced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  await completeSets(4);

  await tapReps(8);

  expect(screen.getByTestId('fire-glow', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('fire-flames', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Past goal by 3');
});
