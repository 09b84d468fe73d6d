import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { calendarsInUse, ROLES } from '../../constants/calendarRoles';
import {
  adjustEntries,
  classifyEvents,
  daysAhead,
  namesOnHome,
  scheduleWith,
  startOfDayAt,
} from '../../engine';

/**
 * Works out what the records mean: the calendars' `entries`, the engine's `schedule`, and `namesOnHome`.
 * The last two are stored as the digest, so a launch needs no event before it shows Home and asks Screen Time.
 */
export function createInterpreter({ clock }, cache) {
  // Each step remembers its last result, so that Allow, Hide or a new rota does not classify every event again.
  const classifiers = Object.fromEntries(ROLES.map((role) => [role, memoizeOne(classifyEvents, isEqual)]));
  const adjusted = memoizeOne(adjustEntries, isEqual);
  const scheduled = memoizeOne(scheduleWith, isEqual);
  const named = memoizeOne(namesOnHome);

  const classify = (role, events, { keywords, workDays }) =>
    classifiers[role]({ role, events, keywords, workDays }, clock.zone());

  /** All that a schedule follows from, apart from the events. */
  function basisOf({ settings, workDays, shifts, daysOff, keywords, marks }) {
    const { meetingsOpen, meetingLeadMin } = settings;
    const [zone, calendars] = [clock.zone(), calendarsInUse(settings)];
    return { zone, calendars, workDays, shifts, daysOff, keywords, marks, meetingsOpen, meetingLeadMin };
  }

  return {
    interpret(records) {
      const basis = basisOf(records);
      const lists = basis.calendars.map(({ role, id }) => classify(role, records.events[id] ?? [], basis));
      const entries = adjusted(lists, { marks: basis.marks, daysOff: basis.daysOff });
      const schedule = scheduled(entries, basis);
      return { entries, schedule, namesOnHome: named(entries, startOfDayAt(clock.now())) };
    },

    /** Null unless it was made from these records, and Home can be drawn from it. */
    loadDigest: (records) =>
      cache.read(
        'digest',
        ({ basis, schedule, namesOnHome: names }) =>
          isEqual(basis, basisOf(records)) &&
          [names, schedule.shiftStarts].every(Array.isArray) &&
          daysAhead(schedule, null, clock.now()),
      ),

    /** The records with the stored events of each calendar that has none yet. */
    async withEvents(records) {
      const events = { ...records.events };
      for (const { role, id } of calendarsInUse(records.settings)) {
        const stored = !events[id] && (await cache.read(id, (list) => classify(role, list, records)));
        if (stored) events[id] = stored;
      }
      return { ...records, events };
    },

    /** A digest that lacks a calendar is not stored, since a launch would take it for whole. */
    async saveDigest({ records, schedule, namesOnHome: names }) {
      const basis = basisOf(records);
      if (!records.events || !basis.calendars.every(({ id }) => records.events[id])) return;
      await cache.save(records, { basis, schedule, namesOnHome: names });
    },
  };
}
