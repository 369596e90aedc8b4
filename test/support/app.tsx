import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { App } from '@/App';

import { dropTimers } from './phone';

// These drive the rendered app as a user would: by role and label.

/** Makes a query match elements that are hidden from screen readers too. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

let appStateListeners = new Set();

/** Runs the timers that fall due, and the promises that they start. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(phone) {
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={phone.services} />);
  await advanceTime(0);
  await advanceTime(1);
}

/** Ends the process without running its pending timers. */
export function killApp() {
  dropTimers();
  screen.unmount();
}

export async function setAppState(status) {
  await act(async () => [...appStateListeners].forEach(listener => listener(status)));
  await advanceTime(0);
}

/** Leaves the foreground for `durationMs`, during which no timer runs. */
export async function lockPhone(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime(0);
}

export const pressButton = name => pressControl('button', name);
export const chooseOption = name => pressControl('radio', name);
export const toggleSwitch = name => pressControl('switch', name);

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
export const getTab = name => screen.getByRole(TAB_ROLE, { name });
export const openTab = name => pressControl(TAB_ROLE, name);

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
