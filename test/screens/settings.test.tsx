import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  chooseOption,
  INCLUDE_HIDDEN,
  killApp,
  launchApp,
  openTab,
  pressButton,
  toggleSwitch,
} from '../support/app';
import { completeSets, finishSet, getPlannedSets, startFirstSet, tapReps } from '../support/runner';
import { openSettings } from '../support/settingsScreen';

async function startSetAfterToggling(switchName) {
  const phone = await openSettings();
  await toggleSwitch(switchName);
  await openTab('Today');
  await startFirstSet();
  await tapReps(1);
  return phone;
}

test('with Sound off, a session plays only the voice', async () => {
  const phone = await startSetAfterToggling('Sound');

  expect(phone.playedCues).toEqual(['three', 'two', 'one']);
});

test('with Voice off, a session plays only the sounds', async () => {
  const phone = await startSetAfterToggling(/^Voice/);

  expect(phone.playedCues).toEqual(['setStart', 'rep']);
});

test('with Haptics off, a session does not vibrate', async () => {
  const phone = await startSetAfterToggling('Haptics');

  expect(phone.playedCues).toContain('rep');
  expect(phone.triggeredHaptics).toEqual([]);
});

test('with Reduce motion on, passing the goal shows a glow without flames', async () => {
  await startSetAfterToggling('Reduce motion');
  await completeSets(4);

  await tapReps(8);

  expect(screen.getByTestId('fire-glow', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('fire-flames', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});

test('Reduce motion says when the system setting is on', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true).mockResolvedValueOnce(true);

  await openSettings();

  expect(screen.getByText('Already on in your phone’s settings')).toBeOnTheScreen();
});

test('a switch keeps its state after a relaunch', async () => {
  const phone = await openSettings();
  await toggleSwitch('Sound');

  killApp();
  await launchApp(phone);
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});

describe('the default rest', () => {
  async function openRestSheet() {
    await openSettings();
    await pressButton('Default rest, 60 s');
  }

  test('sets the rests of the next session', async () => {
    await openRestSheet();

    await chooseOption('90');
    await pressButton('5 seconds more');
    await pressButton('Done');

    await openTab('Today');
    expect(getPlannedSets()[0]).toBe('Set 1: 12 reps, then 95 seconds rest');
    await startFirstSet();
    await finishSet();
    expect(screen.getByText('1:35')).toBeOnTheScreen();
  });

  test('shows the rest of each kind of set', async () => {
    await openRestSheet();

    await chooseOption('120');

    expect(screen.root).toHaveTextContent(
      /Climb, reps120 sClimb, holds90 sSurge, work sets90 sSurge, recovery sets40 s/,
    );
  });

  test('stops at 180 seconds', async () => {
    await openRestSheet();

    await chooseOption('180');

    expect(screen.getByRole('button', { name: '5 seconds more' })).toBeDisabled();
  });

  test('stops at 15 seconds', async () => {
    await openRestSheet();

    await chooseOption('30');
    for (let index = 0; index < 4; index += 1) await pressButton('5 seconds less');

    expect(screen.getByRole('button', { name: 'Default rest, 15 s' })).toBeOnTheScreen();
  });
});

test('Settings shows the version', async () => {
  await openSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('Licenses opens the notice of a project', async () => {
  await openSettings();

  await pressButton('Licenses');
  await pressButton(/^Manrope/);

  expect(screen.getByText(/^Copyright 2018 The Manrope Project Authors/)).toBeOnTheScreen();
});
