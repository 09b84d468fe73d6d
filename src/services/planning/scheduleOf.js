import memoizeOne from 'memoize-one';
import { classifyEvents, compileSchedule, MINUTE } from '../../engine';

// Both steps remember their last answer, so that a tap on Allow does not go through every event again.

const classified = memoizeOne((events, keywords, hiddenMarks, workCalendarId, holidayCalendarId, _zone) =>
  classifyEvents({ events, keywords, hiddenMarks, workCalendarId, holidayCalendarId }),
);

const counted = (entries, kind) => entries.filter((entry) => entry.kind === kind && !entry.hidden);

export const meetingWindows = (entries, leadMin) =>
  counted(entries, 'meeting').map(({ key, start, end }) => ({ key, start: start - leadMin * MINUTE, end }));

const compile = (entries, workDays, shifts, daysOff, meetingsOpen, meetingLeadMin) =>
  compileSchedule({
    workDays,
    shifts: [...shifts, ...counted(entries, 'oncall').filter(({ start, end }) => start < end)],
    meetings: meetingsOpen ? meetingWindows(entries, meetingLeadMin) : [],
    daysOff: [...daysOff, ...counted(entries, 'vacation')],
    holidays: counted(entries, 'holiday'),
  });
const compiled = memoizeOne(compile);

const entriesOf = ({ settings, events, keywords, hiddenMarks }, zone) =>
  classified(events, keywords, hiddenMarks, settings.workCalendarId, settings.holidayCalendarId, zone);

/** What the records mean in a zone: the calendar's `entries`, and the engine's `schedule`. */
export function scheduleOf(records, zone) {
  const { settings, workDays, shifts, daysOff } = records;
  const entries = entriesOf(records, zone);
  const schedule = compiled(
    entries,
    workDays,
    shifts,
    daysOff,
    settings.meetingsOpen,
    settings.meetingLeadMin,
  );
  return { entries, schedule };
}

export function scheduleWithoutMeetings(records, zone) {
  const entries = entriesOf(records, zone);
  return { entries, schedule: compile(entries, records.workDays, records.shifts, records.daysOff, false) };
}
