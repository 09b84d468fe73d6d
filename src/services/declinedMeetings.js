import { DAY, reachingIntoBlockedTime } from '../engine';
import { withDeadline } from './deadline';
import { meetingWindows, scheduleOf } from './scheduleOf';

/** Meetings whose answer matters: those that would open blocked time, and those that Home may name today. */
function keysWorthAsking(records, zone, now) {
  const { meetingsOpen, meetingLeadMin } = records.settings;
  const withoutMeetings = { ...records, settings: { ...records.settings, meetingsOpen: false } };
  const { entries, schedule } = scheduleOf(withoutMeetings, zone);
  const windows = meetingWindows(entries, meetingLeadMin);
  const today = windows.filter(({ start, end }) => end > now && start < now + DAY);
  const opening = meetingsOpen ? reachingIntoBlockedTime(schedule, windows) : [];
  return new Set([...today, ...opening].map(({ key }) => key));
}

async function isDeclined(calendars, { id, start }) {
  const occurrence = { instanceStartDate: new Date(start).toISOString() };
  const attendees = await withDeadline(calendars.getAttendeesForEventAsync(id, occurrence));
  return attendees.some(({ isCurrentUser, status }) => isCurrentUser && status === 'declined');
}

/**
 * The records' events with `declined` filled in where it matters and is still null.
 * Each question can search a month of the calendar, so the rest are left unasked.
 */
export async function withDeclinedMeetings({ calendars, clock }, records) {
  if (records.events.length === 0) return records.events;
  const worthAsking = keysWorthAsking(records, clock.zone(), clock.now());
  const answers = new Map();
  for (const event of records.events) {
    if (event.declined === null && worthAsking.has(event.key)) {
      answers.set(event, { ...event, declined: await isDeclined(calendars, event) });
    }
  }
  return answers.size === 0 ? records.events : records.events.map((event) => answers.get(event) ?? event);
}
