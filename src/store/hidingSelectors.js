import { chosenRoles } from '../constants/calendarRoles';
import { allWithTitle, isAhead, isCalledOff, isOnTitle, onlyThisOne, sharesTitle } from '../engine';

/** How many entries that are not over "All with this title" would take, this one included. */
export const countNamesakes = (entry, { entries, moment }) =>
  entries.filter((other) => sharesTitle(other, entry) && !isCalledOff(other) && isAhead(other, moment.at))
    .length;

const isYearlyHoliday = (entry, state) => entry.role === 'holiday' && countNamesakes(entry, state) <= 1;

const isUnderTitleMark = ({ mark }) => mark !== null && isOnTitle(mark);

export const isUnderOwnMark = (entry) => entry.mark !== null && !isUnderTitleMark(entry);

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
    single: entries.filter((entry) => entry.hidden && isUnderOwnMark(entry) && isAhead(entry, now)),
  };
}

/** Also those that block nothing this year, since they may fall on a workday in the next. */
export const holidaysToReview = (entries, now) =>
  entries.filter((entry) => entry.role === 'holiday' && !isCalledOff(entry) && isAhead(entry, now));
