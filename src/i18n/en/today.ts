export const today = {
  addActivity: 'Add activity',
  editActivity: 'Edit activity',
  testOverline: 'Block {{number}} · Test',
  done: 'Done for today',
  nextSessionDue: 'Your next session is {{due}}.',
  nextTestDue: 'Your test is {{due}}.',
  week: {
    title: 'This week',
    doneCount: '{{count}} done',
    testToday: 'test today',
    testOn: 'test on {{date}}',
  },
} as const;
