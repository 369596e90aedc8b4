import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from './timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['America/New_York', 1],
  ['Europe/Berlin', 0],
])(
  'launched in Berlin, a return to the foreground in %s reloads %i times',
  (timeZone, reloadCount) => {
    jest.clearAllMocks();
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    reloadOnTimeZoneChange();
    const [, listener] = AppState.addEventListener.mock.lastCall;

    getCalendars.mockReturnValue([{ timeZone }]);
    listener('active');

    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  },
);
