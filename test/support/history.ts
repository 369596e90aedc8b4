import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, chooseOption, launchApp, openTab, pressButton } from './app';
import { performSession, setUpActivity } from './training';

export const CHART_WIDTH = 300;

export async function launchHistory(phone) {
  await launchApp(phone);
  await openTab('History');
}

export async function launchStatistics(phone) {
  await launchHistory(phone);
  await chooseOption('Stats');
}

/** Performs one session and opens its detail from History. `options` go to `performSession`. */
export async function openRecordedSession(options = {}) {
  const { phone, runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId, options);
  await launchHistory(phone);
  await pressButton(/^Wednesday 13 January/);
  return phone;
}

const listLabels = elements => elements.map(element => element.props['aria-label']);

/** The spoken labels of the rendered rows, from the top of the unscrolled list. */
export const listSessionRows = () =>
  screen
    .queryAllByRole('button', { name: /^\w+day \d+ \w+, / })
    .map(row => row.props.accessibilityLabel);

export const listWeekBars = () => listLabels(screen.getAllByRole('img', { name: /^Week of/ }));

export const getBaselineChart = () => screen.getByRole('img', { name: /^Baseline chart/ });

export async function tapBaselineChart(x) {
  fireEvent(getBaselineChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTime(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('baseline-tap'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}
