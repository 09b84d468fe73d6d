import { isCalledOff } from './classify';
import { leaveRules } from './entries';
import { markFinder } from './marks';
import { isOnLeave, leaveOf } from './schedule';
import { byStart } from './spans';

/** Of entries with one key, the one with the lowest rank does all that the others would. */
const rankOf = ({ hidden, kind, why }) =>
  (hidden ? 4 : 0) + (kind === 'ignored' ? 2 : 0) + (why === 'routine' ? 1 : 0);

function listedOnce(entries) {
  const byKey = new Map();
  for (const entry of entries) {
    const twin = byKey.get(entry.key);
    if (!twin || rankOf(entry) < rankOf(twin)) byKey.set(entry.key, entry);
  }
  return [...byKey.values()];
}

/**
 * Each calendar's entries under the user's own word, as one list sorted by start. Each has the `mark` that decides it, if any.
 * A routine meeting is ignored on the leave that then remains, and on the user's days off.
 */
export function adjustEntries(lists, { marks, daysOff }) {
  const markOn = markFinder(marks);
  const marked = lists.flat().map((entry) => {
    const mark = !isCalledOff(entry) && markOn(entry);
    return mark ? { ...entry, mark, hidden: mark.hidden } : entry;
  });
  const entries = listedOnce(marked).sort(byStart);
  const leave = leaveOf(leaveRules(entries, daysOff));
  return entries.map((entry) =>
    entry.why === 'routine' && isOnLeave(leave, entry.start)
      ? { ...entry, kind: 'ignored', why: 'onLeave' }
      : entry,
  );
}
