import { findingsOfEntry, spanOfFinding } from './findings';
import { overlaps } from './spans';
import { MINUTE, nextMidnight, startOfDayAt } from './time';

/** Less the entries that cannot bear on the day of an instant. */
export function causesOnDay(instant, causes) {
  // Timed leave can take its whole date, and a meeting's lead can begin on the day before.
  const near = { start: startOfDayAt(instant), end: nextMidnight(instant) + causes.leadMin * MINUTE };
  return { ...causes, entries: causes.entries.filter((entry) => overlaps(entry, near)) };
}

/**
 * The entries that give a stretch of one day its reason, or null if no calendar does.
 * The list is empty while only stored findings say so, since their calendar has not been read yet.
 */
export function entriesBehind(stretch, causes) {
  const decides = (finding) =>
    finding.code === stretch.reason.code && overlaps(spanOfFinding(finding, causes.leadMin), stretch);
  if (!causes.findings.some(decides)) return null;
  return causesOnDay(stretch.start, causes).entries.filter((entry) => findingsOfEntry(entry).some(decides));
}
