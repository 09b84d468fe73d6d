import { allWithTitle, isOn, isOnTitle, markFinder, onlyThisOne, sharesTitle } from './marks';

// What the user's taps do to the marks. Earlier marks stay beneath a new one, and apply again once it is taken back.

export const markOf = (scope, hidden) => ({ ...scope, hidden });

const isHiddenUnder = (marks, entry) => markFinder(marks)(entry)?.hidden ?? entry.startsHidden;

/**
 * Takes back the user's hides with the reach of `scope`, and if `entry` is then still hidden, unhides it alone.
 * Without such a hide, all of the scope is unhidden.
 */
export function withUnhidden(marks, scope, entry) {
  const isTakenBack = (mark) => mark.hidden && isOnTitle(mark) === isOnTitle(scope) && isOn(mark, entry);
  const rest = marks.filter((mark) => !isTakenBack(mark));
  if (!isHiddenUnder(rest, entry)) return rest;
  return [...rest, markOf(marks.some(isTakenBack) ? onlyThisOne(entry) : scope, false)];
}

/** Takes back each "All with this title" that hid the same as `hide`. */
export const withoutTitleHides = (marks, hide) =>
  marks.filter((mark) => !(mark.hidden && isOnTitle(mark) && sharesTitle(mark, hide)));

/** The marks for the review's rows of one title. Only a choice on which they all agree holds for later years. */
function marksOfTicks(rows) {
  const changed = rows.filter((row) => row.hidden !== row.startsHidden);
  const allAgree = rows.every((row) => row.hidden === rows[0].hidden);
  if (changed.length > 0 && allAgree) return [markOf(allWithTitle(rows[0]), rows[0].hidden)];
  return changed.map((row) => markOf(onlyThisOne(row), row.hidden));
}

/** Ticks or unticks one of the review's `rows`. The other ticks come from the marks, since `rows` may lag a tap behind. */
export function withHolidayToggled(marks, holiday, rows) {
  const namesakes = rows
    .filter((row) => sharesTitle(row, holiday))
    .map((row) => ({
      ...row,
      hidden: row.key === holiday.key ? !holiday.hidden : isHiddenUnder(marks, row),
    }));
  const isReplaced = (mark) => sharesTitle(mark, holiday) || namesakes.some((row) => isOn(mark, row));
  return [...marks.filter((mark) => !isReplaced(mark)), ...marksOfTicks(namesakes)];
}
