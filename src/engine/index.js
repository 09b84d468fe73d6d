export { classifyEvents } from './classify';
export { bareFlips, buildOutlook } from './handover';
export { fold } from './keywords';
export { newOverride, reviseOverride } from './overrides';
export { blockedAt, buildPlan, describeMoment, PLAN_DAYS, reachingIntoBlockedTime } from './plan';
export { compileSchedule } from './schedule';
export { byStart } from './spans';
export { DAY, datesOf, HOUR, localDate, MINUTE, MINUTES_PER_DAY, startOfDate } from './time';
