export const calendars = {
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
};
