import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useRef } from 'react';
import { endAfterMove, proposeShiftOn, startOfMinute } from '../../engine';
import { useBlockerStore } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { describeLength } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { TextField } from '../ui/Fields';
import { Hint } from '../ui/Words';
import { DateField } from './DateField';
import { EntrySheet } from './EntrySheet';

const text = strings.schedule;

const differsOnlyInDate = (to, from) =>
  to === startOfMinute(addDays(from, differenceInCalendarDays(to, from)).getTime());

export function ShiftSheet(sheet) {
  const { entry: shift, onSaved } = sheet.item;
  const store = useBlockerStore();
  const form = useForm(shift, store.actions.saveShift, ({ start }) => {
    onSaved(start);
    sheet.close();
  });
  const { start, end } = form.values;
  const length = describeLength(end - start);
  // A new shift's times are only a proposal, until the user sets a time of day or the end.
  const isProposal = useRef(!shift.id);
  // Each move counts from the times as they were when the end was last set, so what a wheel passes leaves no trace.
  const lastSet = useRef(shift);

  function setTimes(times) {
    lastSet.current = times;
    form.change({ start: times.start, end: times.end });
  }

  function moveStart(to) {
    if (Number.isNaN(to)) return form.change({ start: to });
    isProposal.current &&= differsOnlyInDate(to, lastSet.current.start);
    if (!isProposal.current) return form.change({ start: to, end: endAfterMove(lastSet.current, to) });
    setTimes(isSameDay(to, shift.start) ? shift : proposeShiftOn(store.getState().schedule, to));
  }

  function setEnd(to) {
    isProposal.current = false;
    setTimes({ start, end: to });
  }

  return (
    <EntrySheet words={text.shifts} form={form} {...sheet}>
      <DateField label={strings.common.start} mode="datetime" {...form.field('start')} onChange={moveStart} />
      <DateField label={strings.common.end} mode="datetime" {...form.field('end')} onChange={setEnd} />
      {length !== '' && <Hint>{text.length(length)}</Hint>}
      <TextField label={text.note} {...form.field('note')} />
    </EntrySheet>
  );
}
