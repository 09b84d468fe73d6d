import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { calendarsInUse } from '../../constants/calendarRoles';
import { followListing } from '../calendar/choices';
import { readEvents, readListing } from '../calendar/readCalendars';
import { whenOverdue } from '../deadline';
import { Problem, rethrowAs } from '../problem';
import { changeSettings } from './edits';

// iOS does not say when a fetch has ended. What it brings arrives as a change, and so as another read.
const TIME_FOR_A_FETCH = 15_000;

/** Events that are as they were need not be classified again. */
const keepEvents = (id, list) => (records) =>
  isEqual(list, records.events[id]) ? {} : { events: { ...records.events, [id]: list } };

/**
 * Reads the phone's calendars outside the planner's turns, so that no edit waits, and hands each result to it.
 * It publishes `calendarRead`: 'reading', 'slow', 'failed' or 'done'.
 */
export function createCalendarSync(device, planner, publish) {
  const { calendars, calendarExtras, screenTime, clock, logError } = device;
  const inTurn = pLimit(1);
  let openJobs = 0;
  let fetchIsDue = false;

  /** People glance at the app and leave, so it stays awake until the last job has ended. */
  async function stayAwakeFor(job) {
    openJobs += 1;
    screenTime.stayAwake(true).catch(logError);
    await job().catch(logError);
    openJobs -= 1;
    if (openJobs === 0) await screenTime.stayAwake(false).catch(logError);
  }

  const fetchAccounts = () => calendarExtras.fetchAccounts().then(() => clock.sleep(TIME_FOR_A_FETCH));

  /** Rejects at the end if any calendar could not be read. */
  async function readAll() {
    const { status } = await calendars.getCalendarPermissionsAsync();
    await planner.takeInRead(changeSettings({ calendarAccess: status }));
    if (status !== 'granted') return;
    if (fetchIsDue) stayAwakeFor(fetchAccounts);
    fetchIsDue = false;

    const listing = await readListing(device);
    publish({ calendarListing: listing });
    await planner.takeInRead((records) => ({ settings: followListing(records.settings, listing) }));

    const { settings, keywords } = planner.snapshot().records;
    const failures = [];
    // One at a time, since the library's calls share a queue.
    for (const { role, id } of calendarsInUse(settings)) {
      await readEvents(device, { ...listing.find((listed) => listed.id === id), role }, keywords)
        .then((list) => planner.takeInRead(keepEvents(id, list)))
        .catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  async function readUnlessOvertaken() {
    // Home draws first.
    await clock.whenIdle();
    if (inTurn.pendingCount > 0) return;
    const isWhole = await readAll().then(() => true, logError);
    if (inTurn.pendingCount === 0) publish({ calendarRead: isWhole ? 'done' : 'failed' });
  }

  const read = () =>
    stayAwakeFor(async () => {
      publish({ calendarRead: 'reading' });
      await inTurn(readUnlessOvertaken).finally(whenOverdue(() => publish({ calendarRead: 'slow' })));
      await planner.whenEnforced();
    });

  return {
    read,
    /** A fetch can bring a change, and so a read, which must not start another fetch. */
    fetchWithNextRead: () => void (fetchIsDue = true),
    async requestAccess() {
      await calendars.requestCalendarPermissionsAsync().catch(rethrowAs('calendarAccessFailed'));
      await read();
      // iOS has been reported to keep this status after Allow, until the app is restarted.
      const { status } = await calendars.getCalendarPermissionsAsync();
      if (status === 'undetermined') throw new Problem('calendarAccessUnconfirmed');
    },
  };
}
