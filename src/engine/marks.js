import { fold } from './keywords';

// A mark records one Hide or Unhide: `hidden`, and the scope that it is about. A scope has a `title`, `times` and
// these fields, each the entry's or null for any. It names no id, and so outlives a re-sync.
// Only marks from databases 1 and 2 have an `occurrence` or `eventKey`, or lack an `origin`.
const FIELDS = ['role', 'origin', 'occurrence', 'eventKey'];
const ANY_TIME = { times: null, twinTimes: null, occurrence: null, eventKey: null };

export const allWithTitle = ({ role, origin, title }) => ({ ...ANY_TIME, role, origin, title });

export const onlyThisOne = (entry) => ({
  ...allWithTitle(entry),
  times: entry.times,
  twinTimes: entry.twinTimes,
});

export const isOnTitle = ({ times, occurrence, eventKey }) => !times && !occurrence && !eventKey;

const foldedTitleOf = ({ foldedTitle, title }) => foldedTitle ?? fold(title);

/** Whether "All with this title" takes both of two entries or marks. */
export const sharesTitle = (first, second) =>
  first.role === second.role &&
  first.origin === second.origin &&
  foldedTitleOf(first) === foldedTitleOf(second);

const startIn = (times) => times.split(' ')[0];

/** A mark follows its event to a new end. It never passes to a twin, which would then lock someone out unasked. */
function hasTimesOf(mark, { times, twinTimes }) {
  if (mark.times === null || mark.times === times) return true;
  return startIn(mark.times) === startIn(times) && !twinTimes && !mark.twinTimes?.includes(times);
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

/** Each mark remembers the twins that its event gets later too. Without any, this gives `marks` itself. */
export function withTwinsNoted({ marks, entries }) {
  const twins = entries.filter(({ twinTimes }) => twinTimes);
  const noted = marks.map((mark) => {
    const { twinTimes } = twins.find((twin) => twin.times === mark.times && isOn(mark, twin)) ?? mark;
    return twinTimes === mark.twinTimes ? mark : { ...mark, twinTimes };
  });
  return noted.every((mark, index) => mark === marks[index]) ? marks : noted;
}
