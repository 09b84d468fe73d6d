export const settings = {
  blocking: 'Blocking',
  repick: 'Re-pick apps',
  granted: 'Access is on',
  notGranted: 'Access is off',
  stillGranted: 'Screen Time access is on.',
  data: 'Data',
  reset: 'Reset all data',
  resetHint: 'Unblock everything and start over. Do this before deleting the app.',
  resetQuestion: 'Reset all data?',
  resetWarning:
    'This unblocks your work apps and deletes your hours, shifts, days off and settings. It cannot be undone.',
  resetConfirm: 'Reset',
  privacyPolicy: 'Privacy policy',
  about: 'About and privacy',
  statement: [
    'Work Blocker is free, with no purchases, ads or account.',
    'Everything happens on this iPhone. There is no analytics, tracking, server or network request.',
    'iOS does not tell the app which apps you chose. Calendars are only read, and only on this iPhone.',
    'Your iPhone’s backup keeps what you set here, the names of your chosen calendars, and the times at which work apps open or are blocked. Of events, it keeps only the titles of those that you hid or unhid.',
  ],
};

export const wakes = {
  lastChecked: 'Last checked with the app closed',
  never: 'Not yet',
  activities: (count) => `${count} ${count === 1 ? 'activity' : 'activities'} registered`,
  activitiesDetail: 'An ordinary week has 19. With none, nothing switches.',
  lastChange: 'The last change',
  title: 'Recent Checks',
  explanation:
    'Work Blocker registers activities with Screen Time. When one begins or ends, iOS wakes it at your next use of the iPhone, and it blocks or opens your work apps.',
  none: 'No check yet. The first comes within six hours of use.',
  states: { true: 'Blocked', false: 'Available', null: 'Left as it was' },
  error: (words, code) => `${words} (${code})`,
  errors: {
    unauthorized: 'Screen Time access was off',
    voidToken: 'iOS no longer knew your work apps',
    noAppGroup: 'This build of the app has no App Group',
    cannotRead: 'The plan could not be read',
    cannotWrite: 'Storage could not be written',
    tooManyActivities: 'iOS had no room for another activity',
    intervalTooLong: 'iOS found an activity too long',
    intervalTooShort: 'iOS found an activity too short',
    invalidInterval: 'iOS refused an activity’s dates',
    intervalRefused: 'iOS refused an activity',
    noAnswer: 'Screen Time did not answer',
    clockDiffers: 'iOS read the local time differently',
    failed: 'Screen Time gave no reason',
  },
};

export const failure = {
  title: 'Work Blocker cannot start',
  crashTitle: 'This screen cannot be shown',
  mayBeBlocked: 'If work apps are blocked, you can open them here.',
  unblock: 'Unblock work apps',
  unblocked: 'Work apps are unblocked. That erased nothing, and blocking resumes once the app starts again.',
  unblockedBeforeReset: 'Work apps are unblocked. The reset will still erase all your data.',
  allowed: 'Work apps are allowed for 1 hour.',
  notConfirmed: 'Screen Time has not confirmed the hour.',
  discard: {
    settingsUnreadable: {
      title: 'Set up again',
      detail: 'Keeps your hours, shifts and days off',
      warning:
        'You choose your work apps and calendars again. Your hours, shifts, days off and keywords stay.',
    },
    databaseUnreadable: {
      title: 'Enter hours again',
      detail: 'Keeps your work apps and calendars',
      warning:
        'This deletes the hours, shifts, days off and keywords that cannot be read. Your work apps and calendars stay.',
    },
  },
};
