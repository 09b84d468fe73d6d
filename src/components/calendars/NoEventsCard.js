import { useBlocker } from '../../hooks/useBlocker';
import { strings } from '../../i18n/strings';
import { EmptyCard } from '../ui/Cards';

/** For an empty list of events. It says `message` only once the calendars have been read. */
export function NoEventsCard({ message }) {
  const reading = useBlocker((state) => state.readingCalendars);
  const unreadable = useBlocker((state) => state.calendarsUnreadable);
  if (reading) return <EmptyCard message={strings.calendars.reading} />;
  return <EmptyCard message={unreadable ? strings.calendars.notRead : message} />;
}
