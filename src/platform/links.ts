import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { Links } from '@/services/links';

/**
 * Returns the URL of the last tapped notification and clears the tap. A tap that launches the app
 * is both stored and emitted, so only the first reader may receive it.
 */
function consumeNotificationUrl(): string | null {
  const response = getLastNotificationResponse();
  if (response === null) return null;
  clearLastNotificationResponse();
  const url = response.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createLinks(): Links {
  let isInitialUrlConsumed = false;
  return {
    getInitialUrl: async () => {
      // Linking returns the same launch URL on every call.
      if (isInitialUrlConsumed) return null;
      isInitialUrlConsumed = true;
      const launchUrl = await Linking.getInitialURL();
      return consumeNotificationUrl() ?? launchUrl;
    },
    subscribe: listener => {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const tapSubscription = addNotificationResponseReceivedListener(() => {
        const url = consumeNotificationUrl();
        if (url !== null) listener(url);
      });
      return () => {
        linkSubscription.remove();
        tapSubscription.remove();
      };
    },
    openAppSettings: () => void Linking.openSettings().catch(console.warn),
  };
}
