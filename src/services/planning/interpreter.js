import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { idSetting, ROLES } from '../../constants/calendarRoles';
import { NOTHING_READ } from '../../constants/initialRecords';
import {
  adjustEntries,
  classifyEvents,
  overlaps,
  daysAhead,
  planEnd,
  scheduleWith,
  startOfDayAt,
} from '../../engine';

/** All that a schedule follows from, apart from the calendar read. */
function basisOf({ settings, workDays, shifts, daysOff, keywords, marks }, zone) {
  const { meetingsOpen, meetingLeadMin } = settings;
  const calendarIds = Object.fromEntries(ROLES.map((role) => [role, settings[idSetting(role)]]));
  return { zone, workDays, shifts, daysOff, keywords, marks, calendarIds, meetingsOpen, meetingLeadMin };
}

function classify(events, answers, calendarIds, keywords, workDays, _zone) {
  const eventsByRole = Object.fromEntries(ROLES.map((role) => [role, events[calendarIds[role]] ?? []]));
  return classifyEvents({ eventsByRole, answers, keywords, workDays });
}

/**
 * Works out what the records mean: the calendar's `entries` and the engine's `schedule`.
 * The result is stored as the plan, so a launch needs no event before it shows Home and asks Screen Time.
 */
export function createInterpreter({ clock, logError }, cache) {
  // Each step remembers its last answer, so that Allow, Hide or a new shift does not classify every event again.
  const classified = memoizeOne(classify, isEqual);
  const adjusted = memoizeOne(adjustEntries, isEqual);
  const interpreted = memoizeOne((events, answers, basis) => {
    const { calendarIds, keywords, workDays, zone, marks, daysOff } = basis;
    const entries = adjusted(classified(events, answers, calendarIds, keywords, workDays, zone), {
      marks,
      daysOff,
    });
    return { entries, schedule: scheduleWith(entries, basis) };
  }, isEqual);

  /** A cached value counts only if `tryOut` gets through it. */
  async function readCached(name, tryOut) {
    const value = await cache.read(name);
    try {
      return value && tryOut(value) ? value : null;
    } catch (damage) {
      logError(damage);
      return null;
    }
  }

  const interpret = (records) => interpreted(records.events, records.answers, basisOf(records, clock.zone()));

  return {
    interpret,

    /** The stored meaning, with only the entries that Home names. Null unless it was made from these records. */
    loadPlan: (records) =>
      readCached(
        'plan',
        ({ basis, schedule, entries }) =>
          isEqual(basis, basisOf(records, clock.zone())) &&
          daysAhead(schedule, null, clock.now()) &&
          [entries, schedule.timeOff, schedule.shiftStarts].every(Array.isArray),
      ),

    /** The records with the stored calendar read. */
    async withEvents(records) {
      const read = await readCached('read', (value) => value.answers && interpret({ ...records, ...value }));
      return { ...records, ...(read ?? NOTHING_READ) };
    },

    async save({ records, entries, schedule, moment }) {
      if (!records.events) return;
      const shown = { start: startOfDayAt(moment.at), end: startOfDayAt(planEnd(moment.at)) };
      const namedOnHome = entries.filter((entry) => entry.kind !== 'ignored' && overlaps(entry, shown));
      await Promise.all([
        cache.write('read', { events: records.events, answers: records.answers }),
        cache.write('plan', { basis: basisOf(records, clock.zone()), schedule, entries: namedOnHome }),
      ]).catch(logError);
    },
  };
}
