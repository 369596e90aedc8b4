import { act, screen } from '@testing-library/react-native';

import { chooseOption, getTab, launchApp, openTab, pressButton } from '../support/app';
import {
  addActivity,
  completeBlock,
  performSession,
  PLANK,
  PUSH_UPS,
  setUpActivity,
} from '../support/training';

test('a rest day names the due date and offers an early start', async () => {
  await launchApp((await setUpActivity(PUSH_UPS, { time: '2027-01-14T09:00' })).phone);

  expect(screen.getByText('Rest day')).toBeOnTheScreen();
  expect(screen.getByText('Your next session is tomorrow.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start early' })).toBeOnTheScreen();
});

test('after today’s session, the day shows as done', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId);

  await launchApp(phone);

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Wednesday 13 January, today, done, 43 reps' }),
  ).toBeOnTheScreen();
});

test('the test day shows the number to beat', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  completeBlock(runtime, activityId);

  await launchApp(phone);

  expect(screen.getByText('20')).toBeOnTheScreen();
  expect(screen.getByText('reps to beat')).toBeOnTheScreen();
});

test('the estimate uses the trainee’s pace', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId, { rating: 'hard', secPerRep: 7 });

  await launchApp(phone);

  expect(screen.getByText('10 min')).toBeOnTheScreen();
});

test('the picker switches the activity', async () => {
  const { phone, runtime } = await setUpActivity();
  addActivity(runtime, PLANK);
  await launchApp(phone);

  await chooseOption('Plank');

  expect(screen.getByText('Surge · Session 1 of 6')).toBeOnTheScreen();
});

test('a widget tap opens Today on its activity', async () => {
  const { phone, runtime } = await setUpActivity();
  const plankId = addActivity(runtime, PLANK);
  await launchApp(phone);
  await openTab('Settings');

  await act(async () =>
    phone.device.setState({ openedLink: { url: `emberset://today/${plankId}` } }),
  );

  expect(getTab('Today')).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Plank' })).toBeOnTheScreen();
});

test('a widget tap closes a dialog that was open on another tab', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await openTab('Settings');
  await pressButton('Delete all data');

  await act(async () => phone.device.setState({ openedLink: { url: 'emberset://today' } }));

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a widget tap that launches the app opens its activity', async () => {
  const { phone, runtime } = await setUpActivity();
  phone.device.setState({ openedLink: { url: `emberset://today/${addActivity(runtime, PLANK)}` } });

  await launchApp(phone);

  expect(screen.getByRole('heading', { name: 'Plank' })).toBeOnTheScreen();
});
