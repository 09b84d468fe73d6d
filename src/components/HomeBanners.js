import { useNavigation } from '@react-navigation/native';
import { useActions, useBlocker, useSetting } from '../hooks/useBlocker';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { strings } from '../i18n/strings';
import { calendarsPaused, followsPlan } from '../store/selectors';
import { Notice } from './ui/Notice';

const text = strings.banners;

export function CalendarDeletedNotice() {
  const deleted = useBlocker((state) => state.calendarDeleted);
  const { dismiss } = useActions();
  const action = { label: strings.common.dismiss, onPress: () => dismiss('calendarDeleted') };
  return deleted && <Notice tone="warning" message={text.calendarDeleted} action={action} />;
}

export function HomeBanners({ status }) {
  const navigation = useNavigation();
  const grant = useGrantScreenTime();
  const { refresh } = useActions();
  const enforcement = useBlocker((state) => state.enforcement);
  const stale = useBlocker((state) => state.stale);
  const paused = useBlocker(calendarsPaused);
  const needsCheck = useSetting('selectionNeedsCheck');
  const retry = { label: strings.common.tryAgain, onPress: refresh };
  const check = { label: text.check, onPress: () => navigation.navigate('PickApps') };

  if (status === 'notActive') {
    return <Notice tone="error" message={text.revoked} action={{ label: text.regrant, onPress: grant }} />;
  }
  return (
    <>
      {enforcement === 'failed' && <Notice tone="error" message={text.failed} action={retry} />}
      {enforcement === 'unscheduled' && <Notice tone="warning" message={text.unscheduled} action={retry} />}
      {needsCheck && followsPlan(status) && (
        <Notice tone="warning" message={text.checkSelection} action={check} />
      )}
      {paused && <Notice tone="warning" message={text.calendarsPaused} />}
      <CalendarDeletedNotice />
      {stale && <Notice tone="info" message={text.stale} />}
    </>
  );
}
