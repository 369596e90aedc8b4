import { checkScreen } from '../support/checkScreen';
import {
  chooseOption,
  completeSets,
  getControl,
  LARGEST_ACTIVITY,
  openApp,
  PLANK,
  pressButton,
  pressPrimaryButton,
  PUSH_UPS,
  setDevice,
  skipTime,
  tapReps,
  test,
} from '../support/preview';

/** Six sessions before 13 January, so that the test is due. */
const BLOCK_DAY_COUNT = 14;

test('a session in reps', async ({ page }) => {
  await openApp(page, { activities: [{ ...PUSH_UPS, pushUpSensor: true, dayCount: 7 }] });
  await pressButton(page, 'Start');
  await checkScreen(page, 'runner-hands-free-guide');
  await pressButton(page, 'I’ll tap instead');
  await completeSets(page, 1);
  await tapReps(page, 8);
  await checkScreen(page, 'runner-reps');
  await tapReps(page, 4);
  await pressPrimaryButton(page, 'Set done');
  await checkScreen(page, 'runner-rest');
  await pressPrimaryButton(page, 'Skip rest');
  await completeSets(page, 2);
  await tapReps(page, 7);
  await checkScreen(page, 'runner-fire-low');
  await tapReps(page, 2);
  await checkScreen(page, 'runner-fire');
  await pressPrimaryButton(page, 'Set done');
  await checkScreen(page, 'finish-unrated');
  await chooseOption(page, /^Easy/);
  await checkScreen(page, 'finish');
  await pressPrimaryButton(page, 'Done');
  await checkScreen(page, 'today-done');
});

test('the sheet, the banner and the dialog of the runner', async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await setDevice(page, { promptAnswer: 'denied' });
  await pressButton(page, 'Start');
  await pressButton(page, 'Enter count');
  await getControl(page, 'textbox', 'How many did you do?').fill('1000');
  await pressButton(page, 'Save');
  await checkScreen(page, 'runner-count-invalid');
  await pressButton(page, 'Cancel');
  await pressPrimaryButton(page, /^Set done/);
  await checkScreen(page, 'runner-rest-denied');
  await pressButton(page, 'Quit session');
  await checkScreen(page, 'runner-quit');
});

test('an early session of the longest holds', async ({ page }) => {
  await openApp(page, { activities: [LARGEST_ACTIVITY], time: '2027-01-14T09:00' });
  await pressButton(page, 'Start early');
  await checkScreen(page, 'runner-hold-ready');
  for (const [index, heldSec] of [900, 378, 189, 504, 189, 630, 378, 189, 252].entries()) {
    await pressPrimaryButton(page, 'START');
    await skipTime(page, heldSec * 1000);
    if (index === 0) await checkScreen(page, 'runner-hold');
    await pressButton(page, 'Stop');
    if (index < 8) await pressPrimaryButton(page, 'Skip rest');
  }
  await chooseOption(page, /^Good/);
  await checkScreen(page, 'finish-largest');
});

test('a test', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { activities: [{ ...PUSH_UPS, baseline: 8, dayCount: BLOCK_DAY_COUNT }] });
  await checkScreen(page, 'today-test');
  await pressButton(page, 'Start test');
  await tapReps(page, 11);
  await checkScreen(page, 'runner-glow');
  await pressPrimaryButton(page, 'Set done');
  await checkScreen(page, 'finish-test');
  await pressButton(page, 'Correct result');
  await getControl(page, 'textbox', 'Correct result').fill('6');
  await pressButton(page, 'Save');
  await pressPrimaryButton(page, 'Done');
  await checkScreen(page, 'finish-test-lower');
});

test('Find Max of a hold that was interrupted', async ({ page }) => {
  await openApp(page, { activities: [{ ...PLANK, baseline: null }] });
  await pressButton(page, 'Set your baseline');
  await getControl(page, 'textbox', 'Baseline').fill('900');
  await checkScreen(page, 'baseline-largest');
  await pressButton(page, /^Find Max/);
  await pressPrimaryButton(page, 'START');
  await skipTime(page, 40_000);
  await checkScreen(page, 'runner-find-max');
  await page.reload();
  await pressButton(page, 'Stop');
  await checkScreen(page, 'runner-hold-confirm');
  await pressButton(page, 'Change time');
  await getControl(page, 'textbox', 'How long did you hold?').fill('3');
  await pressButton(page, 'Save');
  await pressPrimaryButton(page, 'Confirm time');
  await pressPrimaryButton(page, 'Done');
  await checkScreen(page, 'finish-too-low');
});

test('the end of a rest without exact alarms', async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await setDevice(page, { canScheduleExactAlarms: false });
  await pressButton(page, 'Start');
  await pressPrimaryButton(page, /^Set done/);
  await page.clock.setFixedTime(Date.now());
  await skipTime(page, 57_500);
  await checkScreen(page, 'runner-rest-ending');
});
