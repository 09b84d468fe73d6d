import { useBlocker } from '../../hooks/useBlocker';
import { strings } from '../../i18n/strings';
import { hasCalendar } from '../../store/selectors';
import { EmptyCard, ListHint } from '../ui/Cards';

const whyEventsAreMissing = (state) =>
  hasCalendar(state) && strings.calendars.noEventsYet[state.calendarRead];

/** For an empty list of events. It says `message` only once the chosen calendars have been read. */
export const NoEventsCard = ({ message, add }) => (
  <EmptyCard message={useBlocker(whyEventsAreMissing) || message} add={add} />
);

/** For a list that has rows. It stays silent through an ordinary read, which would move them for a moment. */
export function MissingEventsHint() {
  const why = useBlocker((state) => state.calendarRead !== 'reading' && whyEventsAreMissing(state));
  return why && <ListHint>{why}</ListHint>;
}
