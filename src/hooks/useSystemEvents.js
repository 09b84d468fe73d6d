import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useActions, usePhone } from './useBlocker';

/** Rebuilds on launch, on foreground, and when calendars, the zone or the clock change. */
export function useSystemEvents() {
  const actions = useActions();
  const phone = usePhone();

  useEffect(() => {
    const unlessRestarting = (action) => () => phone.restartIfZoneChanged() || action();
    const beginVisit = unlessRestarting(actions.beginVisit);
    const subscriptions = [
      phone.screenTime.onSystemChange(unlessRestarting(actions.refresh)),
      phone.calendarExtras.onCalendarChange(unlessRestarting(actions.readCalendars)),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') beginVisit();
        if (state === 'background') actions.endVisit();
      }),
    ];
    beginVisit();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [actions, phone]);
}
