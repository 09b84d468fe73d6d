import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { createDescriber } from '../i18n/describe';
import { localDate, startOfDate } from '../engine';
import { useBlocker } from './useBlocker';

/** Words for times, as seen from today, so that lists do not redraw at every rebuild. */
export function useDescriber() {
  const today = useBlocker((state) => localDate(state.moment.at));
  const uses24Hours = useCalendars()[0].uses24hourClock ?? true;
  const region = useLocales()[0].regionCode;
  return useMemo(
    () => createDescriber({ now: startOfDate(today), uses24Hours, region }),
    [today, uses24Hours, region],
  );
}
