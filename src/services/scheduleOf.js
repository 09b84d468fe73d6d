import memoizeOne from 'memoize-one';
import { classifyEvents, compileSchedule, MINUTE } from '../engine';

// Both steps remember their last answer, so that a tap on Allow does not go through every event again.

const classified = memoizeOne((events, keywords, hiddenMarks, workCalendarId, holidayCalendarId, _zone) =>
  classifyEvents({ events, keywords, hiddenMarks, workCalendarId, holidayCalendarId }),
);

const counted = (entries, kind) => entries.filter((entry) => entry.kind === kind && !entry.hidden);

export const meetingWindows = (entries, leadMin) =>
  counted(entries, 'meeting').map(({ key, start, end }) => ({ key, start: start - leadMin * MINUTE, end }));

const compiled = memoizeOne((entries, workDays, shifts, daysOff, meetingsOpen, meetingLeadMin) =>
  compileSchedule({
    workDays,
    shifts: [...shifts, ...counted(entries, 'oncall').filter(({ start, end }) => start < end)],
    meetings: meetingsOpen ? meetingWindows(entries, meetingLeadMin) : [],
    daysOff: [...daysOff, ...counted(entries, 'vacation')],
    holidays: counted(entries, 'holiday'),
  }),
);

/** What the records mean in a zone: the calendar's `entries`, and the engine's `schedule`. */
export function scheduleOf({ settings, events, keywords, hiddenMarks, workDays, shifts, daysOff }, zone) {
  const { workCalendarId, holidayCalendarId, meetingsOpen, meetingLeadMin } = settings;
  const entries = classified(events, keywords, hiddenMarks, workCalendarId, holidayCalendarId, zone);
  return { entries, schedule: compiled(entries, workDays, shifts, daysOff, meetingsOpen, meetingLeadMin) };
}
