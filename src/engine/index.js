export { causesOnDay, entriesBehind } from './causes';
export { classifyEvents, isCalledOff } from './classify';
export { daysAhead, stretchesFrom } from './days';
export { isAhead, listEntries, markEntries } from './entries';
export { doubtsInNotes } from './feedWords';
export { findingsOf, isFinding, scheduleWith } from './findings';
export { bareFlips, buildOutlook } from './handover';
export { markOf, withHolidayToggled, withoutTitleHides, withUnhidden } from './hiding';
export { fold, keywordMatcher, tidy } from './keywords';
export { allWithTitle, isOnTitle, onlyThisOne, sharesTitle } from './marks';
export { newOverride, previewOverrides, reviseOverride } from './overrides';
export { buildPlan, describeMoment, planEnd } from './plan';
export { ALWAYS_AVAILABLE, compileSchedule, touchesShift } from './schedule';
export { setByTurningStart, timesOfNewShift, timesOfSavedShift } from './shiftTimes';
export { byStart } from './spans';
export {
  DAY,
  datesOf,
  HOUR,
  localDate,
  MINUTE,
  MINUTES_PER_DAY,
  startOfDate,
  startOfDayAt,
  startOfMinute,
} from './time';
