import { localDate, startOfDate } from '../engine';
import { useActions } from '../hooks/useBlocker';
import { useForm } from '../hooks/useForm';
import { strings } from '../i18n/strings';
import { ActionButton } from './ui/Buttons';
import { DateField } from './DateField';
import { TextField } from './ui/Fields';
import { FormSheet } from './ui/Sheet';

const text = strings.schedule;

const DeleteButton = ({ remove, onDeleted }) => (
  <ActionButton
    tone="outlinedDanger"
    label={strings.common.delete}
    onPress={async () => (await remove()).ok && onDeleted()}
  />
);

export function ShiftSheet({ item: shift, visible, close }) {
  const { saveShift, removeShift } = useActions();
  const form = useForm(shift, saveShift, close);
  const { start, end } = form.values;
  // As in a calendar, moving the start keeps the length.
  const moveStart = (to) => form.change({ start: to, end: end > start && to ? to + (end - start) : end });

  return (
    <FormSheet
      title={shift.id ? text.shifts.edit : text.shifts.add}
      form={form}
      visible={visible}
      onClose={close}
    >
      <DateField label={strings.common.start} mode="datetime" {...form.field('start')} onChange={moveStart} />
      <DateField label={strings.common.end} mode="datetime" {...form.field('end')} />
      <TextField label={text.note} {...form.field('note')} />
      {shift.id && <DeleteButton remove={() => removeShift(shift.id)} onDeleted={close} />}
    </FormSheet>
  );
}

const dateOf = (instant) => (Number.isNaN(instant) ? '' : localDate(instant));

export function DayOffSheet({ item: dayOff, visible, close }) {
  const { saveDayOff, removeDayOff } = useActions();
  const form = useForm(
    { start: startOfDate(dayOff.startDate), end: startOfDate(dayOff.endDate), label: dayOff.label },
    ({ start, end, label }) =>
      saveDayOff({ id: dayOff.id, startDate: dateOf(start), endDate: dateOf(end), label }),
    close,
  );
  const { start, end } = form.values;
  // A single day stays a single day until the last day is set apart.
  const moveStart = (to) => form.change({ start: to, end: dateOf(start) === dateOf(end) ? to : end });

  return (
    <FormSheet
      title={dayOff.id ? text.daysOff.edit : text.daysOff.add}
      form={form}
      visible={visible}
      onClose={close}
    >
      <DateField label={text.firstDay} mode="date" {...form.field('start')} onChange={moveStart} />
      <DateField label={text.lastDay} mode="date" {...form.field('end')} />
      <TextField label={text.label} {...form.field('label')} />
      {dayOff.id && <DeleteButton remove={() => removeDayOff(dayOff.id)} onDeleted={close} />}
    </FormSheet>
  );
}
