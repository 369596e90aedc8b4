import { startSession } from '@/application/sessionLifecycle';
import { startRuntime } from '@/application/startRuntime';
import { findActiveSession } from '@/data/activeSession';
import { createSessionStore } from '@/stores/sessionStore';

import { dropTimers, selectRows } from '../support/phone';
import { setUpActivity } from '../support/training';

const COMPLETION = {
  sessionDate: '2027-01-13',
  outcome: { type: 'rated', rating: 'easy' },
  dayOffDate: null,
};

const ACTIONS = [
  [
    'startSet',
    'countRep',
    'countRep',
    'countRep',
    'undoRep',
    'completeSet',
    { type: 'adjustRest', deltaSec: 15 },
    'skipRest',
  ],
  [
    { type: 'enterValue', value: 11 },
    'completeSet',
    { type: 'correctResult', order: 1, actual: 10 },
    'skipRest',
  ],
  [
    'completeSet',
    'skipRest',
    'completeSet',
    'skipRest',
    'countRep',
    'completeSet',
    { type: 'rate', rating: 'easy' },
  ],
]
  .flat()
  .map(action => (typeof action === 'string' ? { type: action } : action));

const EXPECTED_DATA = {
  sessions: [{ status: 'done', rating: 'easy', total: 29, checkpoint: null }],
  actuals: [2, 10, 9, 7, 1],
  settings: [{ current_index: 1, factor_percent: 106 }],
};

function readData(phone) {
  return {
    sessions: selectRows(phone, 'select status, rating, total, checkpoint from sessions'),
    actuals: selectRows(phone, 'select actual from set_results order by set_order').map(
      row => row.actual,
    ),
    settings: selectRows(phone, 'select current_index, factor_percent from plan_settings'),
  };
}

async function openSession() {
  const { phone, runtime, activityId } = await setUpActivity();
  startSession(runtime, activityId, 'planned');
  return { phone, runtime, store: createSessionStore(runtime) };
}

function dispatchActions(store, actions) {
  for (const action of actions) {
    jest.advanceTimersByTime(600);
    store.getState().dispatch(action);
    jest.advanceTimersByTime(0);
  }
}

/** Calls `write` again if it throws, as the user does with "Try again". */
function writeWithRetry(write) {
  try {
    write();
  } catch {
    write();
  }
}

/** Fails the write with the zero-based `failedIndex`, and returns a function that tells whether it was reached. */
function failWrite(phone, failedIndex) {
  let writeIndex = -1;
  phone.shouldFailQuery = query =>
    /^(begin|insert|update|delete|commit)/.test(query) && (writeIndex += 1) === failedIndex;
  return () => writeIndex >= failedIndex;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a kill and relaunch after every event loses nothing', async () => {
  const { phone } = await openSession();

  for (const action of ACTIONS) {
    dispatchActions(createSessionStore(await startRuntime(phone.services)), [action]);
    dropTimers();
  }
  createSessionStore(await startRuntime(phone.services))
    .getState()
    .completeSession(COMPLETION);

  expect(readData(phone)).toEqual(EXPECTED_DATA);
});

test('whichever single write fails, the session ends with the same data', async () => {
  for (let failedIndex = 0, wasReached = true; wasReached; failedIndex += 1) {
    const { phone, store } = await openSession();
    const hasFailed = failWrite(phone, failedIndex);

    dispatchActions(store, ACTIONS);
    writeWithRetry(() => store.getState().completeSession(COMPLETION));

    expect(readData(phone)).toEqual(EXPECTED_DATA);
    wasReached = hasFailed();
  }
});

test('a kill after any failed write of Done leaves the whole session unrated and the plan unchanged', async () => {
  for (let failedIndex = 0; ; failedIndex += 1) {
    const { phone, store } = await openSession();
    dispatchActions(store, ACTIONS);
    const dataBeforeDone = readData(phone);
    const hasFailed = failWrite(phone, failedIndex);

    try {
      store.getState().completeSession(COMPLETION);
    } catch {
      await startRuntime(phone.services);
    }

    if (!hasFailed()) return expect(failedIndex).toBeGreaterThan(5);
    expect(readData(phone)).toEqual(dataBeforeDone);
  }
});

test('a failed write of the pace does not apply the rating twice', async () => {
  const { phone, runtime, store } = await openSession();
  dispatchActions(store, ACTIONS);
  jest.spyOn(runtime.keyValueStore, 'set').mockImplementationOnce(() => {
    throw new Error('Simulated disk failure');
  });

  writeWithRetry(() => store.getState().completeSession(COMPLETION));

  expect(readData(phone)).toEqual(EXPECTED_DATA);
});

test('a rep that is still waiting for its write cannot reopen a session that was quit', async () => {
  const { runtime, store } = await openSession();
  dispatchActions(store, ACTIONS.slice(0, 8));

  store.getState().dispatch({ type: 'countRep' });
  store.getState().abandonSession(Date.now());
  jest.advanceTimersByTime(0);

  expect(findActiveSession(runtime.database)).toBeNull();
});
