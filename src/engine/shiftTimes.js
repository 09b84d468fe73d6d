import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { describeMoment } from './plan';
import { DAY, startOfMinute } from './time';

const LONGEST_PROPOSAL = 4 * DAY;

/** The blocked stretch that is under way, from now, or else the next one. Failing that, the coming night. */
export function proposeShift(schedule, now) {
  const { blocked, nextChange } = describeMoment(schedule, null, now);
  const start = blocked ? startOfMinute(now) : nextChange;
  const end = blocked ? nextChange : start && describeMoment(schedule, null, start).nextChange;
  if (end !== null && end - start <= LONGEST_PROPOSAL) return { start, end };
  return { start: new Date(now).setHours(18, 0, 0, 0), end: addDays(now, 1).setHours(8, 0, 0, 0) };
}

/** Where a shift ends once its start has moved to `to`: as many days on, or failing that, as long after. */
export function endAfterMove({ start, end }, to) {
  const moved = addDays(end, differenceInCalendarDays(to, start)).getTime();
  return moved > to ? moved : to + (end - start);
}
