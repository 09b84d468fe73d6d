import { fold } from './keywords';

// A mark is the user's word on calendar entries: `hidden`, and the scope that it is about. A scope has a `title`,
// and these fields, each equal to the entry's or null for any. It names no id, and so outlives a re-sync.
// Only marks from databases 1 and 2 have an `occurrence` or `eventKey`, or lack an `origin`.
const FIELDS = ['role', 'origin', 'times', 'occurrence', 'eventKey'];
const ANY = Object.fromEntries(FIELDS.map((field) => [field, null]));

export const allWithTitle = ({ role, origin, title }) => ({ ...ANY, role, origin, title });

export const onlyThisOne = (entry) => ({ ...allWithTitle(entry), times: entry.times });

export const isOnTitle = ({ times, occurrence, eventKey }) => !times && !occurrence && !eventKey;

const hasFieldsOf = (scope, other) =>
  FIELDS.every((field) => scope[field] === null || scope[field] === other[field]);

const isWithin = (scope, mark) => hasFieldsOf(scope, mark) && fold(scope.title) === fold(mark.title);

/**
 * Marks are kept oldest first, and a new one replaces those within its scope.
 * One without an origin is only taken away, since unhiding all of that scope would let colleagues' leave count.
 */
export const withMark = (marks, scope, hidden) => [
  ...marks.filter((mark) => !isWithin(scope, mark)),
  ...(scope.origin ? [{ ...scope, hidden }] : []),
];

/** Undoes `withMark`, and leaves later words. `before` are the marks as they were. */
export const withMarkUndone = (marks, scope, before) => [
  ...before.filter((mark) => marks.includes(mark) || isWithin(scope, mark)),
  ...marks.filter((mark) => !before.includes(mark) && !isWithin(scope, mark)),
];

/** Gives a function that finds the newest mark on an entry. */
export function markFinder(marks) {
  const byTitle = new Map();
  for (const mark of marks) byTitle.set(fold(mark.title), [mark, ...(byTitle.get(fold(mark.title)) ?? [])]);
  const byEventKey = new Map(marks.map((mark) => [mark.eventKey, mark]));
  return (entry) =>
    byTitle.get(entry.foldedTitle)?.find((mark) => hasFieldsOf(mark, entry)) ??
    byEventKey.get(entry.eventKey);
}
