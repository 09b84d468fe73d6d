import { useNavigation } from '@react-navigation/native';
import { useActions, useBlocker, useSetting } from '../../hooks/useBlocker';
import { useGrantScreenTime } from '../../hooks/useGrantScreenTime';
import { strings } from '../../i18n/strings';
import { CalendarNotices } from '../calendars/CalendarNotices';
import { Notice } from '../ui/Notice';

const text = strings.banners;

/** Why Home cannot say Blocked or Available, or why the next change may be late. One at most. */
function ScreenTimeBanner() {
  const navigation = useNavigation();
  const grant = useGrantScreenTime();
  const { refresh } = useActions();
  const { state, problem } = useBlocker(({ enforcement }) => enforcement);
  const authorized = useSetting('screenTimeAuthorized');
  const doubted = useSetting('selectionTrouble') === 'doubted';
  const retry = { label: strings.common.tryAgain, onPress: () => refresh() };

  if (!authorized) {
    return <Notice tone="error" message={text.revoked} action={{ label: text.regrant, onPress: grant }} />;
  }
  if (doubted) {
    const pick = { label: text.pickAgain, onPress: () => navigation.navigate('PickApps') };
    return <Notice tone="error" message={text.doubted} action={pick} />;
  }
  if (state === 'failed') {
    return <Notice tone="error" message={text.failed[problem] ?? text.failed.other} action={retry} />;
  }
  return problem && <Notice tone="warning" message={text.unscheduled} action={retry} />;
}

const whatIsUnsaved = ({ unsaved, records }) =>
  unsaved === 'override' && records.override?.kind === 'allow' ? 'allow' : unsaved;

/** They go under the round button, so that none moves it or pushes it off the screen. */
export function HomeBanners() {
  const unsaved = useBlocker(whatIsUnsaved);
  const stale = useBlocker((state) => state.stale);
  return (
    <>
      <ScreenTimeBanner />
      {unsaved && <Notice tone="warning" message={text.unsaved[unsaved]} />}
      <CalendarNotices />
      {stale && <Notice tone="info" message={text.stale} />}
    </>
  );
}
