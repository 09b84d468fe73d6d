import { LIMITS } from '../constants/limits';

export const strings = {
  appName: 'Work Blocker',
  tabs: { Home: 'Home', Schedule: 'Schedule', Calendars: 'Calendars', Settings: 'Settings' },

  common: {
    back: 'Back',
    cancel: 'Cancel',
    continue: 'Continue',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    end: 'End',
    none: 'None',
    openSettings: 'Open Settings',
    save: 'Save',
    start: 'Start',
    today: 'Today',
    tryAgain: 'Try again',
    untitled: 'No title',
  },

  intro: {
    lead: 'Work apps stay blocked outside work hours, and open by themselves when you are needed.',
    hours: {
      title: 'Set your hours once',
      detail: 'Evenings, weekends and days off are blocked, even with this app closed.',
    },
    onCall: { title: 'Ready for on-call', detail: 'Shifts and late meetings open your work apps on time.' },
    privacy: {
      title: 'Private',
      detail: 'No account and no network. The app cannot see which apps you choose.',
    },
    why: 'Blocking works through Screen Time, so iOS will ask for your permission.',
    grant: 'Grant Screen Time',
  },

  accessDenied: { title: 'Screen Time access', heading: 'Nothing can be blocked yet' },

  pickApps: {
    title: 'Pick Apps',
    heading: 'Work apps',
    explanation: 'Choose apps, categories or websites. Work Blocker learns only how many, never which.',
    leaveOut: 'Leave paging apps, and Work Blocker itself, unticked.',
    choose: 'Choose work apps',
    change: 'Change work apps',
    nothing: 'Nothing chosen',
    kinds: {
      apps: ['app', 'apps'],
      categories: ['category', 'categories'],
      websites: ['website', 'websites'],
    },
  },

  workHours: {
    title: 'Work Hours',
    heading: 'Work hours',
    explanation: 'Work apps are available during these hours and blocked at all other times.',
    confirm: 'Start blocking',
    weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    off: 'Off',
    hoursOf: (day) => `${day} hours`,
  },

  home: {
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
  },

  reasons: {
    allow: 'Allowed for 1 hour',
    block: 'Blocked early',
    onCall: (time) => `On call until ${time}`,
    meeting: (time) => `Meeting until ${time}`,
    holiday: (title) => (title ? `Holiday: ${title}` : 'Holiday'),
    dayOff: 'Day off',
    workHours: 'Work hours',
    outsideHours: 'Outside work hours',
  },

  banners: {
    revoked: 'Screen Time access is off, so nothing can be blocked.',
    regrant: 'Re-grant Screen Time',
    failed: 'Screen Time did not confirm the last change. Your schedule is saved.',
    unscheduled: 'Screen Time did not take the whole schedule, so the next change may come late.',
    checkSelection: 'Screen Time was reset and may have forgotten your work apps.',
    check: 'Check work apps',
    stale: 'Open regularly to keep calendar changes current',
    calendarsPaused:
      'Calendar access is off. Shifts, days off and meetings from your calendars do not count.',
    calendarDeleted: 'A calendar you had chosen was deleted, and its events no longer count.',
    calendarUnreadable: 'Your calendars could not be read. The events from the last read still count.',
  },

  schedule: {
    shifts: {
      heading: 'On-call shifts',
      empty: 'No shifts yet',
      add: 'Add shift',
      edit: 'Edit shift',
      untitled: 'On-call shift',
    },
    daysOff: {
      heading: 'Days off',
      empty: 'No days off yet',
      add: 'Add day off',
      edit: 'Edit day off',
      untitled: 'Day off',
    },
    note: 'Note (optional)',
    label: 'Label (optional)',
    firstDay: 'First day',
    lastDay: 'Last day',
    sources: { manual: 'Manual', calendar: 'Calendar', holiday: 'Holiday' },
    hidden: 'Hidden',
    hide: (title) => `Hide ${title}`,
    unhide: (title) => `Unhide ${title}`,
    edit: (title) => `Edit ${title}`,
    delete: (title) => `Delete ${title}`,
  },

  calendars: {
    heading: 'Your calendars',
    offer:
      'Work Blocker can find on-call shifts, vacations, holidays and meetings in your calendars. It reads them only on this iPhone.',
    grant: 'Grant calendar access',
    denied:
      'Calendar access is off, so calendar features are disabled. Shifts and days off that you add yourself still work. To turn it on, allow full access in Settings.',
    roles: { holidayCalendarId: 'Holidays calendar', workCalendarId: 'Work calendar' },
    hints: {
      holidayCalendarId: 'Each of its events is a day off. You can hide single holidays in Schedule.',
      workCalendarId: 'For on-call, use your personal feed: a team feed lists everyone’s shifts.',
    },
    pickedUp: 'Calendar changes are picked up when the app is opened.',
    keywords: { oncall: 'On-call keywords', vacation: 'Vacation keywords' },
    addKeyword: { oncall: 'Add on-call keyword', vacation: 'Add vacation keyword' },
    add: 'Add',
    keyword: 'Word or phrase',
    removeKeyword: (text) => `Remove ${text}`,
    meetings: 'Meetings',
    meetingsOpen: 'Meetings open work apps',
    lead: (minutes) => `${minutes} min before the start`,
    shorterLead: 'One minute less',
    longerLead: 'One minute more',
    preview: 'Next 14 days',
    noEvents: 'No events in the next 14 days',
    noCalendar: 'Choose a calendar to see its events',
    kinds: {
      oncall: 'On-call',
      vacation: 'Vacation',
      meeting: 'Meeting',
      holiday: 'Holiday',
      ignored: 'Ignored',
    },
  },

  settings: {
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
  },

  failure: { title: 'Work Blocker cannot start', shieldKept: 'Your last schedule stays in force.' },

  problems: {
    accessDenied:
      'Work Blocker needs Screen Time access to block apps. Try again and choose Continue, or allow it in Settings.',
    accessFailed: 'Screen Time is not available right now. Try again, or restart your iPhone.',
    accessNeeded: 'Grant Screen Time access first.',
    noPasscode: 'Screen Time needs a passcode. Set one in Settings, then try again.',
    noAccount: 'Screen Time needs an Apple Account. Sign in to iCloud in Settings, then try again.',
    restricted:
      'A restriction on this iPhone prevents Screen Time access. Ask whoever manages it to lift it.',
    noConnection: 'iOS needs an internet connection to grant Screen Time access. Connect, then try again.',
    conflict:
      'Another app holds parental controls on this iPhone. Turn off its access in Settings, then try again.',
    pickerFailed: 'The app picker could not be opened. Your selection is unchanged.',
    tooManyPicked: `iOS can block at most ${LIMITS.pickedPerKind} of each kind. Choose a category instead of single apps or websites. Your selection is unchanged.`,

    timeMissing: 'Enter a valid start and end.',
    dateMissing: 'Enter a valid date.',
    hoursOrder: 'The end must be after the start. For work across midnight, add an on-call shift.',
    shiftOrder: 'The end must be after the start.',
    dateOrder: 'The last day cannot be before the first.',
    noteTooLong: `A note can have at most ${LIMITS.noteLength} characters.`,
    labelTooLong: `A label can have at most ${LIMITS.noteLength} characters.`,
    keywordEmpty: 'Enter a word or phrase.',
    keywordTooLong: `A keyword can have at most ${LIMITS.keywordLength} characters.`,
    keywordDuplicate: 'That keyword is already in one of the two lists.',
    leadOutOfRange: `The lead time must be 0 to ${LIMITS.meetingLeadMin} minutes.`,
    sameCalendar: 'The work calendar and the holidays calendar must be different ones.',
    calendarAccessFailed: 'Calendar access could not be requested. Try again.',

    saveFailed: 'That could not be saved, and nothing has changed. Check that your iPhone has free storage.',
    storageTrouble: 'Work Blocker could not write to storage. Your last saved schedule stays in force.',
    loadFailed: 'Your saved data could not be read.',
    newerData: 'Your data was saved by a newer version of Work Blocker. Update the app to open it.',
    resetFailed: 'The reset did not finish. Try again.',
    unexpected: 'Something went wrong.',
  },
};
