// A mark names calendar entries by title and start, so it outlives their ids. Folded titles hold no line break.

/** Names all entries with a folded title. A holiday does not share it with a work event of the same name. */
export const titleMarkOf = (role, foldedTitle) =>
  `${role === 'holiday' ? 'holiday' : 'event'} ${foldedTitle}`;

export const occurrenceMarkOf = (titleMark, occurrence) => `${titleMark}\n${occurrence}`;

const isCoveredBy = (mark) => (other) =>
  other.mark === mark || other.mark.startsWith(occurrenceMarkOf(mark, ''));

const replacing = (marks, mark, others) => [...marks.filter((old) => !isCoveredBy(mark)(old)), ...others];

/** The user's newest word wins, so one about a title replaces those about its occurrences. */
export const withMark = (marks, mark, hidden) => replacing(marks, mark, [{ mark, hidden }]);

/** Undoes `withMark`. `before` are the marks as they were. */
export const withMarkUndone = (marks, mark, before) =>
  replacing(marks, mark, before.filter(isCoveredBy(mark)));

/** Gives a function that says whether the user hid an entry, or undefined if they said nothing. */
export function markReader(marks) {
  const words = new Map(marks.map(({ mark, hidden }) => [mark, hidden]));
  // Database 1 marked by key. Such a mark remains if its event was not stored at the time of the upgrade.
  return ({ mark, titleMark, key }) => words.get(mark) ?? words.get(titleMark) ?? words.get(key);
}
