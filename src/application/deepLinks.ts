const TODAY_URL = 'emberset://today';

/** The link that opens Today, on `activityId` when one is given. */
export function buildTodayUrl(activityId?: string): string {
  return activityId === undefined ? TODAY_URL : `${TODAY_URL}/${activityId}`;
}

/** Returns null for any URL that `buildTodayUrl` does not produce. */
export function parseTodayUrl(url: string): { activityId: string | null } | null {
  if (url === TODAY_URL) return { activityId: null };
  return url.startsWith(`${TODAY_URL}/`) ? { activityId: url.slice(TODAY_URL.length + 1) } : null;
}
