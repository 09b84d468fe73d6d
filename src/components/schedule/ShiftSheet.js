import { useRef } from 'react';
import { endAfterMove } from '../../engine';
import { useActions } from '../../hooks/useBlocker';
import { useForm } from '../../hooks/useForm';
import { describeLength } from '../../i18n/describe';
import { strings } from '../../i18n/strings';
import { TextField } from '../ui/Fields';
import { Hint } from '../ui/Words';
import { DateField } from './DateField';
import { EntrySheet } from './EntrySheet';

const text = strings.schedule;

export function ShiftSheet(sheet) {
  const { entry: shift, onSaved } = sheet.item;
  const { saveShift } = useActions();
  const form = useForm(shift, saveShift, ({ start }) => {
    onSaved(start);
    sheet.close();
  });
  const { start, end } = form.values;
  const length = describeLength(end - start);
  // Each move counts from the times as they were when the end was last set, so what a wheel passes leaves no trace.
  const lastSet = useRef(shift);

  function moveStart(to) {
    // An end that was set before the start is waiting for the start to follow it.
    const endFollows = lastSet.current.end > lastSet.current.start && !Number.isNaN(to);
    form.change({ start: to, end: endFollows ? endAfterMove(lastSet.current, to) : end });
  }

  function setEnd(to) {
    lastSet.current = { start, end: to };
    form.change({ end: to });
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
