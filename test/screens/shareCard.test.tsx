import { screen, within } from '@testing-library/react-native';

import { chooseOption, INCLUDE_HIDDEN, launchApp, pressButton } from '../support/app';
import { openRecordedSession } from '../support/history';
import { runToFinish, submitNumber } from '../support/runner';
import { setUpActivity } from '../support/training';

const getCard = () => screen.getByTestId('share-card', INCLUDE_HIDDEN);

test('the card shows the date, the name, the total and every set', async () => {
  await openRecordedSession({ actuals: [12, 10, 9, 7, 8] });

  const texts = within(getCard()).getAllByText(/./, INCLUDE_HIDDEN);

  expect(texts.map(text => String(text.props.children))).toEqual([
    '13 January 2027 · Climb · Felt good',
    'Push-ups',
    '46',
    'reps',
    ...['12', '10', '9', '7', '8'],
    '5 sets · 5:55',
    '3 past goal',
    'Emberset',
  ]);
});

test('the card is hidden from screen readers', async () => {
  await openRecordedSession();

  expect(getCard()).toBeOnTheScreen();
  expect(screen.queryByTestId('share-card')).not.toBeOnTheScreen();
});

test('the card ignores the system text size', async () => {
  await openRecordedSession();

  const texts = within(getCard()).getAllByText(/./, INCLUDE_HIDDEN);

  expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test('on Finish, the card follows a correction and the rating', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await runToFinish();

  await pressButton(/^Set 1:/);
  await submitNumber('Correct set 1', '20');
  await chooseOption(/^Hard/);

  expect(getCard()).toHaveTextContent(/Felt hardPush-ups51reps20/);
});

test('a saved card is confirmed', async () => {
  const phone = await openRecordedSession();

  await pressButton('Save to photos');

  expect(phone.savedPhotos).toEqual(['file:///cache/card.png']);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('the photo permission message opens the system settings', async () => {
  const phone = await openRecordedSession();
  phone.device.setState({ isPhotoAccessGranted: false });
  await pressButton('Save to photos');

  await pressButton('Open Settings');

  expect(phone.device.getState().settingsOpenCount).toBe(1);
});

test.each([
  ['cardCapture', 'capturePng', 'Share card', 'The card could not be made'],
  ['sharing', 'shareFile', 'Share card', 'The card could not be shared'],
  ['photos', 'saveImage', 'Save to photos', 'The card could not be saved'],
])(
  'a failure of %s.%s shows a message until a retry succeeds',
  async (service, method, buttonName, message) => {
    const phone = await openRecordedSession();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(phone.services[service], method).mockRejectedValueOnce(new Error('Disk full'));

    await pressButton(buttonName);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton(buttonName);
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  },
);
