import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, chooseOption, pressButton, typeText } from './app';

/** The time for which a primary button ignores presses after a phase change. */
export const LOCK_MS = 500;
export const COUNTDOWN_MS = 3000;

export const getPad = () => screen.getByRole('button', { name: /^Count a rep/ });

/** Starts a CLIMB session in reps and waits for its countdown. */
export async function startFirstSet(buttonName = 'Start') {
  await pressButton(buttonName);
  await advanceTime(COUNTDOWN_MS);
}

/** Puts a finger on the pad. `fingerCount` includes the fingers that are on it already. */
export function touchPad(fingerCount = 1) {
  fireEvent(getPad(), 'responderStart', {
    nativeEvent: { touches: Array(fingerCount), timestamp: Date.now() },
  });
}

export async function tapReps(repCount) {
  for (let index = 0; index < repCount; index += 1) {
    touchPad();
    await advanceTime(0);
  }
}

export async function pressPrimaryButton(name) {
  await advanceTime(LOCK_MS);
  await pressButton(name);
}

export const finishSet = () => pressPrimaryButton(/^Set done/);
export const skipRest = () => pressPrimaryButton('Skip rest');

/** Finishes sets at their targets and skips the rest after each. */
export async function completeSets(setCount) {
  for (let index = 0; index < setCount; index += 1) {
    await finishSet();
    await skipRest();
  }
}

/** Runs a CLIMB session in reps at its targets, up to Finish. */
export async function runToFinish(buttonName = 'Start') {
  await startFirstSet(buttonName);
  await completeSets(4);
  await finishSet();
}

export async function rateAndClose(rating) {
  await chooseOption(new RegExp(`^${rating}`));
  await pressPrimaryButton('Done');
}

export async function submitNumber(label, text) {
  typeText(label, text);
  await pressButton('Save');
}

/** The spoken summary of a planned session's chart. */
export function getPlannedSets() {
  return screen.getByRole('img', { name: /^Set 1: .* rest/ }).props['aria-label'].split('. ');
}

export function setSensorCovered(phone, isSensorCovered) {
  act(() => phone.device.setState({ isSensorCovered }));
}

/** Covers the sensor for 200 ms and uncovers it for 800 ms, `repCount` times. */
export async function coverSensor(phone, repCount) {
  for (let index = 0; index < repCount; index += 1) {
    setSensorCovered(phone, true);
    await advanceTime(200);
    setSensorCovered(phone, false);
    await advanceTime(800);
  }
}
