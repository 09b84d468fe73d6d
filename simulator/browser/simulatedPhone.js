import AsyncStorage from '@react-native-async-storage/async-storage';
import memoizeOne from 'memoize-one';
import { createStore } from 'zustand/vanilla';
import { createScreenTimeStandIn } from '../../modules/screen-time/standIn';
import { systemTimers } from '../../src/systemTimers';
import { createCalendarStandIn } from '../phone/calendarStandIn';
import { browserSqlite } from './browserSqlite';
import { sampleCalendars } from './sampleData';

// The phone's own state, apart from the app's, so that it too survives a reload.
const STORAGE_KEY = 'simulated-phone';
const saved = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
// They can be large and never change, so they are written once.
const CALENDARS_KEY = 'simulated-calendars';
const PERSONAL = { id: 'personal', title: 'Personal', account: 'On My iPhone', events: [] };
// Safari lacks it.
globalThis.requestIdleCallback ??= (callback) => setTimeout(callback, 50);
const ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** What the panel shows. `dialog` is the system dialog on screen, if any. */
export const phoneState = createStore(() => ({
  clockShift: saved.clockShift ?? 0,
  accountRemoved: saved.accountRemoved ?? false,
  listsNothing: saved.listsNothing ?? false,
  syncs: saved.syncs ?? 0,
  dialog: null,
}));

const now = () => Date.now() + phoneState.getState().clockShift;
const redraw = () => phoneState.setState({});

function showDialog(kind, details) {
  return new Promise((resolve) => {
    function answer(value) {
      phoneState.setState({ dialog: null });
      resolve(value);
    }
    phoneState.setState({ dialog: { kind, answer, ...details } });
  });
}

const screenTime = createScreenTimeStandIn({
  system: saved.screenTime,
  onChange: redraw,
  prompts: {
    authorize: () => showDialog('screenTime'),
    pick: (tickedIds) => showDialog('picker', { tickedIds }),
  },
});

localStorage[CALENDARS_KEY] ??= JSON.stringify(sampleCalendars(now()));
// Parsed when the app first asks, as EventKit costs nothing before then.
const allCalendars = memoizeOne(() => JSON.parse(localStorage[CALENDARS_KEY]));
const calendar = createCalendarStandIn(
  {
    status: saved.calendarStatus ?? 'undetermined',
    get listsNothing() {
      return phoneState.getState().listsNothing;
    },
    get calendars() {
      const { accountRemoved, syncs } = phoneState.getState();
      const idSuffix = '+'.repeat(syncs);
      return accountRemoved
        ? [PERSONAL]
        : allCalendars().map((old) => ({ ...old, id: old.id + idSuffix, idSuffix }));
    },
  },
  // Redraw once the stand-in has taken the answer.
  () => showDialog('calendar').finally(() => setTimeout(redraw)),
);

phoneState.subscribe(({ dialog, ...lasting }) => {
  const state = { ...lasting, screenTime: screenTime.system, calendarStatus: calendar.system.status };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
});

const thenAnnounce =
  (change, announce = screenTime.announceSystemChange) =>
  (...args) => {
    change(...args);
    redraw();
    announce();
  };

/** What the panel can read and do. */
export const controls = {
  now,
  isShielded: () => screenTime.system.shieldedIds.length > 0,
  hasScreenTime: () => screenTime.system.status === 'approved',
  hasCalendars: () => calendar.system.status === 'granted',
  setClock: thenAnnounce((to) => phoneState.setState({ clockShift: to - Date.now() })),
  setScreenTimeAccess: thenAnnounce((on) => (on ? screenTime.approve() : screenTime.revoke())),
  hasAccount: () => !phoneState.getState().accountRemoved,
  // As after a full sync, the calendars and events come back with new ids.
  setAccount: thenAnnounce(
    (on) => phoneState.setState(({ syncs }) => ({ accountRemoved: !on, syncs: syncs + Number(on) })),
    calendar.announceChange,
  ),
  hasListing: () => !phoneState.getState().listsNothing,
  setListing: thenAnnounce((on) => phoneState.setState({ listsNothing: !on }), calendar.announceChange),
  setCalendarAccess: thenAnnounce((on) => (calendar.system.status = on ? 'granted' : 'denied')),
};

export const simulatedPhone = {
  screenTime: screenTime.screenTime,
  sqlite: browserSqlite,
  calendars: {
    ...calendar.calendars,
    // A native call answers in a later task, which lets the screen draw first.
    getEventsAsync: (...args) => systemTimers.sleep(0).then(() => calendar.calendars.getEventsAsync(...args)),
  },
  calendarExtras: calendar.calendarExtras,
  keyValueStore: {
    ...AsyncStorage,
    // In a browser it shares localStorage with this phone, whose state a reset of the app must spare.
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => ![STORAGE_KEY, CALENDARS_KEY].includes(key)));
    },
  },
  clock: { ...systemTimers, now, zone: () => ZONE },
  openSettings: () => showDialog('settings'),
  openURL: () => showDialog('safari'),
  restartIfZoneChanged: () => false,
};
