import { SectionList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { IconAction } from './Buttons';
import { RevealingScrollView } from './Reveal';
import { Words } from './Words';

/** A screen's header and ground. The tab bar clears the home bar itself, so only other screens pass `pushed`. */
function Frame({ title, onBack, pushed, footer, children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={pushed ? ['top', 'bottom'] : ['top']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {title && (
        <View style={styles.header}>
          <View style={styles.slot}>
            {onBack && (
              <IconAction icon="arrow-left" color="onSurface" label={strings.common.back} onPress={onBack} />
            )}
          </View>
          <Words kind="screenTitle" role="heading" centered style={styles.fill}>
            {title}
          </Words>
          <View style={styles.slot} />
        </View>
      )}
      {children}
      {footer && <View style={styles.column}>{footer}</View>}
    </SafeAreaView>
  );
}

/** One scrolling column of cards. */
export const Page = ({ children, ...frame }) => (
  <Frame {...frame}>
    <RevealingScrollView contentContainerStyle={styles.column}>{children}</RevealingScrollView>
  </Frame>
);

/**
 * Cards, then long lists of which only the part near the screen is drawn.
 * A section is `{ key, data, renderItem, header, empty, footer }`, and shows `empty` in place of no rows.
 */
export const ListPage = ({ top, sections, ...frame }) => (
  <Frame {...frame}>
    <SectionList
      sections={sections}
      ListHeaderComponent={<View style={styles.cards}>{top}</View>}
      renderSectionHeader={({ section }) => section.header}
      renderSectionFooter={({ section }) =>
        (section.data.length === 0 ? section.empty : section.footer) || null
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  </Frame>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    minHeight: TOUCH_TARGET + space.sm,
  },
  slot: { width: TOUCH_TARGET },
  column: { padding: space.md, gap: space.md },
  cards: { gap: space.md },
  // The last row can be scrolled clear of an offer of Undo.
  list: { padding: space.md, paddingBottom: TOUCH_TARGET + space.xl },
});
