import { ActionButton } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { Notice } from '../components/ui/Notice';
import { Page } from '../components/ui/Page';
import { Hint, Words } from '../components/ui/Words';
import { useActions, useBlocker, useSetting } from '../hooks/useBlocker';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { describeSelection } from '../i18n/describe';
import { strings } from '../i18n/strings';
import { hasUsableSelection, usableCounts } from '../store/selectors';

const text = strings.pickApps;

export function PickApps({ navigation }) {
  const { pickApps } = useActions();
  const grant = useGrantScreenTime();
  const counts = useBlocker(usableCounts);
  const trouble = useSetting('selectionTrouble');
  const authorized = useSetting('screenTimeAuthorized');
  const onboarded = useSetting('onboarded');
  const hasSelection = useBlocker(hasUsableSelection);
  const footer = onboarded ? (
    <ActionButton label={strings.common.done} onPress={navigation.goBack} />
  ) : (
    <ActionButton label={strings.common.continue} onPress={() => navigation.navigate('WorkHours')} />
  );

  return (
    <Page pushed title={text.title} onBack={navigation.goBack} footer={(onboarded || hasSelection) && footer}>
      {trouble && <Notice tone="warning" message={text.troubles[trouble]} />}
      <SectionCard prominent title={text.heading}>
        <Words kind="screenTitle" color="primary">
          {describeSelection(counts)}
        </Words>
        <Hint>{text.explanation}</Hint>
        {authorized ? (
          <ActionButton
            tone={hasSelection ? 'outlined' : 'filled'}
            label={hasSelection ? text.change : text.choose}
            onPress={pickApps}
          />
        ) : (
          <ActionButton label={strings.banners.regrant} onPress={grant} />
        )}
      </SectionCard>
      <Notice tone="info" message={text.leaveOut} />
    </Page>
  );
}
