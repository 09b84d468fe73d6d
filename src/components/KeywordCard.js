import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { radius, space } from '../constants/theme';
import { useActions, useBlocker } from '../hooks/useBlocker';
import { useForm } from '../hooks/useForm';
import { useSheet } from '../hooks/useSheet';
import { strings } from '../i18n/strings';
import { Tappable } from './ui/Buttons';
import { TitledCard } from './ui/Cards';
import { TextField } from './ui/Fields';
import { FormSheet } from './ui/Sheet';
import { Words } from './ui/Words';

const text = strings.calendars;

function Chip({ label, icon, outlined, ...props }) {
  const { colors } = useTheme();
  const color = outlined ? 'primary' : 'onPrimaryContainer';
  const look = outlined
    ? { borderColor: colors.outline, borderWidth: 1 }
    : { backgroundColor: colors.primaryContainer };
  return (
    <Tappable style={[styles.chip, look]} {...props}>
      <Words color={color} style={styles.label}>
        {label}
      </Words>
      <Icon source={icon} size={18} color={colors[color]} />
    </Tappable>
  );
}

function KeywordSheet({ item: kind, visible, close }) {
  const { addKeyword } = useActions();
  const form = useForm({ kind, text: '' }, addKeyword, close);
  return (
    <FormSheet
      title={text.addKeyword[kind]}
      saveLabel={text.add}
      form={form}
      visible={visible}
      onClose={close}
    >
      <TextField
        label={text.keyword}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('text')}
      />
    </FormSheet>
  );
}

export function KeywordCard({ kind }) {
  const keywords = useBlocker((state) => state.records.keywords).filter((keyword) => keyword.kind === kind);
  const { removeKeyword } = useActions();
  const { key, ...sheet } = useSheet();
  return (
    <TitledCard title={text.keywords[kind]}>
      <View style={styles.chips}>
        {keywords.map(({ id, text: word }) => (
          <Chip
            key={id}
            label={word}
            icon="close"
            aria-label={text.removeKeyword(word)}
            onPress={() => removeKeyword(id)}
          />
        ))}
        <Chip
          outlined
          label={text.add}
          icon="plus"
          aria-label={text.addKeyword[kind]}
          onPress={() => sheet.open(kind)}
        />
      </View>
      {sheet.item && <KeywordSheet key={key} {...sheet} />}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.banner,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
