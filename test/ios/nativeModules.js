import { randomUUID } from 'node:crypto';
import { currentZone } from '../../simulator/phone/zone';
import { iphone } from './iphone';
import { createNativeSqlite } from './nativeSqlite';

// Each module takes and answers what its native source does, so that the JavaScript above it runs unchanged.

const screenTime = () => iphone.screenTime.screenTime;

const ScreenTime = {
  getAuthorizationStatus: () => screenTime().getAuthorizationStatus(),
  requestAuthorization: () => screenTime().requestAuthorization(),
  presentPicker: async (token) => (await screenTime().presentPicker(token)) ?? {},
  async registerIntervals(timetable, fromNothing) {
    const { transitions, outlook } = JSON.parse(timetable);
    return (await screenTime().registerIntervals(transitions, outlook, { fromNothing })).vanished;
  },
  applyShield: (token, blocked) => screenTime().applyShield(token, blocked),
  clear: () => screenTime().clear(),
  getWakeRecord: () => screenTime().getWakeRecord(),
  stayAwake: (awake) => screenTime().stayAwake(awake),
  addListener: (event, listener) => event === 'systemChanged' && screenTime().onSystemChange(listener),
};

const calendars = () => iphone.calendar.calendars;

// The Swift has one fixed date format, which needs the milliseconds.
function instantOf(text) {
  if (new Date(text).toISOString() !== text) throw new Error('Invalid date format');
  return Date.parse(text);
}

const ExpoCalendar = {
  getCalendarPermissionsAsync: () => calendars().getCalendarPermissionsAsync(),
  requestCalendarPermissionsAsync: () => calendars().requestCalendarPermissionsAsync(),
  getCalendarsAsync: (type) => calendars().getCalendarsAsync(type),
  getEventsAsync: async (from, to, ids) => calendars().getEventsAsync(ids, instantOf(from), instantOf(to)),
};

const calendarExtras = () => iphone.calendar.calendarExtras;

const CalendarExtras = {
  getReplies: (id, from, to) => calendarExtras().getReplies(id, from, to),
  fetchAccounts: () => calendarExtras().fetchAccounts(),
  addListener: (event, listener) =>
    event === 'calendarsChanged' && calendarExtras().onCalendarChange(listener),
};

const ExpoLocalization = Object.assign(new globalThis.expo.NativeModule(), {
  getCalendars: () => [{ timeZone: currentZone(), uses24hourClock: iphone.uses24Hours }],
  getLocales: () => [{ regionCode: iphone.region }],
});

export const expoModules = {
  ScreenTime,
  ExpoCalendar,
  CalendarExtras,
  ExpoLocalization,
  ExpoCrypto: { randomUUID },
  ExpoSQLite: createNativeSqlite(iphone.databases),
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    hide: () => void (iphone.splashVisible = false),
  },
};

export const RNCAsyncStorage = {
  multiGet(keys, done) {
    const pairs = keys.map((key) => [key, iphone.storedValues.get(key) ?? null]);
    done(null, pairs);
  },
  multiSet(pairs, done) {
    pairs.forEach(([key, value]) => iphone.storedValues.set(key, value));
    done(null);
  },
  clear(done) {
    iphone.storedValues.clear();
    done(null);
  },
};
