// An in-memory expo-notifications. Calls settle after different delays, as native calls do.

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };

function createState() {
  return {
    permission: GRANTED_PERMISSION,
    promptCount: 0,
    scheduleCount: 0,
    channels: new Map(),
    pendingRequests: new Map(),
    deliveredRequests: new Map(),
    handler: null,
    lastResponse: null,
    responseListeners: new Set(),
  };
}

export const notificationCenter = createState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createState());
}

async function waitForMicrotasks(count) {
  for (let index = 0; index < count; index++) await Promise.resolve();
}

export async function getPermissionsAsync() {
  await waitForMicrotasks(5);
  return notificationCenter.permission;
}

export async function requestPermissionsAsync() {
  notificationCenter.promptCount++;
  return notificationCenter.permission;
}

export async function setNotificationChannelAsync(channelId, channel) {
  notificationCenter.channels.set(channelId, channel);
}

export async function scheduleNotificationAsync(request) {
  await waitForMicrotasks(20);
  // iOS truncates the date to whole seconds and rejects an interval that is not positive.
  const deliveryTime = Math.floor(request.trigger.date / 1000) * 1000;
  if (deliveryTime <= Date.now()) throw new Error('Time interval must be greater than 0');
  notificationCenter.scheduleCount++;
  notificationCenter.pendingRequests.set(request.identifier, { ...request, deliveryTime });
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return listPendingRequests();
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationCenter.pendingRequests.delete(identifier);
}

export async function dismissNotificationAsync(identifier) {
  notificationCenter.deliveredRequests.delete(identifier);
}

export function setNotificationHandler(handler) {
  notificationCenter.handler = handler;
}

export function getLastNotificationResponse() {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationCenter.responseListeners.add(listener);
  return { remove: () => notificationCenter.responseListeners.delete(listener) };
}

export function listPendingRequests() {
  return [...notificationCenter.pendingRequests.values()];
}

export function deliverPendingRequests() {
  notificationCenter.deliveredRequests = notificationCenter.pendingRequests;
  notificationCenter.pendingRequests = new Map();
}

/** The native module stores a tap at once. Its event reaches JavaScript later. */
export function storeTap(data) {
  const response = { notification: { request: { content: { data } } } };
  notificationCenter.lastResponse = response;
  return {
    emitEvent: () => notificationCenter.responseListeners.forEach(listener => listener(response)),
  };
}
