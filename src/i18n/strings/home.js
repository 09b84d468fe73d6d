const until = (time) => (time ? ` until ${time}` : '');

export const home = {
  heading: 'Work apps',
  status: {
    notActive: 'Not active',
    noSelection: 'Choose work apps',
    checking: 'Checking…',
    unconfirmed: 'Not confirmed',
    blocked: 'Blocked',
    available: 'Available',
  },
  notActive: 'Nothing is blocked.',
  // By what Screen Time has said of lifting the last block.
  noSelection: {
    confirmed: 'Nothing is blocked until you choose apps, categories or websites.',
    pending: 'Checking that nothing is blocked…',
    failed: 'Apps that you chose earlier may still be blocked.',
  },
  intended: (blocked, reason) => `Should be ${blocked ? 'blocked' : 'available'}: ${reason}`,
  pick: 'Pick apps',
  nextChange: 'Next change',
  noChange: 'No change scheduled',
  allow: 'Allow for 1 hour',
  block: 'Block now',
  keepOpen: (time) => `Keep open until ${time}`,
  wouldOpen: (time) => `Would open work apps${until(time)}`,
  andEndBlock: ', and cancel Block now',
  wouldBlock: (time, takesShift) =>
    `Would block work apps${until(time)}${takesShift ? ', even while you are on call' : ''}`,
  wouldStay: (blocked, time) => `Work apps would stay ${blocked ? 'blocked' : 'open'}${until(time)}`,
  wouldRenew: 'Would allow 1 hour from now',
  cancelOverride: 'Cancel override',
};

export const reasons = {
  allow: 'Allowed for 1 hour',
  block: 'Blocked early',
  shift: (time) => `On call until ${time}`,
  meeting: (time) => `Meeting until ${time}`,
  holiday: (title) => (title ? `Holiday: ${title}` : 'Holiday'),
  dayOff: 'Day off',
  timeOff: 'Time off',
  workHours: 'Work hours',
  outsideHours: 'Outside work hours',
};

export const plan = {
  heading: '14-day plan',
  kinds: { workHours: 'workday', shift: 'on call', dayOff: 'day off', holiday: 'holiday', free: 'free day' },
  today: (date) => `Today, ${date}`,
  tile: (date, kind, openings) => `${date}, ${kind}. Work apps are ${openings}.`,
  openings: (ranges) => `available ${ranges.join(', ')}`,
  opening: (start, end) => `from ${start} to ${end}`,
  openAllDay: 'available all day',
  blockedAllDay: 'blocked all day',
  allDay: 'All day',
  now: 'Now',
  dayHeading: (date, kind) => `${date} · ${kind}`,
  blockedEarly: 'Blocked early',
  stretch: (state, reason) => `${state}, ${reason}`,
  reasons: {
    allow: 'allowed for 1 hour',
    shift: 'on call',
    meeting: 'meeting',
    holiday: 'holiday',
    dayOff: 'day off',
    timeOff: 'time off',
    workHours: 'work hours',
    outsideHours: 'outside work hours',
  },
  unread: 'An event in your calendar',
  titleToCome: 'Reading its title…',
  titleUnreadable: 'Its title shows once the calendar can be read',
  fromCalendar: (when, others) => `${when} · in your calendar${others > 0 ? `, with ${others} more` : ''}`,
};

export const banners = {
  revoked: 'Screen Time access is off, so nothing can be blocked.',
  regrant: 'Re-grant Screen Time',
  doubted: 'Screen Time was reset and may have forgotten your work apps. Pick them again.',
  pickAgain: 'Pick apps again',
  failed: {
    noAnswer: 'Screen Time is not answering. If that lasts, restart your iPhone.',
    cannotWrite: 'Screen Time did not get your latest plan, because storage is full or cannot be written.',
    noAppGroup: 'Screen Time cannot get your plan, because this build of the app has no App Group.',
    clockDiffers: 'iOS reads the local time differently from this app, and Screen Time follows iOS.',
    other: 'Screen Time did not confirm the last change.',
  },
  unscheduled:
    'Screen Time refused part of the plan, so a change may come late. The recent checks in Settings say why.',
  unsaved: {
    allow: 'The hour could not be saved, so it may end early. Check that your iPhone has free storage.',
    override:
      'Your last tap could not be saved, so it may be undone. Check that your iPhone has free storage.',
    other: 'Work Blocker could not write to storage. Check that your iPhone has free storage.',
  },
  stale: 'Open regularly to keep calendar changes current',
};
