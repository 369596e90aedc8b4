export const widget = {
  empty: 'No session planned',
  expired: 'Open Emberset to see your next session',
  headline: '{{name}} {{due}}',
  testSummary: 'Test · beat {{goal}}',
  weekProgress: '{{doneCount}} of {{dayCount}}',
  weekSummary: '{{doneCount}} of {{dayCount}} this week',
  weekFree: 'Rest week',
} as const;
