export const NO_SELECTION = {
  selectionToken: null,
  selectionCounts: { apps: 0, categories: 0, websites: 0 },
  selectionNeedsCheck: false,
};

export const INITIAL_SETTINGS = {
  ...NO_SELECTION,
  screenTimeAuthorized: false,
  onboarded: false,
  calendarAuthorized: false,
  holidayCalendarId: null,
  workCalendarId: null,
  meetingsOpen: false,
  meetingLeadMin: 5,
  planBuiltAt: null,
};

export const INITIAL_WORK_DAYS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  enabled: weekday <= 5,
  startMin: 9 * 60,
  endMin: 17 * 60,
}));

export const INITIAL_KEYWORDS = [
  ...['on call', 'on-call', 'Pikett'].map((text) => ({ kind: 'oncall', text })),
  ...['vacation', 'OOO', 'holiday'].map((text) => ({ kind: 'vacation', text })),
];
