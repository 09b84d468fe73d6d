import { useActions, useBlocker, useSetting } from '../hooks/useBlocker';
import { useSheet } from '../hooks/useSheet';
import { shortTitle } from '../i18n/describe';
import { strings } from '../i18n/strings';
import { InfoRow } from './ui/Rows';
import { Sheet } from './ui/Sheet';
import { Hint } from './ui/Words';

const text = strings.calendars;
const NO_CALENDAR = { id: null, title: strings.common.none };

/** `role` is the name of the setting: 'holidayCalendarId' or 'workCalendarId'. */
export function CalendarPicker({ role, icon }) {
  const { changeCalendarSettings } = useActions();
  const list = useBlocker((state) => state.calendarList);
  const chosenId = useSetting(role);
  const sheet = useSheet();
  const options = [NO_CALENDAR, ...list];
  const chosen = options.find(({ id }) => id === chosenId);
  // Titles such as "Calendar" repeat from account to account.
  const detail = chosen && [shortTitle(chosen.title), chosen.account].filter(Boolean).join(' · ');

  async function choose(id) {
    if ((await changeCalendarSettings({ [role]: id })).ok) sheet.close();
  }

  return (
    <>
      <InfoRow
        icon={icon}
        title={text.roles[role]}
        detail={detail}
        trailing="chevron-down"
        onPress={() => sheet.open(role)}
      />
      {sheet.item && (
        <Sheet title={text.roles[role]} visible={sheet.visible} onClose={sheet.close}>
          <Hint>{text.hints[role]}</Hint>
          {options.map(({ id, title, account }) => (
            <InfoRow
              key={id ?? 'none'}
              role="radio"
              aria-checked={id === chosenId}
              icon={id === chosenId ? 'radiobox-marked' : 'radiobox-blank'}
              color={id === chosenId ? 'primary' : 'onSurface'}
              title={shortTitle(title)}
              detail={account}
              trailing={null}
              onPress={() => choose(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
