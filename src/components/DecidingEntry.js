import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { entriesBehind } from '../engine';
import { useSetting } from '../hooks/useBlocker';
import { describeTitle } from '../i18n/describeEntry';
import { strings } from '../i18n/strings';
import { HideButton } from './HideButton';
import { Hint, Words } from './ui/Words';

const text = strings.plan;

/** Names the calendar event behind a stretch, if any, and offers to hide it. Of several, the next then shows. */
export function DecidingEntry({ stretch, entries, isNamedAbove }) {
  const [entry, ...others] = entriesBehind(stretch, entries, useSetting('meetingLeadMin'));
  if (!entry) return null;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {!(isNamedAbove && others.length === 0) && <Words numberOfLines={2}>{describeTitle(entry)}</Words>}
        <Hint kind="caption">
          {others.length > 0 ? text.fromCalendarWith(others.length) : text.fromCalendar}
        </Hint>
      </View>
      <HideButton entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
