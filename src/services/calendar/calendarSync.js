import pLimit from 'p-limit';
import { isAnswered, isDeclined, withEarlierAnswers, withMissingAnswers } from './declinedMeetings';
import { Problem, rethrowAs } from '../problem';
import { readCalendars } from './readCalendars';
import { RECORD_TABLES } from '../storage/schema';

const sameEvents = (old, fresh) =>
  old.length === fresh.length &&
  old.every((event, index) => RECORD_TABLES.events.every((column) => event[column] === fresh[index][column]));

const sameCalendars = (old, fresh) =>
  old.workCalendarId === fresh.workCalendarId && old.holidayCalendarId === fresh.holidayCalendarId;

/** Keeps the stored events in step with the phone's calendars, outside the planner's queue so that no edit waits. */
export function createCalendarSync(device, planner, publish) {
  const reading = pLimit(1);
  let rereadWanted = false;

  async function store(before, events, settingsChanges = {}) {
    await planner.edit((records) => {
      // Whoever chose other calendars meanwhile has queued a newer read.
      if (!sameCalendars(before.settings, records.settings)) return null;
      const changesSettings = Object.entries(settingsChanges).some(
        ([name, value]) => records.settings[name] !== value,
      );
      if (changesSettings) return { events, settings: { ...records.settings, ...settingsChanges } };
      return events === records.events ? null : { events };
    });
  }

  async function reread(records) {
    const read = await readCalendars(device.calendars, records.settings, device.clock.now());
    const fresh = withEarlierAnswers(read.events, records.events);
    // The stored list itself spares both classifying and saving again.
    const known = sameEvents(records.events, fresh) ? records.events : fresh;
    const events = await withMissingAnswers(device, { ...records, events: known });
    const cleared = Object.fromEntries(read.gone.map((role) => [role, null]));
    await store(records, events, { calendarAuthorized: read.access === 'granted', ...cleared });
    publish({ calendarAccess: read.access, calendarList: read.list, calendarUnreadable: false });
    if (read.gone.length > 0) publish({ calendarDeleted: true });
    await renewAnswers(records, events, known.filter(isAnswered));
  }

  /** The user may have declined or accepted since. Asking can take seconds, so a new shift must not wait for it. */
  async function renewAnswers(before, stored, answeredEarlier) {
    let events = stored;
    for (const old of answeredEarlier) {
      if (rereadWanted) return;
      const declined = await isDeclined(device.calendars, old);
      if (declined === old.declined) continue;
      events = events.map((event) => (event === old ? { ...old, declined } : event));
      await store(before, events);
    }
  }

  async function sync() {
    const records = planner.records();
    const wanted = rereadWanted;
    rereadWanted = false;
    if (!records) return;
    try {
      if (wanted) await reread(records);
      else await store(records, await withMissingAnswers(device, records));
    } catch (error) {
      if (error instanceof Problem) throw new Problem('storageTrouble', { cause: error });
      // The last good events stay in force.
      publish({ calendarUnreadable: true });
    }
  }

  function read() {
    rereadWanted = true;
    return reading(sync);
  }

  return {
    read,
    /** For after an edit, which may have moved a meeting into blocked time. Reuses the last read. */
    recheckMeetings: () => reading(sync),
    async requestAccess() {
      await device.calendars.requestCalendarPermissionsAsync().catch(rethrowAs('calendarAccessFailed'));
      await read();
    },
  };
}
