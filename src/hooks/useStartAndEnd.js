import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useRef } from 'react';

// How a span is measured. A day off includes its last day, so its shortest length is 0.
export const BY_TIME = {
  between: (start, end) => end - start,
  after: (start, length) => start + length,
  least: 1,
};
export const BY_DAYS = {
  between: (start, end) => differenceInCalendarDays(end, start),
  after: (start, length) => addDays(start, length).getTime(),
  least: 0,
};

/**
 * The `start` and `end` fields of a form. An end that was set or saved stays put while it is after the start,
 * and comes back when the start does. Any other end keeps its distance from the start.
 */
export function useStartAndEnd(form, { between, after, least }, isSaved) {
  const { start, end } = form.values;
  // A saved single day has no end of its own, so it moves whole.
  const chosenEnd = useRef(isSaved && between(start, end) > 0 ? end : NaN);
  const length = useRef(between(start, end));

  function moveStart(to) {
    if (Number.isNaN(to)) return form.change({ start: to });
    const stays = between(to, chosenEnd.current) >= least;
    form.change({ start: to, end: stays ? chosenEnd.current : after(to, length.current) });
  }

  function setEnd(to) {
    chosenEnd.current = to;
    if (between(start, to) >= least) length.current = between(start, to);
    form.change({ end: to });
  }

  return {
    start: { ...form.field('start'), onChange: moveStart },
    end: { ...form.field('end'), onChange: setEnd },
  };
}
