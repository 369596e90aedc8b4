import { expect } from '@playwright/test';

import {
  chooseOption,
  completeSets,
  getControl,
  openApp,
  pressButton,
  pressPrimaryButton,
  tapReps,
  test,
} from '../support/preview';

test('from first launch, an Easy rating raises the first set to 13, by role and label alone', async ({
  page,
}) => {
  await openApp(page, { activities: [] });
  await pressButton(page, 'Add');
  await getControl(page, 'textbox', 'Name').fill('Push-ups');
  await pressButton(page, 'Save');
  await getControl(page, 'textbox', 'Baseline').fill('20');
  await pressButton(page, 'Create my plan');
  await expect(getControl(page, 'img', /^Set 1: 12 reps, then/)).toBeVisible();

  await pressButton(page, 'Start');
  await tapReps(page, 12);
  await completeSets(page, 4);
  await pressPrimaryButton(page, /^Set done/);
  await chooseOption(page, /^Easy/);
  await pressPrimaryButton(page, 'Done');

  await expect(getControl(page, 'img', /^Set 1: 13 reps, then/)).toBeVisible();
});
