import { isCalledOff } from './classify';
import { leaveMatcher } from './findings';
import { markFinder } from './marks';
import { byStart } from './spans';
import { localDate } from './time';

/** Of entries with one key, the one with the lowest rank does all that the others would. */
const rankOf = ({ hidden, startsHidden, kind, why }) =>
  (hidden ? 8 : 0) + (startsHidden ? 4 : 0) + (kind === 'ignored' ? 2 : 0) + (why === 'routine' ? 1 : 0);

function listedOnce(entries) {
  const byKey = new Map();
  for (const entry of entries) {
    const listed = byKey.get(entry.key);
    if (!listed || rankOf(entry) < rankOf(listed)) byKey.set(entry.key, entry);
  }
  return [...byKey.values()];
}

/** A calendar's entries under the user's marks. Each has the `mark` that decides it, if any. */
export function markEntries({ entries, marks }) {
  const markOn = markFinder(marks);
  const marked = entries.map((entry) => {
    const mark = !isCalledOff(entry) && markOn(entry);
    return mark ? { ...entry, mark, hidden: mark.hidden } : entry;
  });
  return listedOnce(marked);
}

/** The entries of all calendars as the screens list them: by start, with routine meetings on leave as ignored. */
export function listEntries({ entries, findings, daysOff }) {
  const startsOnLeave = leaveMatcher(findings, daysOff);
  return entries
    .map((entry) =>
      entry.why === 'routine' && startsOnLeave(entry) ? { ...entry, kind: 'ignored', why: 'onLeave' } : entry,
    )
    .sort(byStart);
}

/** Timed leave can take its whole date, and so outlast its own end. */
export const isAhead = ({ end, leave }, now) =>
  end > now || Boolean(leave?.daysOff.some(({ endDate }) => endDate >= localDate(now)));
