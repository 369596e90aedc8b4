import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes caches the UTC offset for the life of its runtime, so after travel `Date` would stay in
 * the previous time zone. A running session resumes from its checkpoint after the reload.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener('change', status => {
    if (status === 'active' && getCalendars()[0].timeZone !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}
