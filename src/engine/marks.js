import { fold } from './keywords';

// A mark records one Hide or Unhide: `hidden`, and the scope that it is about. A scope has a `title`, `times` and
// these fields, each the entry's or null for any. It names no id, and so outlives a re-sync.
// Only marks from databases 1 and 2 have an `occurrence` or `eventKey`, or lack an `origin`.
const FIELDS = ['role', 'origin', 'occurrence', 'eventKey'];
const ANY_TIME = { times: null, occurrence: null, eventKey: null };

export const allWithTitle = ({ role, origin, title }) => ({ ...ANY_TIME, role, origin, title });

export const onlyThisOne = (entry) => ({ ...allWithTitle(entry), times: entry.times });

export const isOnTitle = ({ times, occurrence, eventKey }) => !times && !occurrence && !eventKey;

const foldedTitleOf = ({ foldedTitle, title }) => foldedTitle ?? fold(title);

/** Whether "All with this title" takes both of two entries or marks. */
export const sharesTitle = (first, second) =>
  first.role === second.role &&
  first.origin === second.origin &&
  foldedTitleOf(first) === foldedTitleOf(second);

const startIn = (times) => times.split(' ')[0];

const opensWorkApps = (mark, entry) => mark.hidden === Boolean(entry.leave);

/** An event with a new end may be another event, so a mark follows it only where a wrong guess locks nobody out. */
function hasTimesOf(mark, entry) {
  if (mark.times === null || mark.times === entry.times) return true;
  return startIn(mark.times) === startIn(entry.times) && opensWorkApps(mark, entry) && !entry.hasTwin;
}

const hasFieldsOf = (mark, entry) =>
  FIELDS.every((field) => mark[field] === null || mark[field] === entry[field]) && hasTimesOf(mark, entry);

export const isOn = (mark, entry) =>
  hasFieldsOf(mark, entry) && (mark.eventKey !== null || fold(mark.title) === entry.foldedTitle);

/** Gives a function that finds the newest mark on an entry. Marks are kept oldest first. */
export function markFinder(marks) {
  const byTitle = new Map();
  for (const mark of marks) byTitle.set(fold(mark.title), [mark, ...(byTitle.get(fold(mark.title)) ?? [])]);
  const byEventKey = new Map(marks.map((mark) => [mark.eventKey, mark]));
  return (entry) =>
    byTitle.get(entry.foldedTitle)?.find((mark) => hasFieldsOf(mark, entry)) ??
    byEventKey.get(entry.eventKey);
}
