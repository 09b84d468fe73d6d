import { idSetting, ROLES } from '../../constants/calendarRoles';
import { useActions, useBlocker } from '../../hooks/useBlocker';
import { useSheet } from '../../hooks/useSheet';
import { shortTitle } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { Notice } from '../ui/Notice';
import { ListRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Hint } from '../ui/Words';

const text = strings.calendars;

// Titles such as "Calendar" repeat from account to account.
const fullName = ({ title, account }) => [shortTitle(title), account].filter(Boolean).join(' · ');

/** From the settings, so that it stays while the calendars are slow or cannot be read. */
function describeChoice(settings, role) {
  if (settings[idSetting(role)] === null) return strings.common.none;
  return settings.calendarNames[role] ? fullName(settings.calendarNames[role]) : text.unnamed;
}

const Option = ({ chosen, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={chosen}
    icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
    color={chosen ? 'primary' : 'onSurface'}
    trailing={null}
    {...props}
  />
);

/** Why calendars may be missing from the list. */
function ListingState() {
  const { readCalendars } = useActions();
  const calendarRead = useBlocker((state) => state.calendarRead);
  const isEmpty = useBlocker((state) => state.calendarListing.length === 0);
  const trouble = text.troubles[calendarRead];
  if (!trouble) return isEmpty && <Hint>{text.noEventsYet.reading}</Hint>;
  const retry = { label: strings.common.tryAgain, onPress: readCalendars };
  return <Notice tone="warning" message={`${trouble} ${text.listIncomplete}`} action={retry} />;
}

/** `onChosen` is called when the role has been given a calendar. */
export function CalendarPicker({ role, icon, onChosen }) {
  const { chooseCalendar } = useActions();
  const listing = useBlocker((state) => state.calendarListing);
  const settings = useBlocker((state) => state.records.settings);
  const sheet = useSheet();
  const chosenId = settings[idSetting(role)];

  async function choose(calendar) {
    if (!(await chooseCalendar(role, calendar)).ok) return;
    sheet.close();
    if (calendar) onChosen?.();
  }

  function optionFor(calendar) {
    const otherRole = ROLES.find((other) => other !== role && settings[idSetting(other)] === calendar.id);
    return (
      <Option
        key={calendar.id}
        chosen={calendar.id === chosenId}
        title={shortTitle(calendar.title)}
        detail={[calendar.account, otherRole && text.inUse(text.roles[otherRole])]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => choose(calendar)}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={text.roles[role]}
        detail={describeChoice(settings, role)}
        trailing="chevron-down"
        onPress={() => sheet.open(role)}
      />
      {sheet.item && (
        <Sheet title={text.roles[role]} visible={sheet.visible} onClose={sheet.close}>
          <Hint>{text.hints[role]}</Hint>
          <ListingState />
          <Option chosen={chosenId === null} title={strings.common.none} onPress={() => choose(null)} />
          {listing.map(optionFor)}
        </Sheet>
      )}
    </>
  );
}
