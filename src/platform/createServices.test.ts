import { sql } from 'drizzle-orm';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';

import { createServices } from './createServices';

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({}),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () =>
  jest.requireActual('../../test/native/fakeExpoNotifications'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-widgets', () => jest.requireActual('../../test/native/fakeExpoWidgets'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../modules/proximity', () => ({}));

test('defers a database failure to openDatabase, where the app can show it', () => {
  openDatabaseSync.mockImplementation(() => {
    throw new Error('Unable to open database file');
  });
  const services = createServices();
  expect(services.openDatabase).toThrow('Unable to open database file');
});

test('runs queries synchronously on emberset.db', () => {
  const result = { getAllSync: () => [{ answer: 1 }] };
  openDatabaseSync.mockReturnValue({ prepareSync: () => ({ executeSync: () => result }) });
  const database = createServices().openDatabase();
  expect(openDatabaseSync).toHaveBeenLastCalledWith('emberset.db');
  expect(database.all(sql`SELECT 1 AS answer`)).toEqual([{ answer: 1 }]);
});

test('prepares a repeated query once', () => {
  const prepareSync = jest.fn(() => ({ executeSync: () => ({}) }));
  openDatabaseSync.mockReturnValue({ prepareSync });
  const database = createServices().openDatabase();
  for (const id of [1, 2]) database.run(sql`DELETE FROM sessions WHERE id = ${id}`);
  expect(prepareSync).toHaveBeenCalledTimes(1);
});

test('stores and removes strings', () => {
  const { keyValueStore } = createServices();
  keyValueStore.set('preferences', '{}');
  expect(keyValueStore.getString('preferences')).toBe('{}');
  keyValueStore.remove('preferences');
  expect(keyValueStore.getString('preferences')).toBeUndefined();
});

test('passes the MIME type to the share sheet', async () => {
  await createServices().sharing.shareFile('file:///cache/card.png', 'image/png');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
});
