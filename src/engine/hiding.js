import { allWithTitle, isOn, isOnTitle, markFinder, onlyThisOne, sharesTitle } from './marks';

// What the user's taps do to the marks.

/** Earlier marks stay beneath it, so that taking it back brings them into force again. */
const withMark = (marks, scope, hidden) => [...marks, { ...scope, hidden }];

function withoutNewestHide(marks, isMeant) {
  const hide = marks.findLast((mark) => mark.hidden && isMeant(mark));
  return marks.filter((mark) => mark !== hide);
}

export const withHidden = (marks, scope) => withMark(marks, scope, true);

export const withHideUndone = (marks, scope) =>
  withoutNewestHide(marks, (mark) => mark.times === scope.times && sharesTitle(mark, scope));

/**
 * Takes back the user's newest hide with the reach of `scope`, and if `entry` is then still hidden, unhides it alone.
 * Without such a hide, all of the scope is unhidden.
 */
export function withUnhidden(marks, scope, entry) {
  const rest = withoutNewestHide(marks, (mark) => isOnTitle(mark) === isOnTitle(scope) && isOn(mark, entry));
  const hasTakenBack = rest.length < marks.length;
  const isStillHidden = markFinder(rest)(entry)?.hidden ?? entry.startsHidden;
  return isStillHidden ? withMark(rest, hasTakenBack ? onlyThisOne(entry) : scope, false) : rest;
}

/** Takes back each "All with this title" that hid the same as `hide`. */
export const withoutTitleHides = (marks, hide) =>
  marks.filter((mark) => !(mark.hidden && isOnTitle(mark) && sharesTitle(mark, hide)));

/** Ticks or unticks one of the review's `rows`. A choice on which all rows of a title agree holds for later years. */
export function withHolidayToggled(marks, holiday, rows) {
  const hidden = !holiday.hidden;
  const namesakes = rows.filter((row) => sharesTitle(row, holiday));
  if (namesakes.some((row) => row.key !== holiday.key && row.hidden !== hidden)) {
    const scope = onlyThisOne(holiday);
    return hidden ? withHidden(marks, scope) : withUnhidden(marks, scope, holiday);
  }
  const others = marks.filter((mark) => !namesakes.some((row) => isOn(mark, row)));
  const needsMark = hidden || namesakes.some((row) => row.startsHidden);
  return needsMark ? withMark(others, allWithTitle(holiday), hidden) : others;
}
