import { launchApp, openTab } from './app';
import { setUpActivity } from './training';

/** Opens Settings on a phone with one activity. */
export async function openSettings() {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await openTab('Settings');
  return phone;
}
