import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from './app';
import { PUSH_UPS, setUpActivity } from './training';

export async function launchPlan(phone) {
  await launchApp(phone);
  await openTab('Plan');
}

/** Opens Plan on a phone with one activity. `phoneOptions` go to `createPhone`. */
export async function setUpPlan(phoneOptions = {}) {
  const { phone } = await setUpActivity(PUSH_UPS, phoneOptions);
  await launchPlan(phone);
  return phone;
}

/** `date` is a day and a month, such as "15 January". */
const toDayPattern = date => new RegExp(`^\\w+day ${date}`);

export const openDay = date => pressButton(toDayPattern(date));

export function getDayLabel(date) {
  return screen.getByRole('button', { name: toDayPattern(date) }).props['accessibilityLabel'];
}
