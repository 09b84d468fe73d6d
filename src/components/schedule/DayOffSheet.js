import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { DAY, localDate, startOfDate, touchesShift } from '../../engine';
import { useActions, useBlocker } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { describeLength, minuteOfDay } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { TextField } from '../ui/Fields';
import { SwitchRow } from '../ui/Rows';
import { Hint } from '../ui/Words';
import { DateField } from './DateField';
import { EntrySheet } from './EntrySheet';

const text = strings.schedule;

/** A new day off is today while there is work left to miss, as on a sick day, and else tomorrow. */
export function newDayOff(now, workDays) {
  const { enabled, endMin } = workDays.find(({ weekday }) => weekday === getISODay(now));
  const date = localDate(enabled && minuteOfDay(now) < endMin ? now : addDays(now, 1).getTime());
  return { startDate: date, endDate: date, label: '' };
}

const dateOf = (instant) => (Number.isNaN(instant) ? '' : localDate(instant));

/** The length of the days, and whether a shift overrules some of them. */
function Summary({ start, end }) {
  const days = differenceInCalendarDays(end, start) + 1;
  const span = { start, end: addDays(end, 1).getTime() };
  const isOverruled = useBlocker((state) => touchesShift(state.schedule, span));
  if (!(days > 0)) return null;
  return (
    <Hint>
      {text.length(describeLength(days * DAY))}
      {isOverruled && text.overruled}
    </Hint>
  );
}

export function DayOffSheet(sheet) {
  const { entry: dayOff, onSaved } = sheet.item;
  const { saveDayOff } = useActions();
  const { id, startDate, endDate } = dayOff;
  // `end` is undefined until the user sets it, and is kept while "Several days" is off.
  const lastDayOf = ({ start, end = Math.max(start, startOfDate(endDate)), isRange }) =>
    isRange ? end : start;
  const form = useForm(
    { start: startOfDate(startDate), isRange: endDate !== startDate, label: dayOff.label },
    (set) =>
      saveDayOff({ id, startDate: dateOf(set.start), endDate: dateOf(lastDayOf(set)), label: set.label }),
    (set) => {
      onSaved(startOfDate(dateOf(set.start)));
      sheet.close();
    },
  );
  const { start, isRange } = form.values;
  const end = lastDayOf(form.values);

  return (
    <EntrySheet words={text.daysOff} form={form} {...sheet}>
      <DateField
        label={isRange ? text.firstDay : text.date}
        mode="date"
        {...form.field('start')}
        error={form.field('start').error ?? (isRange ? undefined : form.field('end').error)}
      />
      <SwitchRow label={text.severalDays} {...form.field('isRange')} />
      {isRange && <DateField label={text.lastDay} mode="date" {...form.field('end')} value={end} />}
      <Summary start={start} end={end} />
      <TextField label={text.label} {...form.field('label')} />
    </EntrySheet>
  );
}
