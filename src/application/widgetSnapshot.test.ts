import {
  addActivity,
  performSession,
  PLANK,
  PUSH_UPS,
  setTime,
  setUpActivity,
} from '../../test/support/training';
import { buildWidgetSnapshot } from './widgetSnapshot';

const buildSnapshot = runtime => buildWidgetSnapshot(runtime.readModelStore.getState());
const getContent = (runtime, date) =>
  buildSnapshot(runtime).entries.find(entry => entry.date === date).content;

test('the snapshot has one entry for each of 14 days', async () => {
  const { runtime } = await setUpActivity();

  const dates = buildSnapshot(runtime).entries.map(entry => entry.date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2027-01-13', '2027-01-26']);
});

test('today’s entry describes the session that is due', async () => {
  const { runtime, activityId } = await setUpActivity();

  expect(getContent(runtime, '2027-01-13')).toMatchObject({
    url: `emberset://today/${activityId}`,
    headline: 'Push-ups today',
    summary: '43 reps · 7 min',
    setsLabel: '12 · 10 · 9 · 7 · 5',
    weekProgress: '0 of 2',
    testLabel: 'Test on Wed 27',
  });
});

test('a snapshot written on Sunday shows the new week on Monday', async () => {
  const { runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId);
  setTime(runtime, '2027-01-17T20:00');

  const { week } = getContent(runtime, '2027-01-18');

  expect(week.map(day => day.status)).toEqual([
    'today',
    'free',
    'planned',
    'free',
    'planned',
    'free',
    'free',
  ]);
});

test('a tie goes to the activity that was created first', async () => {
  const { runtime } = await setUpActivity();
  addActivity(runtime, PLANK);

  expect(getContent(runtime, '2027-01-13').activityName).toBe('Push-ups');
});

test('once an activity is done, the one that is still due shows', async () => {
  const { runtime, activityId } = await setUpActivity();
  addActivity(runtime, PLANK);

  performSession(runtime, activityId);

  expect(getContent(runtime, '2027-01-13').activityName).toBe('Plank');
});

test('after its last entry, the snapshot invites the user to open the app', async () => {
  const { runtime } = await setUpActivity();

  expect(buildSnapshot(runtime).expiredContent.text).toBe('Open Emberset to see your next session');
});

test('without a baseline, no session is planned', async () => {
  const { runtime } = await setUpActivity({ ...PUSH_UPS, baseline: null });

  expect(getContent(runtime, '2027-01-13').text).toBe('No session planned');
});
