export const calendars = {
  heading: 'Your calendars',
  offer:
    'Work Blocker can find on-call shifts, vacations, holidays and meetings in your calendars. It reads them only on this iPhone, and sends them nowhere.',
  grant: 'Grant calendar access',
  denied:
    'Calendar access is off, so calendar features are disabled. Shifts and days off that you add yourself still work. To turn it on, allow full access in Settings.',
  roles: { holiday: 'Holidays calendar', work: 'Work calendar', oncall: 'On-call calendar' },
  hints: {
    holiday: 'Each of its events is a day off. Next, you tick those that you have off.',
    work: 'Keywords find shifts and vacations in it. Its other events are meetings.',
    oncall:
      'Each of its events is a shift, apart from leave and rest days. Use your personal feed: a team feed lists everyone’s shifts.',
  },
  addAccount: 'An Outlook or Google account, or a feed, must first be added to iOS Calendar.',
  unnamed: 'Chosen',
  inUse: (role) => `Already your ${role.toLowerCase()}`,
  pickedUp: 'Calendar changes are picked up when the app is opened.',
  keywords: { oncall: 'On-call keywords', vacation: 'Vacation keywords' },
  addKeyword: { oncall: 'Add on-call keyword', vacation: 'Add vacation keyword' },
  add: 'Add',
  keyword: 'Word or phrase',
  removeKeyword: (text) => `Remove ${text}`,
  meetings: 'Meetings',
  meetingsOpen: 'Meetings open work apps',
  privateEvents: 'Private events in your Work calendar count too, and can be hidden.',
  meetingsNeedCalendar: 'This needs a Work calendar. Choose one above.',
  lead: (minutes) => `${minutes} min before the start`,
  shorterLead: 'One minute less',
  longerLead: 'One minute more',
  preview: 'Next 14 days',
  noEvents: 'No events in the next 14 days',
  noEventsYet: {
    reading: 'Reading your calendars…',
    slow: 'Still reading your calendars…',
    failed: 'A calendar could not be read, so its events may be missing here',
  },
  noCalendar: 'Choose a calendar to see its events',
  kinds: {
    oncall: 'On-call',
    vacation: 'Vacation',
    meeting: 'Meeting',
    holiday: 'Holiday',
    ignored: 'Ignored',
  },
  timeOff: 'Time off',
  whys: {
    cancelled: 'Cancelled',
    declined: 'Declined',
    followed: 'Only followed',
    invitation: 'Sent as an invitation',
    working: 'Sounds like work',
    regional: 'Regional holiday',
    partDay: 'Only part of a day',
    observance: 'Not a public holiday',
    tooShort: 'Too short for time off',
    onLeave: 'On a day off',
    restDay: 'Rest day',
    dayLong: 'Lasts all day',
    meetingsOff: 'Opens nothing while meetings are off',
  },
  paused: 'Calendar access is off. Shifts, days off and meetings from your calendars do not count.',
  stopUsing: 'Stop using calendars',
  stopped: 'Stopped using calendars',
  listIncomplete: 'Some calendars may be missing from this list.',
  troubles: {
    slow: 'Reading your calendars is taking a long time.',
    failed: 'A calendar could not be read.',
  },
  eventsStay: 'Anything that was read earlier still counts.',
  gone: (role, title) =>
    `Your ${role.toLowerCase()}${title && ` “${title}”`} is no longer on this iPhone, so its events do not count.`,
};

export const hiding = {
  hide: 'Hide',
  unhide: 'Unhide',
  working: 'I’m working',
  named: (verb, title, when) => `${verb} ${title}, ${when}`,
  namedWorking: (title, when) => `I’m working, hide ${title}, ${when}`,
  question: (verb, title) => `${verb} “${title}”?`,
  hid: (title) => `Hid “${title}”`,
  noLongerCounts: (when) => `This event no longer counts: ${when}`,
  noneCounts: 'Events with this title no longer count',
  thisOne: 'This one',
  all: 'All with this title',
  allDetail: (count, scope) => `${count} so far ${scope}, and any that are added later`,
  scope: (role, isInvitation) =>
    `${isInvitation ? 'among the invitations in' : 'in'} your ${role.toLowerCase()}`,
};

export const hiddenEvents = {
  title: 'Hidden Events',
  open: 'Hidden events',
  all: { own: 'All with this title', invitation: 'All invitations with this title' },
  none: 'You have hidden no event that is still to come',
};

export const holidayReview = {
  open: 'Review holidays',
  title: 'Your Holidays',
  explanation:
    'Work apps stay blocked on the ticked days, in later years too. Untick those on which you work, even if they fall on a weekend this year. Tick those that you have off, such as your region’s.',
  thisYearOnly: 'This year only',
  notInUse: 'Your holidays calendar is gone, or calendar access is off, so no holiday counts',
  none: 'This calendar has no holiday in the coming year',
};
