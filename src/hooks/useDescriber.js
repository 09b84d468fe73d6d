import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { createDescriber } from '../i18n/describe';
import { localDate, startOfDate } from '../engine';
import { useBlocker } from './useBlocker';

const DescriberContext = createContext(null);

/** One for all screens and sheets, since each use of the library's hooks asks the phone anew. */
export function DescriberProvider({ children }) {
  const today = useBlocker((state) => localDate(state.moment?.at ?? 0));
  const uses24Hours = useCalendars()[0].uses24hourClock ?? true;
  const region = useLocales()[0].regionCode;
  const describer = useMemo(
    () => createDescriber({ now: startOfDate(today), uses24Hours, region }),
    [today, uses24Hours, region],
  );
  return <DescriberContext value={describer}>{children}</DescriberContext>;
}

/** Words for times, as seen from today, so that lists do not redraw at every rebuild. */
export const useDescriber = () => use(DescriberContext);
