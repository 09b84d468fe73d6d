import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { chosenRoles } from '../constants/calendarRoles';
import {
  allWithTitle,
  isAhead,
  isCalledOff,
  isOnTitle,
  onlyThisOne,
  sharesTitle,
  startOfDate,
} from '../engine';

/** How many entries that are not over "All with this title" would take, this one included. */
export const countNamesakes = (entry, { entries, moment }) =>
  entries.filter((other) => sharesTitle(other, entry) && !isCalledOff(other) && isAhead(other, moment.at))
    .length;

const isYearlyHoliday = (entry, state) => entry.kind === 'holiday' && countNamesakes(entry, state) <= 1;

const isUnderTitleMark = ({ mark }) => mark !== null && isOnTitle(mark);

/** Whether "This one" and "All with this title" would differ, now or for entries that are added later. */
export const needsQuestion = (entry, state) =>
  !isYearlyHoliday(entry, state) && (countNamesakes(entry, state) > 1 || isUnderTitleMark(entry));

/**
 * The scope where no question is asked. Unhide has the reach of the hide that it takes back.
 * Otherwise a yearly holiday goes by its title, which also covers next year.
 */
export function ownScope(entry, state) {
  const goesByTitle = entry.mark?.hidden ? isUnderTitleMark(entry) : isYearlyHoliday(entry, state);
  return goesByTitle ? allWithTitle(entry) : onlyThisOne(entry);
}

/** All that the user hid and that is not over: a mark for each of the `titles`, and the `single` entries. */
export function hiddenByUser({ marks, settings }, entries, now) {
  const hides = marks.filter(
    (mark) => mark.hidden && isOnTitle(mark) && chosenRoles(settings).includes(mark.role),
  );
  return {
    titles: hides.filter((mark) => mark === hides.find((other) => sharesTitle(other, mark))),
    single: entries.filter((entry) => entry.mark?.hidden && !isUnderTitleMark(entry) && isAhead(entry, now)),
  };
}

/** The coming holidays that would block work hours. */
export function holidaysToReview(entries, workDays, now) {
  // The first week of a longer holiday has every weekday.
  const takesAWorkday = ({ startDate, endDate }) =>
    workDays
      .map((_, index) => addDays(startOfDate(startDate), index))
      .some((day) => workDays[getISODay(day) - 1].enabled && day <= startOfDate(endDate));
  const blocksWork = ({ daysOff, timeOff }) => timeOff.length > 0 || daysOff.some(takesAWorkday);
  return entries.filter(
    (entry) => entry.kind === 'holiday' && isAhead(entry, now) && blocksWork(entry.leave),
  );
}
