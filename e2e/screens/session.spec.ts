import { checkScreen } from '../support/checkScreen';
import {
  chooseOption,
  completeSets,
  getControl,
  LARGEST_ACTIVITY,
  openApp,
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
