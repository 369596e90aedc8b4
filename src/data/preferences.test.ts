import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { DEFAULT_PREFERENCES, readPreferences, writePreferences } from './preferences';

test.each(['{', '"loud"', 'null', '7', '9000', '62'])(
  'a default rest stored as %s resets only that preference',
  json => {
    const store = createMemoryKeyValueStore(new Map([['preferences.defaultRestSec', json]]));
    writePreferences(store, { sound: false });

    expect(readPreferences(store)).toEqual({ ...DEFAULT_PREFERENCES, sound: false });
  },
);

test('an unreadable store gives the defaults', () => {
  const store = {
    getString: () => {
      throw new Error('Simulated read failure');
    },
  };

  expect(readPreferences(store)).toEqual(DEFAULT_PREFERENCES);
});
