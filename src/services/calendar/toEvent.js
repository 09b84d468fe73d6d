import { LIMITS } from '../../constants/limits';
import { datesOf, doubtsInNotes, localDate, tidy } from '../../engine';

// Room for a keyword late in a long title, without a pasted essay in a mark.
const TITLE_LENGTH = 5 * LIMITS.noteLength;

export const titleOf = (native) => tidy(tidy(native.title).slice(0, TITLE_LENGTH));

export const originalStartOf = (native) =>
  Date.parse(native.originalStartDate) || Date.parse(native.startDate);

export function makesSense({ startDate, endDate }) {
  const [start, end] = [Date.parse(startDate), new Date(endDate)];
  return start >= 0 && start <= end && end.getFullYear() <= 9999;
}

/** What is kept of an event from expo-calendar. Of its notes and people, that is only the flags that follow from them. */
export function toEvent(native, reply, readOnly) {
  const { id, allDay, status, organizer, notes } = native;
  const span = { start: Date.parse(native.startDate), end: Date.parse(native.endDate) };
  // Occurrences of a series share an id. An all-day start moves with the zone, but its date does not.
  const occurrence = allDay ? localDate(originalStartOf(native)) : String(originalStartOf(native));
  const event = { key: `${id} ${occurrence}`, occurrence, title: titleOf(native), reply, ...span };

  if (allDay) Object.assign(event, { allDay: true }, datesOf(span));
  // iOS says "cancelled"; the library's own constant is "canceled".
  if (status === 'cancelled' || status === 'canceled') event.cancelled = true;
  if (native.recurrenceRule || native.isDetached) event.repeats = true;
  if (native.availability === 'free') event.free = true;
  if (notes) event.doubts = doubtsInNotes(notes);
  if (organizer) event.hasInvitees = true;
  if (organizer && !organizer.isCurrentUser) event.invited = true;
  // In a read-only calendar, the organiser is the leave tool.
  if (event.invited && !readOnly) event.sentByPerson = true;
  return event;
}
