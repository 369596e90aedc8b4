import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';
import { createPhone } from '../support/phone';
import { setUpActivity } from '../support/training';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a database that fails to open shows an error, and opens with its data on the retry', async () => {
  const { phone } = await setUpActivity();
  phone.shouldFailQuery = () => true;
  await launchApp(phone);
  expect(screen.getByText('Your training data could not be opened')).toBeOnTheScreen();

  phone.shouldFailQuery = () => false;
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Push-ups' })).toBeOnTheScreen();
});

test('a file that is not a database shows the error and is not reset', async () => {
  const phone = await createPhone({ databaseBytes: new Uint8Array(4096).fill(7) });

  await launchApp(phone);

  expect(screen.getByText('Your training data could not be opened')).toBeOnTheScreen();
  expect(phone.queries).toEqual([]);
});

test('a render error shows a recovery screen that reloads the app', async () => {
  const { phone } = await setUpActivity();
  phone.shouldFailQuery = query => query.includes('between');
  await launchApp(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  phone.shouldFailQuery = () => false;
  await pressButton('Reload');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
