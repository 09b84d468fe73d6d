import { clip, overlay, resized } from './spans';
import { DAY, MINUTE, offsetPeriods } from './time';

const WEEK = 7 * DAY;
// 5 January 1970.
const FIRST_MONDAY = 4 * DAY;
const OUTSIDE_HOURS = { blocked: true, reason: { code: 'outsideHours' } };

const sameReason = (first, second) => first.code === second.code && first.until === second.until;

function datesAsInstants(dates, { start, end, offset }) {
  const days = clip(dates, Math.floor((start + offset) / DAY), Math.ceil((end + offset) / DAY));
  const instants = days.map((span) => resized(span, span.start * DAY - offset, span.end * DAY - offset));
  return clip(instants, start, end);
}

function weekAsInstants(week, { start, end, offset }) {
  const layer = [];
  let covered = start;
  for (let monday = start - ((start + offset - FIRST_MONDAY) % WEEK); monday < end; monday += WEEK) {
    for (const span of week) {
      const opens = Math.max(monday + span.start * MINUTE, start);
      const closes = Math.min(monday + span.end * MINUTE, end);
      if (opens >= closes) continue;
      if (covered < opens) layer.push(resized(OUTSIDE_HOURS, covered, opens));
      layer.push(resized(span, opens, closes));
      covered = closes;
    }
  }
  if (covered < end) layer.push(resized(OUTSIDE_HOURS, covered, end));
  return layer;
}

/**
 * The state at `from`, then each change of state or reason before `to`, as `{ at, blocked, reason }`.
 * Outlook.swift is the other reader of these layers, and a differential test keeps the two equal.
 */
export function flatten({ fixed, dates, week }, from, to) {
  const wallClock = offsetPeriods(from, to).flatMap((period) =>
    overlay(datesAsInstants(dates, period), weekAsInstants(week, period)),
  );
  const transitions = [];
  let previous;
  for (const { start, blocked, reason } of overlay(clip(fixed, from, to), wallClock)) {
    if (!previous || !sameReason(reason, previous)) transitions.push({ at: start, blocked, reason });
    previous = reason;
  }
  return transitions;
}

/** The same as `flatten`, as spans that leave no gap. */
export const stretchesOf = (schedule, from, to) =>
  flatten(schedule, from, to).map((transition, index, all) =>
    resized(transition, transition.at, all[index + 1]?.at ?? to),
  );

/** Leaves out the changes of reason alone. */
export const flipsOf = (transitions) =>
  transitions.filter((transition, index) => transition.blocked !== transitions[index - 1]?.blocked);

/** The first flip after `from`, within a year, to the given state. Null if there is none. */
export function nextFlipTo(blocked, schedule, from) {
  for (const days of [7, 366]) {
    const flips = flipsOf(flatten(schedule, from, from + days * DAY));
    const found = flips.find((flip) => flip.at > from && flip.blocked === blocked);
    if (found) return found.at;
  }
  return null;
}
