import { LIMITS } from '../../constants/limits';

export const problems = {
  accessDenied:
    'Work Blocker needs Screen Time access to block apps. Try again and choose Continue, or allow it in Settings.',
  accessFailed: 'Screen Time is not available right now. Try again, or restart your iPhone.',
  accessNeeded: 'Grant Screen Time access first.',
  noPasscode: 'Screen Time needs a passcode. Set one in Settings, then try again.',
  noAccount: 'Screen Time needs an Apple Account. Sign in to iCloud in Settings, then try again.',
  restricted: 'A restriction on this iPhone prevents Screen Time access. Ask whoever manages it to lift it.',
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
};
