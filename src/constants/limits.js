export const LIMITS = {
  noteLength: 80,
  keywordLength: 40,
  meetingLeadMin: 30,
  // Screen Time silently shields nothing from a larger set.
  pickedPerKind: 50,
};
