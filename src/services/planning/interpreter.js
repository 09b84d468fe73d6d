import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { shallow } from 'zustand/vanilla/shallow';
import { calendarsInUse, chosenRoles, ROLES } from '../../constants/calendarRoles';
import { classifyEvents, findingsOf, listEntries, markEntries, scheduleWith } from '../../engine';

/** A step runs again only if one of its inputs has been replaced, so an Allow runs none. */
const remembering = (step) => memoizeOne(step, ([inputs], [lastInputs]) => shallow(inputs, lastInputs));

/** Gives a function from one calendar's events to its `entries` and `findings`. */
function createRoleInterpreter(role) {
  const classify = remembering(classifyEvents);
  const mark = memoizeOne((entries, ...marks) => markEntries({ entries, marks }));
  // If the new findings equal the stored ones, those stay, and so nothing is written.
  const find = remembering((inputs, stored) => {
    const found = findingsOf(inputs);
    return isEqual(found, stored) ? stored : found;
  });
  return (events, { keywords, workDays, marks, findings, settings: { meetingsOpen } }, zone) => {
    const ownMarks = marks.filter((each) => each.role === role || each.role === null);
    const entries = mark(classify({ role, events, keywords, workDays, zone }), ...ownMarks);
    return { role, entries, findings: find({ entries, meetingsOpen }, findings[role]) };
  };
}

/**
 * Gives a function that works out what the records mean: the `entries` and `findings` that count, the engine's
 * `schedule`, and the `records` to keep. A calendar that has not been read in this launch keeps its stored findings.
 */
export function createInterpreter({ clock }) {
  const interpreters = Object.fromEntries(ROLES.map((role) => [role, createRoleInterpreter(role)]));
  const joinEntries = memoizeOne((...lists) => lists.flat());
  const joinFindings = memoizeOne((...lists) => lists.flat());
  const [list, compile] = [listEntries, scheduleWith].map(remembering);

  return (records) => {
    const { settings, workDays, shifts, daysOff } = records;
    const { meetingsOpen, meetingLeadMin } = settings;
    const [inUse, zone] = [calendarsInUse(settings), clock.zone()];
    const byRole = Object.fromEntries(chosenRoles(settings).map((role) => [role, records.findings[role]]));
    const withEvents = inUse.filter(({ id }) => records.events[id]);
    // Those of any other calendar would be out of date by the time that it is in use again.
    const events = Object.fromEntries(withEvents.map(({ id }) => [id, records.events[id]]));
    const read = withEvents.map(({ role, id }) => interpreters[role](events[id], records, zone));
    for (const calendar of read) byRole[calendar.role] = calendar.findings;

    const findings = joinFindings(...inUse.map(({ role }) => byRole[role]).filter(Boolean));
    const entries = list({ entries: joinEntries(...read.map((each) => each.entries)), findings, daysOff });
    const schedule = compile({ findings, workDays, shifts, daysOff, meetingsOpen, meetingLeadMin, zone });
    return { records: { ...records, findings: byRole, events }, findings, entries, schedule };
  };
}
