import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useActions, usePhone } from './useBlocker';

/** Rebuilds on launch, on foreground, and when calendars, the zone or the clock change. */
export function useSystemEvents() {
  const actions = useActions();
  const phone = usePhone();

  useEffect(() => {
    const refresh = () => phone.restartIfZoneChanged() || actions.refresh();
    const subscriptions = [
      phone.screenTime.onSystemChange(refresh),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') refresh();
        if (state === 'background') actions.endVisit();
      }),
    ];
    refresh();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [actions, phone]);
}
