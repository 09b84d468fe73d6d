import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as calendars from 'expo-calendar/legacy';
import { Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as sqlite from 'expo-sqlite';
import { Fragment } from 'react';
import { calendarExtras } from '../modules/calendar-extras';
import { screenTime } from '../modules/screen-time';
import { systemTimers } from './systemTimers';

const systemZone = () => getCalendars()[0].timeZone;
const launchZone = systemZone();
let restarting = false;

/** What differs between an iPhone and the browser, which gets `phone.web.js` instead. */
export const phone = {
  screenTime,
  calendars,
  calendarExtras,
  sqlite,
  // Where database 3 kept its events, which an upgrade reads and deletes.
  cacheFolder: Paths.cache.uri,
  keyValueStore: AsyncStorage,
  openSettings,
  openURL,
  clock: { ...systemTimers, now: () => Date.now(), zone: () => launchZone },

  /** Hermes keeps the zone that it started in, so only a new runtime can plan for another. */
  restartIfZoneChanged() {
    // The zone's own event and the return to the foreground come together, and each call would start a reload.
    if (!restarting && systemZone() !== launchZone) {
      restarting = true;
      reloadAppAsync('The time zone changed');
    }
    return restarting;
  },
};

export const PhoneFrame = Fragment;
