import { setByTurningStart, timesOfNewShift, timesOfSavedShift } from '../../engine';
import { useActions, useBlocker } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { describeLength } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { TextField } from '../ui/Fields';
import { Hint } from '../ui/Words';
import { DateField } from './DateField';
import { EntrySheet } from './EntrySheet';

const text = strings.schedule;

/** Its entry is a saved shift, or `{ openedAt }` for a new one. */
export function ShiftSheet(sheet) {
  const { entry, onSaved } = sheet.item;
  const { saveShift } = useActions();
  const schedule = useBlocker((state) => state.schedule);
  const timesOf = (set) =>
    entry.id ? timesOfSavedShift(entry, set) : timesOfNewShift(schedule, entry.openedAt, set);
  const shiftOf = (set) => ({
    id: entry.id,
    note: set.note,
    ...timesOf(set),
    ...(set.isStartEmpty && { start: NaN }),
  });
  const form = useForm(
    { note: entry.note ?? '' },
    (set) => saveShift(shiftOf(set)),
    (set) => {
      onSaved(timesOf(set).start);
      sheet.close();
    },
  );
  const { start, end } = shiftOf(form.values);
  const length = describeLength(end - start);

  // Only the browser's field can be empty.
  function turnStart(to) {
    if (Number.isNaN(to)) return form.change({ isStartEmpty: true });
    form.change({ isStartEmpty: false, ...setByTurningStart(timesOf(form.values).start, to) });
  }

  return (
    <EntrySheet words={text.shifts} form={form} {...sheet}>
      <DateField
        label={strings.common.start}
        mode="datetime"
        {...form.field('start')}
        value={start}
        onChange={turnStart}
      />
      <DateField label={strings.common.end} mode="datetime" {...form.field('end')} value={end} />
      {length !== '' && <Hint>{text.length(length)}</Hint>}
      <TextField label={text.note} {...form.field('note')} />
    </EntrySheet>
  );
}
