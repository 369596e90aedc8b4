export const today = {
  addActivity: 'Add activity',
  editActivity: 'Edit activity',
  start: 'Start',
  startTest: 'Start test',
  startEarly: 'Start early',
  testOverline: 'Block {{number}} · Test',
  restDay: 'Rest day',
  done: 'Done for today',
  nextSessionDue: 'Your next session is {{due}}.',
  nextTestDue: 'Your test is {{due}}.',
  onBreak: 'On a break until {{date}}',
  endBreak: 'End break',
  noBaseline: {
    body: 'Tell Emberset the most you can do in one set, or find out now, and your plan is ready.',
    action: 'Set your baseline',
  },
  week: {
    title: 'This week',
    doneCount: '{{count}} done',
    testToday: 'test today',
    testOn: 'test on {{date}}',
  },
} as const;
