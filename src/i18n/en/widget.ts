export const widget = {
  empty: 'No session planned',
  expired: 'Open Emberset to see your next session',
  today: 'Today',
  tomorrow: 'Tomorrow',
  headline: '{{name}} {{due}}',
  testSummary: 'Test · beat {{goal}}',
  testSets: 'Test: beat {{amount}}',
  testToday: 'Test today',
  testOn: 'Test on {{date}}',
  weekProgress: '{{doneCount}} of {{dayCount}}',
  weekSummary: '{{doneCount}} of {{dayCount}} this week',
  weekFree: 'Rest week',
} as const;
