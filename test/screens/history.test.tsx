import { fireEvent, screen } from '@testing-library/react-native';

import { deleteSessionRow } from '@/data/sessions';

import { chooseOption, launchApp, lockPhone, openTab, pressButton } from '../support/app';
import { launchHistory, listSessionRows, openRecordedSession } from '../support/history';
import { failWrites } from '../support/phone';
import {
  completeSets,
  finishSet,
  rateAndClose,
  runToFinish,
  skipRest,
  startFirstSet,
  tapReps,
} from '../support/runner';
import { insertDailySessions, insertSessions } from '../support/sessionRows';
import {
  addActivity,
  completeBlock,
  performSession,
  PLANK,
  setUpActivity,
} from '../support/training';

const countPageQueries = phone =>
  phone.queries.filter(query => query.includes('"sessions"."id" desc')).length;

// Jest has no layout, so the list renders only its first rows. The Playwright flow scrolls it.
const reachListEnd = () => fireEvent(screen.getByTestId('session-list'), 'endReached');

const listLoadedDates = () =>
  screen.getByTestId('session-list').props.data.flatMap(item => item.record?.session.date ?? []);

async function deleteOpenSession() {
  await pressButton('Delete session');
  await pressButton('Delete');
}

describe('the session list', () => {
  test('groups sessions by month, newest first', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    insertSessions(runtime.database, activityId, [{ date: '2026-12-30' }, { date: '2027-01-04' }]);
    await launchHistory(phone);

    const [january, december] = screen.getAllByRole('heading', { name: /\d{4}$/ });
    expect(january).toHaveTextContent('January 2027');
    expect(december).toHaveTextContent('December 2026');
    expect(listSessionRows()).toEqual([
      'Monday 4 January, 10 reps, Good, 5:00',
      'Wednesday 30 December, 10 reps, Good, 5:00',
    ]);
  });

  test('marks a test with the change of the baseline', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    completeBlock(runtime, activityId);
    performSession(runtime, activityId, { actuals: [23] });
    await launchHistory(phone);

    expect(listSessionRows()[0]).toBe('Wednesday 13 January, Test: 23 reps, New baseline, +3');
    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('marks Find Max and a declined test', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    insertSessions(runtime.database, activityId, [
      { date: '2027-01-11', kind: 'test', rating: null },
      { date: '2027-01-04', kind: 'max', rating: null, newBaseline: 10 },
    ]);
    await launchHistory(phone);

    expect(listSessionRows()).toEqual([
      'Monday 11 January, Test: 10 reps, Baseline unchanged',
      'Monday 4 January, Find Max: 10 reps, New baseline',
    ]);
  });

  test('marks a session that ended early', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    performSession(runtime, activityId, { actuals: [12, 10] });
    await launchHistory(phone);

    expect(listSessionRows()).toEqual(['Wednesday 13 January, 22 reps, Ended early, 2 of 5 sets']);
  });

  test('shows only the selected activity', async () => {
    const { phone, runtime } = await setUpActivity();
    performSession(runtime, addActivity(runtime, PLANK));
    await launchHistory(phone);
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();

    await chooseOption('Plank');

    expect(listSessionRows()).toEqual([expect.stringContaining('199 seconds')]);
  });

  test('shows a session that was completed while the tab was hidden', async () => {
    const { phone } = await setUpActivity();
    await launchHistory(phone);
    await pressButton('Go to Today');

    await runToFinish();
    await rateAndClose('Hard');
    await openTab('History');

    expect(listSessionRows()).toEqual([expect.stringContaining('43 reps, Hard')]);
  });

  test('shows a result that was corrected from 13 to 12 during the rest as 12', async () => {
    const { phone } = await setUpActivity();
    await launchApp(phone);
    await startFirstSet();
    await tapReps(13);
    await finishSet();

    await pressButton('Decrease set 1');
    await skipRest();
    await completeSets(3);
    await finishSet();
    expect(screen.getByText('43')).toBeOnTheScreen();
    await rateAndClose('Good');
    await openTab('History');
    await pressButton(/43 reps, Good/);

    expect(screen.getByRole('img', { name: /^Set 1: 12 reps, goal 12/ })).toBeOnTheScreen();
  });

  test('reads one page at first and the next one near its end', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    insertDailySessions(runtime.database, activityId, 200);
    await launchHistory(phone);
    expect(countPageQueries(phone)).toBe(1);

    reachListEnd();

    expect(countPageQueries(phone)).toBe(2);
    expect(listLoadedDates()).toContain('2026-11-29');
  });

  test('keeps the loaded pages when a session is deleted', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    insertDailySessions(runtime.database, activityId, 200);
    await launchHistory(phone);
    reachListEnd();

    await pressButton(/^Monday 11 January/);
    await deleteOpenSession();

    expect(listLoadedDates()).toHaveLength(80);
    expect(listLoadedDates()).not.toContain('2027-01-11');
  });

  test('reads nothing while the tab is hidden', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    performSession(runtime, activityId);
    await launchHistory(phone);
    await openTab('Today');

    await lockPhone(1000);

    expect(countPageQueries(phone)).toBe(1);
  });
});

describe('the session detail', () => {
  test('shows the rating, the duration and each set with its goal and rest', async () => {
    await openRecordedSession({ rating: 'easy', actuals: [12, 11, 9, 7, 5] });

    expect(screen.getByText('Felt easy')).toBeOnTheScreen();
    expect(screen.getByText('5:50')).toBeOnTheScreen();
    expect(screen.getByText('Goal 10 reps · then 1:00 rest')).toBeOnTheScreen();
    expect(screen.getByText('11 reps')).toBeOnTheScreen();
  });

  test('marks the sets that were not done', async () => {
    await openRecordedSession({ actuals: [12, 10] });

    expect(screen.getAllByText('Not done')).toHaveLength(3);
  });

  test('says before a deletion that the plan is not rewound', async () => {
    await openRecordedSession();

    await pressButton('Delete session');

    expect(screen.getByText(/Your plan and baseline are not rewound/)).toBeOnTheScreen();
  });

  test('deletes nothing on cancel', async () => {
    await openRecordedSession();

    await pressButton('Delete session');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(listSessionRows()).toHaveLength(1);
  });

  test('says that the session is gone when its row no longer exists', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    const sessionId = performSession(runtime, activityId);
    await launchHistory(phone);
    deleteSessionRow(runtime.database, sessionId);

    await pressButton(/^Wednesday 13 January/);

    expect(screen.getByText('This session is gone')).toBeOnTheScreen();
  });

  test('offers a retry when the deletion fails', async () => {
    const phone = await openRecordedSession();
    const allowWrites = failWrites(phone);
    await deleteOpenSession();
    allowWrites();

    await pressButton('Try again');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});
