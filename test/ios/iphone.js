import { createScreenTimeStandIn } from '../../modules/screen-time/standIn';
import { createCalendarStandIn } from '../../simulator/phone/calendarStandIn';
import { setZone } from '../../simulator/phone/zone';

/** What lies behind the native modules. It outlives a launch of the app, and tests read and change it. */
export const iphone = { databases: new Map() };

export function eraseIphone() {
  setZone('Europe/Zurich');
  iphone.databases.clear();
  Object.assign(iphone, {
    storedValues: new Map(),
    uses24Hours: true,
    region: 'CH',
    splashVisible: true,
    restarts: 0,
    grantsAccess: true,
    // What the user does in the system's picker; null is Cancel.
    picks: [
      { id: 'chat', kind: 'app' },
      { id: 'mail', kind: 'app' },
      { id: 'wiki', kind: 'website' },
    ],
    screenTime: createScreenTimeStandIn({
      prompts: { authorize: () => iphone.grantsAccess, pick: () => iphone.picks },
    }),
    calendar: createCalendarStandIn({ status: 'undetermined', calendars: [] }, () => true),
  });
}

// The app reads the zone as it is imported.
eraseIphone();
