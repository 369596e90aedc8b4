import { DEFAULT_PREFERENCES } from '@/data/preferences';
import { takeDayOff } from '@/domain/plan/overrides';

import { buildPlan } from '../../test/support/plans';
import { buildReminders } from './reminders';

const toInstant = time => new Date(time).getTime();

function listReminders(plans, time = '2027-01-13T09:00', reminders = true) {
  const preferences = { ...DEFAULT_PREFERENCES, reminders };
  return buildReminders({ plans, preferences, today: time.slice(0, 10) }, toInstant(time));
}

test('there are none while reminders are off', () => {
  expect(listReminders([buildPlan()], '2027-01-13T09:00', false)).toEqual([]);
});

test('one reminder a day names every activity due and links to the first', () => {
  const plank = buildPlan({
    activity: { id: 'plank', name: 'Plank' },
    settings: { trainingDays: [3, 4] },
  });
  expect(listReminders([buildPlan(), plank]).slice(0, 2)).toMatchObject([
    { at: toInstant('2027-01-13T18:00'), body: 'Due today: Push-ups, Plank' },
    { at: toInstant('2027-01-14T18:00'), body: 'Due today: Plank', url: 'emberset://today/plank' },
  ]);
});

test.each([
  ['on a day off', takeDayOff(buildPlan(), '2027-01-13')],
  ['during a break', buildPlan({ settings: { resumeDate: '2027-01-15' } })],
  ['after the session is done', buildPlan({ lastCompletedDate: '2027-01-13' })],
])('none fires %s', (_name, plan) => {
  expect(listReminders([plan])[0].at).toBe(toInstant('2027-01-15T18:00'));
});

test('a time that has passed today is left out', () => {
  expect(listReminders([buildPlan()], '2027-01-13T18:01')[0].at).toBe(
    toInstant('2027-01-15T18:00'),
  );
});

test('an activity without a baseline has none', () => {
  expect(listReminders([buildPlan({ activity: { baseline: null } })])).toEqual([]);
});

test('at most 60 are pending', () => {
  const otherPlan = buildPlan({ settings: { trainingDays: [0, 2, 4, 6] } });
  expect(listReminders([buildPlan(), otherPlan])).toHaveLength(60);
});

test('the local time holds across a daylight-saving change', () => {
  const [friday, monday] = listReminders([buildPlan()], '2027-03-26T09:00');
  expect([friday.at, monday.at]).toEqual([
    toInstant('2027-03-26T17:00Z'),
    toInstant('2027-03-29T16:00Z'),
  ]);
});
