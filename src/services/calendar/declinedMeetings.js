import { DAY, reachingIntoBlockedTime } from '../../engine';
import { withDeadline } from '../deadline';
import { meetingWindows, scheduleWithoutMeetings } from '../planning/scheduleOf';

// An event's `declined` is null until asked. Each question can search a month of the calendar.

/** Meetings whose answer matters: those that would open blocked time, and those that Home may name today. */
function keysWorthAsking(records, zone, now) {
  const { meetingsOpen, meetingLeadMin } = records.settings;
  const { entries, schedule } = scheduleWithoutMeetings(records, zone);
  const windows = meetingWindows(entries, meetingLeadMin);
  const today = windows.filter(({ start, end }) => end > now && start < now + DAY);
  const opening = meetingsOpen ? reachingIntoBlockedTime(schedule, windows) : [];
  return new Set([...today, ...opening].map(({ key }) => key));
}

export async function isDeclined(calendars, { id, start }) {
  const occurrence = { instanceStartDate: new Date(start).toISOString() };
  const attendees = await withDeadline(calendars.getAttendeesForEventAsync(id, occurrence));
  return attendees.some(({ isCurrentUser, status }) => isCurrentUser && status === 'declined');
}

/** Freshly read events, with the answers that the stored ones had. */
export function withEarlierAnswers(fresh, stored) {
  const answers = new Map(stored.filter(isAnswered).map(({ key, declined }) => [key, declined]));
  return fresh.map((event) =>
    answers.has(event.key) ? { ...event, declined: answers.get(event.key) } : event,
  );
}

export const isAnswered = ({ declined }) => declined !== null;

/** The records' events with `declined` filled in where it matters and is still null. */
export async function withMissingAnswers({ calendars, clock }, records) {
  if (records.events.length === 0) return records.events;
  const worthAsking = keysWorthAsking(records, clock.zone(), clock.now());
  const answers = new Map();
  for (const event of records.events) {
    if (!isAnswered(event) && worthAsking.has(event.key)) {
      answers.set(event, { ...event, declined: await isDeclined(calendars, event) });
    }
  }
  return answers.size === 0 ? records.events : records.events.map((event) => answers.get(event) ?? event);
}
