import { findingsOfEntry, spanOfFinding } from './findings';
import { overlaps } from './spans';
import { MINUTE, nextMidnight, startOfDayAt } from './time';

/**
 * The entries that give a stretch of one day its reason, or null if no calendar does.
 * The list is empty while only stored findings say so, since their calendar has not been read yet.
 */
export function entriesBehind(stretch, { findings, entries, leadMin }) {
  const decides = (finding) =>
    finding.code === stretch.reason.code && overlaps(spanOfFinding(finding, leadMin), stretch);
  if (!findings.some(decides)) return null;
  // Timed leave can take its whole date, and a meeting's lead can begin on the day before.
  const near = { start: startOfDayAt(stretch.start), end: nextMidnight(stretch.start) + leadMin * MINUTE };
  return entries.filter((entry) => overlaps(entry, near) && findingsOfEntry(entry).some(decides));
}
