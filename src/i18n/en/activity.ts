export const welcome = {
  title: 'Add your first activity',
  body: 'Pick any bodyweight move. Emberset plans each session and adjusts it to how the last one felt.',
  add: 'Add',
  privacy: 'No account. Everything stays on this phone.',
} as const;

export const activity = {
  newTitle: 'New activity',
  editTitle: 'Edit activity',
  name: 'Name',
  namePlaceholder: 'Any bodyweight move',
  nameError: {
    empty: 'Give the activity a name.',
    tooLong: 'Use {{max}} characters or fewer.',
  },
  suggestions: {
    pushUps: 'Push-ups',
    pullUps: 'Pull-ups',
    squats: 'Squats',
    plank: 'Plank',
    dips: 'Dips',
    sitUps: 'Sit-ups',
    wallSit: 'Wall sit',
    deadHang: 'Dead hang',
  },
  unitLabel: 'Count in',
  unit: { reps: 'Reps', seconds: 'Seconds' },
  unitLocked: 'This activity has sessions, so its unit stays the same.',
  unitChanged: 'You will set a new baseline after saving.',
  methodLabel: 'Method',
  methodDescription: {
    CLIMB: 'Biggest set first, then four smaller ones',
    SURGE: 'Waves up to a peak, easy sets between',
  },
  pushUp: { title: 'This is a push-up', subtitle: 'Count hands-free, phone under your face' },
  newBaseline: 'Set a new baseline',
  currentBaseline: 'Now {{amount}}',
  delete: 'Delete activity',
  deleteDialog: {
    title: 'Delete {{name}}?',
    body: 'Its plan and all of its sessions are deleted too. This cannot be undone.',
    confirm: 'Delete',
  },
  discardDialog: {
    title: 'Discard your changes?',
    body: 'They have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;

export const baseline = {
  title: 'Your baseline',
  subtitle: {
    reps: 'The most you can do in one set',
    seconds: 'The longest you can hold in one go',
  },
  field: 'Baseline',
  firstSession: 'Your first session',
  findMaxHint: 'Not sure? Do one all-out set now.',
  create: 'Create my plan',
  update: 'Use this baseline',
  restartDialog: {
    title: 'Restart this block?',
    body: 'A new baseline takes you back to session 1 at load 100%. Your history stays.',
    confirm: 'Restart block',
  },
} as const;
