import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { localDate, startOfDate } from '../../engine';
import { useActions } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { BY_DAYS, BY_TIME, useStartAndEnd } from '../../hooks/useStartAndEnd';
import { minuteOfDay } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { DateField } from './DateField';
import { ActionButton } from '../ui/Buttons';
import { TextField } from '../ui/Fields';
import { FormSheet } from '../ui/Sheet';

const text = strings.schedule;

/** A new shift starts as the commonest one, tonight's. */
export const newShift = (now) => ({
  start: new Date(now).setHours(18, 0, 0, 0),
  end: addDays(now, 1).setHours(8, 0, 0, 0),
  note: '',
});

/** A new day off is today while there is work left to miss, as on a sick day, and else tomorrow. */
export function newDayOff(now, workDays) {
  const { enabled, endMin } = workDays.find(({ weekday }) => weekday === getISODay(now));
  const date = localDate(enabled && minuteOfDay(now) < endMin ? now : addDays(now, 1).getTime());
  return { startDate: date, endDate: date, label: '' };
}

/** `item` is `{ entry, remove, onSaved }`. Only a saved entry has `remove`, and `onSaved` is given its start. */
function EntrySheet({ words, form, item: { remove }, visible, close, children }) {
  return (
    <FormSheet title={remove ? words.edit : words.add} form={form} visible={visible} onClose={close}>
      {children}
      {remove && (
        <ActionButton
          tone="outlinedDanger"
          label={strings.common.delete}
          onPress={async () => (await remove()).ok && close()}
        />
      )}
    </FormSheet>
  );
}

export function ShiftSheet(sheet) {
  const { entry: shift, onSaved } = sheet.item;
  const { saveShift } = useActions();
  const form = useForm(shift, saveShift, ({ start }) => {
    onSaved(start);
    sheet.close();
  });
  const { start, end } = useStartAndEnd(form, BY_TIME, Boolean(shift.id));
  return (
    <EntrySheet words={text.shifts} form={form} {...sheet}>
      <DateField label={strings.common.start} mode="datetime" {...start} />
      <DateField label={strings.common.end} mode="datetime" {...end} />
      <TextField label={text.note} {...form.field('note')} />
    </EntrySheet>
  );
}

const dateOf = (instant) => (Number.isNaN(instant) ? '' : localDate(instant));

export function DayOffSheet(sheet) {
  const { entry: dayOff, onSaved } = sheet.item;
  const { saveDayOff } = useActions();
  const form = useForm(
    { start: startOfDate(dayOff.startDate), end: startOfDate(dayOff.endDate), label: dayOff.label },
    ({ start, end, label }) =>
      saveDayOff({ id: dayOff.id, startDate: dateOf(start), endDate: dateOf(end), label }),
    ({ start }) => {
      onSaved(startOfDate(dateOf(start)));
      sheet.close();
    },
  );
  const { start, end } = useStartAndEnd(form, BY_DAYS, Boolean(dayOff.id));
  return (
    <EntrySheet words={text.daysOff} form={form} {...sheet}>
      <DateField label={text.firstDay} mode="date" {...start} />
      <DateField label={text.lastDay} mode="date" {...end} />
      <TextField label={text.label} {...form.field('label')} />
    </EntrySheet>
  );
}
