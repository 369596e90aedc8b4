import { checkScreen } from '../support/checkScreen';
import {
  getControl,
  LARGEST_ACTIVITY,
  openApp,
  pressButton,
  PUSH_UPS,
  setTime,
  test,
} from '../support/preview';

test('first launch, the editor and Baseline Setup', async ({ page }) => {
  await openApp(page, { activities: [] });
  await checkScreen(page, 'welcome');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await checkScreen(page, 'editor-invalid');
  await pressButton(page, 'Push-ups');
  await checkScreen(page, 'editor');
  await pressButton(page, 'Save');
  await getControl(page, 'textbox', 'Baseline').fill('501');
  await pressButton(page, 'Create my plan');
  await checkScreen(page, 'baseline-invalid');
  await getControl(page, 'textbox', 'Baseline').fill('20');
  await checkScreen(page, 'baseline');
  await pressButton(page, 'Back');
  await checkScreen(page, 'today-no-baseline');
});

test('Today with sample data, and editing an activity', async ({ page }) => {
  await openApp(page);
  await checkScreen(page, 'today');
  await setTime(page, '2027-01-14T09:00');
  await checkScreen(page, 'today-rest-day');
  await pressButton(page, 'Edit activity');
  await checkScreen(page, 'editor-existing');
  await pressButton(page, 'Delete activity');
  await checkScreen(page, 'editor-delete');
});

test('Today with the largest values', async ({ page }) => {
  await openApp(page, { activities: [LARGEST_ACTIVITY, PUSH_UPS] });
  await checkScreen(page, 'today-largest');
});
