import fc from 'fast-check';

import { buildPlan } from '../../../test/support/plans';
import { scheduleArbitrary } from '../../../test/support/schedules';
import { shiftDate } from '../localDate';
import {
  findFirstTest,
  getNextBlockStart,
  projectBlock,
  projectSessions,
  projectSessionsUntil,
  sortByNextSession,
} from './projection';

const TODAY = '2027-01-13';
const SESSION_COUNT = 20;

function assertForAnySchedule(predicate) {
  fc.assert(fc.property(scheduleArbitrary, ({ plan, today }) => predicate(plan, today)));
}

describe('for any weekdays, overrides and break', () => {
  test('dates strictly increase', () => {
    assertForAnySchedule((plan, today) => {
      const dates = projectSessions(plan, today, SESSION_COUNT).map(session => session.date);
      expect(dates).toEqual([...new Set(dates)].sort());
    });
  });

  test('no session is lost or reordered', () => {
    assertForAnySchedule((plan, today) => {
      const sequenceIndexes = projectSessions(plan, today, SESSION_COUNT).map(
        ({ blockNumber, index }) => (blockNumber - 1) * 7 + index,
      );
      expect(sequenceIndexes).toEqual(
        Array.from({ length: SESSION_COUNT }, (_, offset) => plan.settings.currentIndex + offset),
      );
    });
  });

  test('the test follows the sixth session', () => {
    assertForAnySchedule((plan, today) => {
      expect(projectBlock(plan, today).map(session => session.kind)).toEqual([
        ...Array(6 - plan.settings.currentIndex).fill('train'),
        'test',
      ]);
    });
  });

  test('no session falls in the past, in the break or on a day already trained', () => {
    assertForAnySchedule((plan, today) => {
      const [{ date }] = projectSessions(plan, today, 1);
      expect(date >= (plan.settings.resumeDate ?? today)).toBe(true);
      expect(date > (plan.lastCompletedDate ?? '')).toBe(true);
    });
  });

  test('a projection up to a date is a prefix of the same sequence', () => {
    assertForAnySchedule((plan, today) => {
      const lastDate = shiftDate(today, SESSION_COUNT - 1);
      expect(projectSessionsUntil(plan, today, lastDate)).toEqual(
        projectSessions(plan, today, SESSION_COUNT).filter(session => session.date <= lastDate),
      );
    });
  });
});

test('the next session is exact, and later ones assume Good within a Hard to Easy range', () => {
  expect(projectBlock(buildPlan(), TODAY).slice(0, 3)).toMatchObject([
    { total: 43, factorPercent: 100, forecastRange: null },
    { total: 44, factorPercent: 103, forecastRange: { min: 43, max: 46 } },
    { total: 46, factorPercent: 106, forecastRange: { min: 42, max: 49 } },
  ]);
});

test('the next block starts on the training date after the test, with a date only', () => {
  expect(getNextBlockStart(buildPlan(), TODAY)).toEqual({
    kind: 'afterTest',
    date: '2027-01-29',
    blockNumber: 2,
    index: 0,
  });
});

test('an activity without a baseline has no sessions', () => {
  expect(projectSessions(buildPlan({ activity: { baseline: null } }), TODAY, 3)).toEqual([]);
});

test('the first test belongs to the plan that reaches it soonest', () => {
  const advancedPlan = buildPlan({ settings: { currentIndex: 5 } });
  expect(findFirstTest([buildPlan(), advancedPlan], TODAY)).toEqual({
    plan: advancedPlan,
    date: '2027-01-15',
  });
});

test('plans sort by their next session, with ties in order and no baseline last', () => {
  const plans = [
    buildPlan({ activity: { id: 'unplanned', baseline: null } }),
    buildPlan({ activity: { id: 'friday' }, settings: { trainingDays: [5] } }),
    buildPlan({ activity: { id: 'first' } }),
    buildPlan({ activity: { id: 'second' } }),
  ];
  const ids = sortByNextSession(plans, TODAY).map(plan => plan.activity.id);
  expect(ids).toEqual(['first', 'second', 'friday', 'unplanned']);
});
