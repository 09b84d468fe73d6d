export const settings = {
  blocking: 'Blocking',
  repick: 'Re-pick apps',
  granted: 'Access is on',
  notGranted: 'Access is off',
  stillGranted: 'Screen Time access is on.',
  data: 'Data',
  reset: 'Reset all data',
  resetHint: 'Unblock everything and start over',
  resetQuestion: 'Reset all data?',
  resetWarning:
    'This unblocks your work apps and deletes your hours, shifts, days off and settings. It cannot be undone.',
  resetConfirm: 'Reset',
  about: 'About and privacy',
  statement: [
    'Work Blocker is free, with no purchases, ads or account.',
    'Everything happens on this iPhone. There is no analytics, tracking, server or network request.',
    'iOS does not tell the app which apps you chose. Calendars are only read, and only on this iPhone.',
  ],
};

export const failure = {
  title: 'Work Blocker cannot start',
  shieldKept: 'Your last schedule stays in force.',
};
