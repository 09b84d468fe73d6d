import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LARGEST_SCALE_SIDE_BY_SIDE, space, textStyles, TOUCH_TARGET } from '../../constants/theme';
import { useBlocker } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { describeTitle, describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { HideButton } from '../calendars/HideButton';
import { Hint, Words } from '../ui/Words';

const text = strings.plan;
const CAPTION_LINES = 2;
const HEIGHT = textStyles.body.lineHeight + CAPTION_LINES * textStyles.caption.lineHeight;

/** For text that holds an event's title. That arrives after the status, and a second line would move the buttons. */
export const LATE_TITLE = { numberOfLines: 1, testID: 'one-line-title' };

const Lines = ({ title, caption }) => (
  <View style={styles.words}>
    <Words {...LATE_TITLE}>{title}</Words>
    <Hint kind="caption" numberOfLines={CAPTION_LINES}>
      {caption}
    </Hint>
  </View>
);

function UnreadEntry() {
  const hasFailed = useBlocker((state) => state.calendarRead === 'failed');
  return <Lines title={text.unread} caption={hasFailed ? text.titleUnreadable : text.titleToCome} />;
}

/**
 * Names the first of the entries behind a stretch, and offers to hide it. The next then shows.
 * It has the same height before its calendar is read, so that nothing moves under a finger.
 */
export function DecidingEntry({ entries: [entry, ...others] }) {
  const describe = useDescriber();
  const height = Math.max(HEIGHT * useWindowDimensions().fontScale, TOUCH_TARGET);
  return (
    <View style={[styles.line, { height }]}>
      {entry ? (
        <>
          <Lines
            title={describeTitle(entry)}
            caption={text.fromCalendar(describeWhen(entry, describe), others.length)}
          />
          <HideButton
            entry={entry}
            saysWorking={Boolean(entry.leave)}
            maxFontSizeMultiplier={LARGEST_SCALE_SIDE_BY_SIDE}
          />
        </>
      ) : (
        <UnreadEntry />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
