import { EmptyCard, SectionCard } from '../components/ui/Cards';
import { Page } from '../components/ui/Page';
import { ListRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { useBlocker } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { useWakeRecord } from '../hooks/useWakeRecord';
import { strings } from '../i18n/strings';

const text = strings.wakes;

const describeError = (code) => text.error(text.errors[code] ?? text.errors.failed, code);

function WakeRow({ wake: { at, blocked, code } }) {
  const state = text.states[blocked ?? null];
  return (
    <ListRow
      testID="wake"
      icon={code ? 'alert' : blocked ? 'lock' : 'lock-open-variant'}
      title={useDescriber().dateAndTime(at)}
      detail={code ? `${state}. ${describeError(code)}` : state}
    />
  );
}

/** What the extension did while the app was closed. */
export function RecentChecks({ navigation }) {
  const record = useWakeRecord();
  const problem = useBlocker((state) => state.enforcement.problem);
  return (
    <Page pushed title={text.title} onBack={navigation.goBack}>
      <Hint>{text.explanation}</Hint>
      {(record?.ok || problem) && (
        <SectionCard>
          {record?.ok && (
            <ListRow
              icon="clock-outline"
              title={text.activities(record.activities)}
              detail={text.activitiesDetail}
            />
          )}
          {problem && <ListRow icon="alert" title={text.lastChange} detail={describeError(problem)} />}
        </SectionCard>
      )}
      {record?.wakes?.length > 0 ? (
        <SectionCard>
          {record.wakes.map((wake, index) => (
            <WakeRow key={index} wake={wake} />
          ))}
        </SectionCard>
      ) : (
        record && <EmptyCard message={record.ok ? text.none : record.message} />
      )}
    </Page>
  );
}
