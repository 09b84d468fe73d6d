import { useSetting } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { describeKind, describeTitle, describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { HideButton } from './HideButton';
import { EntryCard } from '../ui/EntryCard';

const KIND_TONES = {
  oncall: 'green',
  meeting: 'blue',
  vacation: 'orange',
  holiday: 'orange',
  ignored: 'grey',
};

/** An event with its class, and the cause where that is not plain. */
export function PreviewRow({ entry }) {
  const { kind, why, hidden } = entry;
  const [title, when] = [describeTitle(entry), describeWhen(entry, useDescriber())];
  const opensNothing = !useSetting('meetingsOpen') && kind === 'meeting';
  const cause = strings.calendars.whys[opensNothing ? 'meetingsOff' : why];
  const badges = [
    { label: describeKind(entry), tone: KIND_TONES[kind] },
    cause && { label: cause, tone: 'grey' },
    hidden && { label: strings.schedule.hidden, tone: 'grey' },
  ];
  return (
    <EntryCard title={title} when={when} badges={badges} muted={hidden || kind === 'ignored'}>
      <HideButton entry={entry} />
    </EntryCard>
  );
}
