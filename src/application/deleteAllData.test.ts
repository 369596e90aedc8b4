import { exportText, restoreText, VERSION_1_EXPORT } from '../../test/support/backup';
import { dumpTables, failWrites, startPhone } from '../../test/support/phone';
import { deleteAllData } from './deleteAllData';

async function startPhoneWithData() {
  const fixture = await startPhone();
  await restoreText(fixture.runtime, VERSION_1_EXPORT);
  return fixture;
}

test('empties every table', async () => {
  const { phone, runtime } = await startPhoneWithData();

  deleteAllData(runtime);

  expect(Object.values(dumpTables(phone))).toEqual([[], [], [], [], [], []]);
});

test('clears the preferences and the pace', async () => {
  const { phone, runtime } = await startPhoneWithData();

  deleteAllData(runtime);

  expect(phone.storedValues.size).toBe(0);
  expect(runtime.readModelStore.getState().preferences.defaultRestSec).toBe(60);
});

test('cancels the reminders and the rest alert', async () => {
  const { phone, runtime } = await startPhoneWithData();
  phone.device.setState({ reminders: [{ at: 1 }], restAlert: { at: 1 } });

  deleteAllData(runtime);

  expect(phone.device.getState()).toMatchObject({ reminders: [], restAlert: null });
});

test('deletes a temporary export', async () => {
  const fixture = await startPhoneWithData();
  await exportText(fixture);

  deleteAllData(fixture.runtime);

  expect(fixture.phone.temporaryFiles.size).toBe(0);
});

test('leaves no deleted text in the database file', async () => {
  const { phone, runtime } = await startPhoneWithData();

  deleteAllData(runtime);

  expect(Buffer.from(phone.sqlite.export()).includes('Push-ups')).toBe(false);
});

test('keeps the preferences when the records cannot be deleted', async () => {
  const { phone, runtime } = await startPhoneWithData();
  const expectedValues = new Map(phone.storedValues);
  const allowWrites = failWrites(phone);

  expect(() => deleteAllData(runtime)).toThrow();

  allowWrites();
  expect(phone.storedValues).toEqual(expectedValues);
});
