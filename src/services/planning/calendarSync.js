import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { calendarsInUse } from '../../constants/calendarRoles';
import { followListing } from '../calendar/choices';
import { readEvents, readListing } from '../calendar/readCalendars';
import { whenOverdue } from '../deadline';
import { rethrowAs } from '../problem';
import { changeSettings } from './edits';

/** The user may have chosen another calendar, or reset the app, during the read. */
const storeEvents = (calendarId, list) => (records) => {
  const isInUse = calendarsInUse(records.settings).some(({ id }) => id === calendarId);
  return isInUse ? { events: { ...records.events, [calendarId]: list } } : {};
};

/** Null says that a calendar has no events to go by, so that the plan stops waiting for them. */
const stopWaiting = ({ settings, events }) => ({
  events: { ...Object.fromEntries(calendarsInUse(settings).map(({ id }) => [id, null])), ...events },
});

/**
 * Keeps the stored events in step with the phone's calendars, outside the planner's turns, so that no edit waits.
 * It publishes `calendarRead`: 'reading', 'slow', 'failed' or 'done'.
 */
export function createCalendarSync(device, planner, { publish, inBackground }) {
  const { calendars, calendarExtras, screenTime, clock, logError } = device;
  const inTurn = pLimit(1);
  let openReads = 0;
  let fetchIsDue = false;

  async function record(change) {
    await planner.loadEvents();
    const records = planner.snapshot()?.records;
    const isNews = records && !isEqual({ ...records, ...change(records) }, records);
    if (isNews) await planner.changeEvenIfUnsaved(change);
  }

  /** Rejects at the end if any calendar could not be read. */
  async function readAll() {
    await planner.loadEvents();
    const { status } = await calendars.getCalendarPermissionsAsync();
    await record(changeSettings({ calendarAccess: status }));
    if (status !== 'granted') return;
    if (fetchIsDue) calendarExtras.fetchAccounts().catch(logError);
    fetchIsDue = false;

    const listing = await readListing(device);
    publish({ calendarListing: listing });
    await record((records) => followListing(records, listing));

    const { settings, keywords } = planner.snapshot().records;
    const failures = [];
    // One at a time, since the library's calls share a queue.
    for (const { role, id } of calendarsInUse(settings)) {
      await readEvents(device, { ...listing.find((listed) => listed.id === id), role }, keywords)
        .then((events) => record(storeEvents(id, events)))
        .catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  function report(calendarRead) {
    publish({ calendarRead });
    return record(stopWaiting);
  }

  async function readUnlessOvertaken() {
    // Home draws first.
    await clock.whenIdle();
    if (inTurn.pendingCount > 0) return;
    const isWhole = await readAll().then(() => true, logError);
    if (inTurn.pendingCount === 0) await report(isWhole ? 'done' : 'failed');
  }

  /** People glance at the app and leave, so it stays awake until Screen Time has the result. */
  async function read() {
    openReads += 1;
    screenTime.stayAwake(true).catch(logError);
    publish({ calendarRead: 'reading' });
    await inTurn(readUnlessOvertaken).finally(whenOverdue(() => inBackground(report('slow'))));
    await planner.whenEnforced();
    openReads -= 1;
    if (openReads === 0) await screenTime.stayAwake(false).catch(logError);
  }

  return {
    read,
    /** A fetch can bring a change, and so a read, which must not start another fetch. */
    fetchWithNextRead: () => void (fetchIsDue = true),
    async requestAccess() {
      await calendars.requestCalendarPermissionsAsync().catch(rethrowAs('calendarAccessFailed'));
      await read();
    },
  };
}
