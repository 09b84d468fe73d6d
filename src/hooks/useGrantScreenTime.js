import { StackActions, useNavigation } from '@react-navigation/native';
import { showToast } from '../components/ui/Toasts';
import { strings } from '../i18n/strings';
import { useBlockerStore } from './useBlocker';

/** Asks for access, then leads to the explainer if it was refused, or to the picker if nothing is chosen. */
export function useGrantScreenTime() {
  const navigation = useNavigation();
  const store = useBlockerStore();

  return async () => {
    const { ok, message } = await store.actions.grantScreenTime();
    if (!ok) return navigation.navigate('AccessDenied', { message });

    const { routes, index } = navigation.getState();
    if (routes[index].name === 'AccessDenied') navigation.dispatch(StackActions.pop());
    const { onboarded, selectionToken } = store.getState().records.settings;
    if (onboarded && selectionToken !== null) showToast(strings.settings.stillGranted);
    else navigation.navigate('PickApps');
  };
}
