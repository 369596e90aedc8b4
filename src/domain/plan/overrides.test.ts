import fc from 'fast-check';

import { buildPlan } from '../../../test/support/plans';
import { scheduleArbitrary } from '../../../test/support/schedules';
import { shiftDate } from '../localDate';
import { getDayChange } from './dayChange';
import {
  addTrainingDate,
  listCommonMoveDates,
  moveSession,
  takeBreak,
  takeDayOff,
  toggleTrainingDay,
  undoOverride,
} from './overrides';
import { projectSessions } from './projection';

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [11, 12, 13, 14, 15, 16, 17].map(
  day => `2027-01-${day}`,
);
const PLAN = buildPlan();

const listDates = (plan, today = MON, count = 3) =>
  projectSessions(plan, today, count).map(session => session.date);

describe('a day off', () => {
  test('shifts every session to the next training date', () => {
    expect(listDates(takeDayOff(PLAN, WED))).toEqual([MON, FRI, '2027-01-18']);
  });

  test('on an added day leaves no override', () => {
    expect(takeDayOff(addTrainingDate(PLAN, TUE), TUE)).toEqual(PLAN);
  });

  test('on a moved session turns its original date into a day off', () => {
    expect(takeDayOff(moveSession(PLAN, WED, TUE), TUE)).toEqual(takeDayOff(PLAN, WED));
  });

  test('can be undone', () => {
    expect(undoOverride(takeDayOff(PLAN, WED), WED)).toEqual(PLAN);
  });
});

describe('a move', () => {
  test('of Wednesday to Tuesday leaves later weeks unchanged', () => {
    const laterDates = listDates(PLAN, MON, 12).slice(2);
    expect(listDates(moveSession(PLAN, WED, TUE), MON, 12)).toEqual([MON, TUE, ...laterDates]);
  });

  test.each([WED, TUE])('is undone from its date %s', date => {
    expect(undoOverride(moveSession(PLAN, WED, TUE), date)).toEqual(PLAN);
  });

  test('of a moved session stays paired with the original date', () => {
    const movedTwice = moveSession(moveSession(PLAN, WED, TUE), TUE, THU);
    expect(movedTwice).toEqual(moveSession(PLAN, WED, THU));
  });

  test('back to the original date leaves no override', () => {
    expect(moveSession(moveSession(PLAN, WED, TUE), TUE, WED)).toEqual(PLAN);
  });

  test('of an added day is an added day', () => {
    expect(moveSession(addTrainingDate(PLAN, SAT), SAT, SUN)).toEqual(addTrainingDate(PLAN, SUN));
  });

  test('onto a day off restores that day off when undone', () => {
    const plan = takeDayOff(PLAN, WED);
    expect(undoOverride(moveSession(plan, FRI, WED), WED)).toEqual(plan);
  });

  test('whose original date has passed is undone by freeing the new date', () => {
    const plan = buildPlan({ overrides: [{ date: THU, kind: 'train', pairedDate: WED }] });
    expect(undoOverride(plan, THU)).toEqual(PLAN);
  });
});

describe('the dates of a move', () => {
  test('lie between the neighboring sessions', () => {
    expect(listCommonMoveDates([PLAN], MON, FRI)).toEqual([THU, SAT, SUN]);
  });

  test('leave out today after a completed session', () => {
    const plan = buildPlan({ lastCompletedDate: TUE });
    expect(listCommonMoveDates([plan], TUE, WED)).toEqual([THU]);
  });

  test('leave out a break', () => {
    const plan = buildPlan({ settings: { resumeDate: FRI } });
    expect(listCommonMoveDates([plan], MON, FRI)).toEqual([SAT, SUN]);
  });

  test('are free for every activity', () => {
    const otherPlan = buildPlan({ settings: { trainingDays: [0, 4, 5] } });
    expect(listCommonMoveDates([PLAN, otherPlan], MON, FRI)).toEqual([SAT]);
  });

  test('are empty for a date without a session', () => {
    expect(listCommonMoveDates([PLAN], MON, TUE)).toEqual([]);
  });
});

