import { useActions, useBlocker } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { useSheet } from '../../hooks/useSheet';
import { strings } from '../../i18n/strings';
import { SectionCard } from '../ui/Cards';
import { ActionChip, ChipRow } from '../ui/Chips';
import { TextField } from '../ui/Fields';
import { FormSheet } from '../ui/Sheet';
import { useRemoveWithUndo } from '../ui/Undo';

const text = strings.calendars;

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
  const removeWithUndo = useRemoveWithUndo();
  const { key, ...sheet } = useSheet();
  return (
    <SectionCard title={text.keywords[kind]}>
      <ChipRow>
        {keywords.map(({ id, text: word }) => (
          <ActionChip
            key={id}
            label={word}
            icon="close"
            aria-label={text.removeKeyword(word)}
            onPress={() => removeWithUndo(() => removeKeyword(id), `“${word}”`)}
          />
        ))}
        <ActionChip
          outlined
          label={text.add}
          icon="plus"
          aria-label={text.addKeyword[kind]}
          onPress={() => sheet.open(kind)}
        />
      </ChipRow>
      {sheet.item && <KeywordSheet key={key} {...sheet} />}
    </SectionCard>
  );
}
