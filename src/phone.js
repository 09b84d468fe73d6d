import { reloadAppAsync } from 'expo';
import * as calendars from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { Fragment } from 'react';
import { screenTime } from '../modules/screen-time';
import { systemTimers } from './services/systemTimers';

const launchZone = getCalendars()[0].timeZone;

/** What differs between an iPhone and the browser, which gets `phone.web.js` instead. */
export const phone = {
  screenTime,
  calendars,
  openSettings,
  clock: { ...systemTimers, now: Date.now, zone: () => launchZone },

  /** Hermes keeps the zone that it started in, so only a new runtime can plan for another. */
  restartIfZoneChanged() {
    const changed = getCalendars()[0].timeZone !== launchZone;
    if (changed) reloadAppAsync('The time zone changed');
    return changed;
  },
};

export const PhoneFrame = Fragment;
