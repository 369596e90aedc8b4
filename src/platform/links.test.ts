import { Linking } from 'react-native';

import { resetNotificationCenter, storeTap } from '../../test/native/fakeExpoNotifications';
import { createLinks } from './links';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../test/native/fakeExpoNotifications'),
);

const TODAY_URL = 'emberset://today/push-ups';

let links;
let listener;
let urlListeners;

beforeEach(() => {
  resetNotificationCenter();
  urlListeners = new Set();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_, urlListener) => {
    urlListeners.add(urlListener);
    return { remove: () => urlListeners.delete(urlListener) };
  });
  links = createLinks();
  listener = jest.fn();
});

const openUrl = url => urlListeners.forEach(urlListener => urlListener({ url }));

describe('cold start', () => {
  test('returns the URL of a widget tap once', async () => {
    Linking.getInitialURL.mockResolvedValue(TODAY_URL);
    expect(await links.getInitialUrl()).toBe(TODAY_URL);
    expect(await links.getInitialUrl()).toBeNull();
  });

  test('does not repeat a reminder tap whose event follows getInitialUrl', async () => {
    const tap = storeTap({ url: TODAY_URL });
    links.subscribe(listener);
    expect(await links.getInitialUrl()).toBe(TODAY_URL);
    tap.emitEvent();
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not repeat a reminder tap whose event precedes getInitialUrl', async () => {
    links.subscribe(listener);
    storeTap({ url: TODAY_URL }).emitEvent();
    expect(listener.mock.calls).toEqual([[TODAY_URL]]);
    expect(await links.getInitialUrl()).toBeNull();
  });
});

describe('warm start', () => {
  test('reports a widget tap', () => {
    links.subscribe(listener);
    openUrl(TODAY_URL);
    expect(listener.mock.calls).toEqual([[TODAY_URL]]);
  });

  test('reports each reminder tap', () => {
    links.subscribe(listener);
    storeTap({ url: TODAY_URL }).emitEvent();
    storeTap({ url: TODAY_URL }).emitEvent();
    expect(listener.mock.calls).toEqual([[TODAY_URL], [TODAY_URL]]);
  });

  test('ignores a tap on the rest alert, which has no URL', () => {
    links.subscribe(listener);
    storeTap(undefined).emitEvent();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = links.subscribe(listener);
    unsubscribe();
    openUrl(TODAY_URL);
    storeTap({ url: TODAY_URL }).emitEvent();
    expect(listener).not.toHaveBeenCalled();
  });
});
