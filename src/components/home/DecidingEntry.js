import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useDescriber } from '../../hooks/useDescriber';
import { describeTitle, describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { HideButton } from '../calendars/HideButton';
import { Hint, Words } from '../ui/Words';

const text = strings.plan;

/** Names the first of the entries behind a stretch, if any, and offers to hide it. The next then shows. */
export function DecidingEntry({ entries: [entry, ...others], isNamedAbove }) {
  const describe = useDescriber();
  if (!entry) return null;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {!(isNamedAbove && others.length === 0) && <Words numberOfLines={2}>{describeTitle(entry)}</Words>}
        <Hint kind="caption">{text.fromCalendar(describeWhen(entry, describe), others.length)}</Hint>
      </View>
      <HideButton entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
