import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { idSetting } from '../../constants/calendarRoles';
import { NOTHING_READ } from '../../constants/initialRecords';
import { classifyEvents, overlaps, planDays, planEnd, scheduleWith, startOfDayAt } from '../../engine';

/** All that a schedule follows from, apart from the calendar read. */
function basisOf({ settings, workDays, shifts, daysOff, keywords, marks }, zone) {
  const { holidayCalendarId, workCalendarId, oncallCalendarId, meetingsOpen, meetingLeadMin } = settings;
  const calendarIds = { holidayCalendarId, workCalendarId, oncallCalendarId };
  return { zone, workDays, shifts, daysOff, keywords, marks, calendarIds, meetingsOpen, meetingLeadMin };
}

function classify(events, answers, { calendarIds, keywords, marks, workDays, daysOff }) {
  const eventsOf = (role) => events[calendarIds[idSetting(role)]] ?? [];
  const eventsByRole = { holiday: eventsOf('holiday'), work: eventsOf('work'), oncall: eventsOf('oncall') };
  return classifyEvents({ eventsByRole, answers, keywords, marks, workDays, daysOff });
}

/**
 * Works out what the records mean: the calendar's `entries` and the engine's `schedule`.
 * The result is stored as the plan, so a launch needs no event before it shows Home and asks Screen Time.
 */
export function createInterpreter({ clock, logError }, cache, inBackground) {
  // Each step remembers its last answer, so that Allow, or a new shift, does not go through every event again.
  const classified = memoizeOne(classify, isEqual);
  const interpreted = memoizeOne((events, answers, basis) => {
    const { shifts, meetingsOpen, meetingLeadMin, ...whatClassifies } = basis;
    const entries = classified(events, answers, whatClassifies);
    return { entries, schedule: scheduleWith(entries, basis) };
  }, isEqual);

  const storeRead = memoizeOne((events, answers) => store('read', { events, answers }));
  const storePlan = memoizeOne((entries, schedule, basis) => {
    const shown = { start: startOfDayAt(clock.now()), end: planEnd(clock.now()) };
    const namedOnHome = entries.filter((entry) => entry.kind !== 'ignored' && overlaps(entry, shown));
    store('plan', { basis, schedule, entries: namedOnHome });
  }, isEqual);

  function store(name, value) {
    inBackground(cache.write(name, value).catch(logError));
  }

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
          planDays(schedule, null, clock.now()) &&
          [entries, schedule.timeOff, schedule.shiftStarts].every(Array.isArray),
      ),

    /** The records with the stored calendar read. */
    async withEvents(records) {
      const read = await readCached('read', (value) => value.answers && interpret({ ...records, ...value }));
      return { ...records, ...(read ?? NOTHING_READ) };
    },

    save({ records, entries, schedule }) {
      if (!records.events) return;
      storeRead(records.events, records.answers);
      storePlan(entries, schedule, basisOf(records, clock.zone()));
    },
  };
}
