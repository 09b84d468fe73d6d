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
  hoursOrder:
    'The end must be after the start. For work across midnight, add an on-call shift or choose an on-call calendar.',
  shiftOrder: 'The end must be after the start.',
  shiftOver: 'That shift is already over. Check its dates.',
  dayOffOver: 'Those days are already over. Check the dates.',
  dateOrder: 'The last day cannot be before the first.',
  noteTooLong: `A note can have at most ${LIMITS.noteLength} characters.`,
  labelTooLong: `A label can have at most ${LIMITS.noteLength} characters.`,
  keywordEmpty: 'Enter a word or phrase.',
  keywordTooLong: `A keyword can have at most ${LIMITS.keywordLength} characters.`,
  keywordDuplicate: 'That keyword is already in one of the two lists.',
  leadOutOfRange: `The lead time must be 0 to ${LIMITS.meetingLeadMin} minutes.`,
  sameCalendar: 'That calendar already has another role. Each needs a calendar of its own.',
  calendarAccessFailed: 'Calendar access could not be requested. Try again.',
  calendarAccessUnconfirmed:
    'iOS has not confirmed calendar access. If you allowed it, close Work Blocker in the app switcher and open it again.',

  saveFailed: 'That could not be saved, and nothing has changed. Check that your iPhone has free storage.',
  settingsUnreadable: 'Your saved settings could not be read.',
  databaseUnreadable: 'Your saved hours, shifts and days off could not be read.',
  notLoaded: 'Your saved data is not open, so nothing has changed.',
  discardFailed: 'The damaged data could not be removed. Restart your iPhone, then try again.',
  unblockUnconfirmed:
    'Screen Time did not confirm that. If work apps are blocked again, turn off Work Blocker’s Screen Time access in Settings.',
  noWakeRecord: 'Screen Time did not answer.',
  newerData: 'Your data was saved by a newer version of Work Blocker. Update the app to open it.',
  resetFailed:
    'The reset did not finish. It will be completed when you try again, or the next time you open the app.',
  unexpected: 'Something went wrong.',
};
