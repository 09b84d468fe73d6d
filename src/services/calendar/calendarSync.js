import pLimit from 'p-limit';
import { chosenRoles, idSetting } from '../../constants/calendarRoles';
import { NOTHING_READ } from '../../constants/initialRecords';
import { rethrowAs } from '../problem';
import { createAnswerSync } from './answerSync';
import { followListing } from './choices';
import { readAccess, readEvents, readListing } from './readCalendars';

const noteAccess = (calendarAccess) => (records) => ({
  settings: { ...records.settings, calendarAccess },
  ...(calendarAccess !== 'granted' && NOTHING_READ),
});

/** The user may have chosen another calendar, or reset the app, during the read. */
const storeEvents = (role, id, events) => (records) =>
  records.settings[idSetting(role)] === id ? { events: { ...records.events, [id]: events } } : {};

/** Keeps the stored events in step with the phone's calendars. It reads outside the planner's turns, so no edit waits. */
export function createCalendarSync(device, planner, { publish, inBackground }) {
  const { calendars, clock, logError } = device;
  const answerSync = createAnswerSync(device, planner);
  const inTurn = pLimit(1);

  async function readRole(role, listing, { settings, keywords }) {
    const calendar = listing.find(({ id }) => id === settings[idSetting(role)]);
    if (!calendar) throw new Error('The listing is empty');
    const events = await readEvents(calendars, { ...calendar, role }, keywords, clock.now());
    await planner.observe(storeEvents(role, calendar.id, events));
  }

  /** Stores each calendar as it arrives, and rejects at the end if any could not be read. */
  async function readAll() {
    // Observing nothing loads the stored events, which must count however slow the calendars are.
    await planner.observe(() => ({}));
    const access = await readAccess(calendars);
    await planner.observe(noteAccess(access));
    if (access !== 'granted') return;

    const listing = await readListing(calendars);
    if (listing.length > 0) publish({ calendarListing: listing });
    await planner.observe((records) => followListing(records, listing));

    const records = planner.snapshot()?.records;
    const reads = records
      ? chosenRoles(records.settings).map((role) => readRole(role, listing, records))
      : [];
    await Promise.allSettled(reads);
    await Promise.all(reads);
  }

  async function sync() {
    // Home draws first.
    await clock.whenIdle();
    // A read that waits behind this one will see all that this one would.
    if (inTurn.pendingCount > 0) return;
    try {
      await readAll();
      publish({ calendarsUnreadable: false });
    } catch (error) {
      logError(error);
      publish({ calendarsUnreadable: true });
    }
    publish({ readingCalendars: inTurn.pendingCount > 0 });
    inBackground(answerSync.afterRead());
  }

  function read() {
    publish({ readingCalendars: true });
    return inTurn(sync);
  }

  return {
    read,
    recheckAnswers: answerSync.afterEdit,
    async requestAccess() {
      await calendars.requestCalendarPermissionsAsync().catch(rethrowAs('calendarAccessFailed'));
      await read();
    },
  };
}
