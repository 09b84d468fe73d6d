import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { strings } from '../i18n/strings';
import { hasUsableSelection } from '../store/selectors';
import { useBlockerStore, useNotify } from './useBlocker';

/** Gives the step that follows once access is on: the picker, unless all is set up. */
export function useStepAfterAccess() {
  const navigation = useNavigation();
  const store = useBlockerStore();
  const notify = useNotify();
  return useCallback(() => {
    const state = store.getState();
    if (state.records.settings.onboarded && hasUsableSelection(state)) notify(strings.settings.stillGranted);
    else navigation.navigate('PickApps');
  }, [navigation, notify, store]);
}

/** Asks for access, then leads on, or to the explainer if it was refused. */
export function useGrantScreenTime() {
  const navigation = useNavigation();
  const store = useBlockerStore();
  const nextStep = useStepAfterAccess();

  return async () => {
    const { ok, message } = await store.actions.grantScreenTime();
    if (ok) nextStep();
    else navigation.navigate('AccessDenied', { message });
  };
}
