export const home = {
  heading: 'Work apps',
  status: {
    notActive: 'Not active',
    noSelection: 'Choose work apps',
    applying: 'Applying…',
    unconfirmed: 'Not confirmed',
    blocked: 'Blocked',
    available: 'Available',
  },
  notActive: 'Nothing is blocked.',
  noSelection: 'Nothing is blocked until you choose apps, categories or websites.',
  intended: (blocked, reason) => `Should be ${blocked ? 'blocked' : 'available'}: ${reason}`,
  pick: 'Pick apps',
  nextChange: 'Next change',
  noChange: 'No change scheduled',
  allow: 'Allow for 1 hour',
  block: 'Block now',
  blocksUntil: (time) => `Blocks until ${time}`,
  cancelOverride: 'Cancel override',
};

export const reasons = {
  allow: 'Allowed for 1 hour',
  block: 'Blocked early',
  onCall: (time) => `On call until ${time}`,
  meeting: (time) => `Meeting until ${time}`,
  holiday: (title) => (title ? `Holiday: ${title}` : 'Holiday'),
  dayOff: 'Day off',
  workHours: 'Work hours',
  outsideHours: 'Outside work hours',
};

export const banners = {
  revoked: 'Screen Time access is off, so nothing can be blocked.',
  regrant: 'Re-grant Screen Time',
  failed: 'Screen Time did not confirm the last change. Your schedule is saved.',
  unscheduled: 'Screen Time did not take the whole schedule, so the next change may come late.',
  checkSelection: 'Screen Time was reset and may have forgotten your work apps.',
  check: 'Check work apps',
  stale: 'Open regularly to keep calendar changes current',
  calendarsPaused: 'Calendar access is off. Shifts, days off and meetings from your calendars do not count.',
  calendarDeleted: 'A calendar you had chosen was deleted, and its events no longer count.',
  calendarUnreadable: 'Your calendars could not be read. The events from the last read still count.',
};
