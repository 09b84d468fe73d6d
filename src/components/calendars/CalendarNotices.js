import { useActions, useBlocker, usePhone, useSetting } from '../../hooks/useBlocker';
import { shortTitle } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { calendarsPaused, goneRoles, hasCalendar } from '../../store/selectors';
import { Notice } from '../ui/Notice';
import { useUndoable } from '../ui/Undo';

const text = strings.calendars;

/** The button that leads to calendar access. iOS asks only once, so after a refusal only its settings can help. */
export function useCalendarAccessButton() {
  const { grantCalendar } = useActions();
  const { openSettings } = usePhone();
  return useSetting('calendarAccess') === 'denied'
    ? { label: strings.common.openSettings, onPress: () => openSettings() }
    : { label: text.grant, onPress: () => grantCalendar() };
}

/** Whatever keeps a chosen calendar from counting. */
export function CalendarNotices() {
  const { dismissGoneCalendar, readCalendars, stopUsingCalendars } = useActions();
  const runUndoable = useUndoable();
  const accessButton = useCalendarAccessButton();
  const paused = useBlocker(calendarsPaused);
  const trouble = useBlocker((state) => hasCalendar(state) && text.troubles[state.calendarRead]);
  const settings = useBlocker((state) => state.records.settings);

  if (paused) {
    const stop = { label: text.stopUsing, onPress: () => runUndoable(stopUsingCalendars, text.stopped) };
    return <Notice tone="warning" message={text.paused} action={accessButton} otherAction={stop} />;
  }
  const retry = { label: strings.common.tryAgain, onPress: readCalendars };
  return (
    <>
      {trouble && <Notice tone="warning" message={`${trouble} ${text.eventsStay}`} action={retry} />}
      {goneRoles(settings).map((role) => (
        <Notice
          key={role}
          tone="warning"
          message={text.gone(text.roles[role], shortTitle(settings.calendarNames[role].title))}
          action={{ label: strings.common.dismiss, onPress: () => dismissGoneCalendar(role) }}
        />
      ))}
    </>
  );
}
