import { useBlocker } from '../../hooks/useBlocker';
import { strings } from '../../i18n/strings';
import { EmptyCard } from '../ui/Cards';

/** For an empty list of events. It says `message` only once the calendars have been read. */
export function NoEventsCard({ message }) {
  const calendarRead = useBlocker((state) => state.calendarRead);
  return <EmptyCard message={strings.calendars.noEventsYet[calendarRead] ?? message} />;
}
