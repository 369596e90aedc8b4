import { screen } from '@testing-library/react-native';

import { chooseOption, launchApp, pressButton, typeText } from '../support/app';
import { createPhone, failWrites, selectRows } from '../support/phone';
import { performSession, PLANK, PUSH_UPS, setUpActivity } from '../support/training';

async function openNewActivity() {
  const phone = await createPhone();
  await launchApp(phone);
  await pressButton('Add');
  return phone;
}

async function openEditorAfterSession() {
  const { phone, runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId, { rating: 'easy' });
  await launchApp(phone);
  await pressButton('Edit activity');
}

describe('the editor', () => {
  test.each([
    ['  ', 'Give the activity a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('the name %j gets a message and is kept', async (name, message) => {
    await openNewActivity();

    typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name').props.value).toBe(name);
  });

  test('a suggestion sets the name and the unit', async () => {
    await openNewActivity();

    await pressButton('Plank');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plank');
    expect(screen.getByRole('radio', { name: 'Seconds' })).toBeChecked();
  });

  test('closing asks before it discards a typed name', async () => {
    await openNewActivity();
    typeText('Name', 'Burpees');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Add your first activity')).toBeOnTheScreen();
  });

  test('a failed save keeps the name for the retry', async () => {
    const phone = await openNewActivity();
    typeText('Name', 'Burpees');
    const allowWrites = failWrites(phone);
    await pressButton('Save');
    allowWrites();

    await pressButton('Try again');

    expect(selectRows(phone, 'select name from activities')).toEqual([{ name: 'Burpees' }]);
  });

  test('a rename returns to Today with the plan intact', async () => {
    await openEditorAfterSession();

    typeText('Name', 'Diamond push-ups');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Diamond push-ups' })).toBeOnTheScreen();
    expect(screen.getByText('Load 106%')).toBeOnTheScreen();
  });

  test('the unit is locked once the activity has a session', async () => {
    await openEditorAfterSession();

    expect(screen.getByRole('radio', { name: 'Seconds' })).toBeDisabled();
  });

  test('a changed unit leads to Baseline Setup', async () => {
    await launchApp((await setUpActivity()).phone);
    await pressButton('Edit activity');

    await chooseOption('Seconds');
    await pressButton('Save');

    expect(screen.getByText('The longest you can hold in one go')).toBeOnTheScreen();
  });

  test('deleting the only activity returns to first launch', async () => {
    await openEditorAfterSession();

    await pressButton('Delete activity');
    await pressButton('Delete');

    expect(screen.getByText('Add your first activity')).toBeOnTheScreen();
  });
});

describe('Baseline Setup', () => {
  test.each([
    [PUSH_UPS, '501', 'Enter a whole number from 1 to 500.'],
    [PUSH_UPS, '0', 'Enter a whole number from 1 to 500.'],
    [PLANK, '4', 'Enter a whole number from 5 to 900.'],
  ])('a baseline out of range gets a message and is kept (%#)', async (activity, text, message) => {
    await launchApp((await setUpActivity({ ...activity, baseline: null })).phone);
    await pressButton('Set your baseline');

    typeText('Baseline', text);
    await pressButton('Create my plan');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Baseline')).toHaveDisplayValue(text);
  });

  test('a corrected number withdraws the retry of the previous one', async () => {
    const { phone } = await setUpActivity({ ...PUSH_UPS, baseline: null });
    await launchApp(phone);
    await pressButton('Set your baseline');
    const allowWrites = failWrites(phone);
    await pressButton('Create my plan');
    allowWrites();

    typeText('Baseline', '20');

    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  test('a new baseline restarts the block after confirmation', async () => {
    await openEditorAfterSession();
    await pressButton(/^Set a new baseline/);

    typeText('Baseline', '30');
    await pressButton('Use this baseline');
    await pressButton('Restart block');

    expect(screen.getByText('Climb · Session 1 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Set 1: 18 reps/ })).toBeOnTheScreen();
  });
});
