export const share = {
  shareCard: 'Share card',
  saveToPhotos: 'Save to photos',
  pastGoal: { reps: '{{count}} past goal', seconds: '{{count}} s past goal' },
  saved: 'Saved to your photos',
  denied: 'Allow photo access in Settings',
  failed: {
    capture: 'The card could not be made',
    share: 'The card could not be shared',
    save: 'The card could not be saved',
    body: 'Check that your phone has free space, then try again.',
  },
} as const;
