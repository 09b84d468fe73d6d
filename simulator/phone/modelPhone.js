import { mkdtempSync, rmSync } from 'node:fs';
import { wrapBinding } from '../../modules/screen-time/wrapBinding';
import { createAppHost } from './appHost';
import { setZone } from './zone';

/** A new phone on a running Swift process, with the app installed. Call `discard` when done with it. */
export async function bootPhone(swift, { zone, now, switches = {} }) {
  // In memory, because atomic writes to a disk would take most of a simulated year.
  const appGroup = mkdtempSync('/dev/shm/work-blocker-');
  setZone(zone);
  await swift.send('boot', { now, zone, switches, appGroup });

  const screenTime = wrapBinding({
    getAuthorizationStatus: () => swift.send('getAuthorizationStatus'),
    requestAuthorization: () => swift.send('requestAuthorization', { refusal: phone.refusal }),
    presentPicker: (token) => swift.send('presentPicker', { token, choice: phone.choice }),
    registerIntervals: (timetable, fromNothing) =>
      swift.send('registerIntervals', { timetable, fromNothing }),
    applyShield: (token, blocked) => swift.send('applyShield', { token, blocked }),
    clear: () => swift.send('clear'),
    // The model phone suspends no app.
    stayAwake: async () => {},
    getWakeRecord: () => swift.send('getWakeRecord'),
  });
  const app = createAppHost({ screenTime, now: () => phone.now, onLaunch: () => swift.send('launchApp') });

  const phone = {
    now,
    app,
    appGroup,
    /** The module's calls, for tests that go round the app. */
    screenTime,
    send: swift.send,
    /** The error with which iOS answers a request for access, if any. */
    refusal: null,
    /** What the user ticks in the picker, or null to cancel. */
    choice: null,

    /** `{ shielded, activities, faults, centerCalls, callbacks }`. */
    observe: () => swift.send('observe', { token: app.savedToken() }),

    /** Uses the phone at each of the times, and gives `{ shielded, callbacks }` after each. */
    pickUp(...times) {
      phone.now = times.at(-1);
      return swift.send('pickUp', { times, token: app.savedToken() });
    },

    travel(to) {
      setZone(to);
      return swift.send('travel', { zone: to });
    },

    setClock(to) {
      phone.now = to;
      return swift.send('setClock', { to });
    },

    pick(counts) {
      phone.choice = counts && { apps: 0, categories: 0, websites: 0, ...counts };
      return app.act('pickApps');
    },

    async onboard() {
      await app.open();
      await app.act('grantScreenTime');
      await phone.pick({ apps: 1 });
      return app.act('finishOnboarding');
    },

    discard() {
      rmSync(appGroup, { recursive: true });
      app.databases.forEach((database) => database.close());
    },
  };
  return phone;
}