describe('a weekday toggle', () => {
  test('is refused for the last training day', () => {
    expect(toggleTrainingDay(buildPlan({ settings: { trainingDays: [3] } }), 3)).toBeNull();
  });

  test.each([2, 3])('of weekday %i, there and back, keeps a move', weekday => {
    const plan = moveSession(PLAN, WED, TUE);

    expect(toggleTrainingDay(toggleTrainingDay(plan, weekday), weekday)).toEqual(plan);
  });

  test('off a weekday hides the day off on it', () => {
    const plan = toggleTrainingDay(takeDayOff(PLAN, WED), 3);

    expect(getDayChange(plan, TUE, WED)).toBeNull();
  });
});

test('a break over a moved session returns it to its original date', () => {
  expect(takeBreak(moveSession(PLAN, WED, TUE), WED).overrides).toEqual([]);
});

describe('the change that a day shows', () => {
  test('names the other date of a move', () => {
    const plan = moveSession(PLAN, WED, TUE);
    expect([TUE, WED].map(date => getDayChange(plan, MON, date))).toEqual([
      { type: 'movedFrom', otherDate: WED },
      { type: 'movedTo', otherDate: TUE },
    ]);
  });

  test('is a break from today to the day before the resume date', () => {
    const plan = buildPlan({ settings: { resumeDate: THU } });
    expect([MON, TUE, WED, THU].map(date => getDayChange(plan, TUE, date)?.type)).toEqual([
      undefined,
      'break',
      'break',
      undefined,
    ]);
  });

  test('ends once the session of that day is done', () => {
    const plan = { ...moveSession(PLAN, WED, TUE), lastCompletedDate: TUE };
    expect(getDayChange(plan, TUE, TUE)).toBeNull();
  });
});

describe('for any schedule', () => {
  const SESSION_COUNT = 12;
  const indexArbitrary = fc.nat({ max: SESSION_COUNT - 1 });

  function chooseMove(plan, today, sessionIndex, dateIndex) {
    const fromDate = listDates(plan, today, SESSION_COUNT)[sessionIndex];
    const freeDates = listCommonMoveDates([plan], today, fromDate);
    return { fromDate, toDate: freeDates[dateIndex % freeDates.length] };
  }

  test('a move changes the date of that session and nothing else', () => {
    fc.assert(
      fc.property(scheduleArbitrary, indexArbitrary, fc.nat(), ({ plan, today }, index, choice) => {
        const { fromDate, toDate } = chooseMove(plan, today, index, choice);
        fc.pre(toDate !== undefined);
        const sessions = projectSessions(plan, today, SESSION_COUNT);
        expect(projectSessions(moveSession(plan, fromDate, toDate), today, SESSION_COUNT)).toEqual(
          sessions.with(index, { ...sessions[index], date: toDate }),
        );
      }),
    );
  });

  test('any series of changes keeps one override per date and both halves of each move', () => {
    const changes = {
      dayOff: (plan, today, index) => takeDayOff(plan, shiftDate(today, index)),
      add: (plan, today, index) => addTrainingDate(plan, shiftDate(today, index)),
      undo: (plan, today, index) => undoOverride(plan, shiftDate(today, index)),
      toggle: (plan, _today, index) => toggleTrainingDay(plan, index % 7) ?? plan,
      move: (plan, today, index, choice) => {
        const { fromDate, toDate } = chooseMove(plan, today, index % 4, choice);
        return toDate === undefined ? plan : moveSession(plan, fromDate, toDate);
      },
    };
    const stepsArbitrary = fc.array(
      fc.tuple(fc.constantFrom(...Object.keys(changes), 'move'), indexArbitrary, fc.nat()),
      { minLength: 5, maxLength: 20 },
    );

    fc.assert(
      fc.property(scheduleArbitrary, stepsArbitrary, ({ plan, today }, steps) => {
        const { overrides } = steps.reduce(
          (result, [name, index, choice]) => changes[name](result, today, index, choice),
          plan,
        );
        expect(new Set(overrides.map(({ date }) => date)).size).toBe(overrides.length);
        for (const { date, kind, pairedDate } of overrides.filter(row => row.pairedDate)) {
          expect(overrides).toContainEqual({
            date: pairedDate,
            kind: kind === 'skip' ? 'train' : 'skip',
            pairedDate: date,
          });
        }
      }),
    );
  });
});
