import { flatten, flipsOf, stretchesOf } from './flatten';
import { withOverride } from './schedule';
import { byStart, isOpen } from './spans';
import { DAY, dayNumberAt, YEAR } from './time';

// The outlook keeps this much of the past, in case the clock is set back while the app is closed.
const HINDSIGHT = 30 * DAY;
// The extension reads the whole handover at each wake, and iOS kills it if it takes too much memory.
// The week needs no limit: it has at most seven spans.
const MOST = { transitions: 100, fixed: 600, dates: 200 };
// When the future overflows a layer, this many of its spans stand in for all that did not fit.
const ROUGH_SPANS = 50;

const bare = ({ start, end, blocked }) => ({ start, end, blocked });

/** Without their reasons, touching spans of one state are one span. */
function joined(layer) {
  const spans = [];
  for (const span of layer) {
    const last = spans.at(-1);
    if (last?.end === span.start && last.blocked === span.blocked) last.end = span.end;
    else spans.push(bare(span));
  }
  return spans;
}

/** Covers available spans with at most `count` longer ones, by keeping only the widest gaps between them. */
function roughened(spans, count) {
  if (spans.length <= count) return spans;
  const gaps = spans
    .slice(1)
    .map((span, index) => ({ start: spans[index].end, end: span.start }))
    .sort((first, second) => second.end - second.start - (first.end - first.start))
    .slice(0, count - 1)
    .sort(byStart);
  const starts = [spans[0].start, ...gaps.map((gap) => gap.end)];
  return starts.map((start, index) => ({
    start,
    end: gaps[index]?.start ?? spans.at(-1).end,
    blocked: false,
  }));
}

/** Those of the spans that say what the wall clock's layers say anyway, such as meetings within work hours. */
function idleAmong(spans, { dates, week }, now) {
  const horizon = now + YEAR;
  const flips = flipsOf(flatten({ fixed: [], dates, week }, now, horizon));
  let index = 0;
  return spans.filter(({ start, end, blocked }) => {
    while (flips[index + 1]?.at <= start) index += 1;
    return flips[index].blocked === blocked && end <= (flips[index + 1]?.at ?? horizon);
  });
}

/** Idle spans matter only after a change of zone, so the farthest of them make room for those that matter here. */
function withoutIdleOverflow(spans, schedule, now) {
  const future = spans.filter(({ end }) => end > now);
  if (future.length <= MOST.fixed) return spans;
  const dropped = new Set(idleAmong(future, schedule, now).slice(MOST.fixed - future.length));
  return spans.filter((span) => !dropped.has(span));
}

/** What does not fit errs towards open: a dropped shift would lock someone out, a dropped block does not. */
function nearest(future, most) {
  if (future.length <= most) return future;
  const exact = future.slice(0, most - ROUGH_SPANS);
  const farOpen = future.slice(exact.length).filter(isOpen);
  return farOpen.length > 0 ? [...exact, ...roughened(farOpen, ROUGH_SPANS)] : future.slice(0, most);
}

/** At most `most` of a layer's spans. The past gets only the room that the future leaves. */
function capped(spans, most, present) {
  const past = spans.filter((span) => span.end <= present);
  return [...past, ...nearest(spans.slice(past.length), most)].slice(-most);
}

/** A block is cut after the last moment that it closes. The rest is blocked anyway, and so follows a flight. */
function withoutIdleEnd(override, schedule) {
  if (override?.kind !== 'block') return override;
  const lastOpening = stretchesOf(schedule, override.start, override.until).findLast(isOpen);
  return lastOpening && { ...override, until: lastOpening.end };
}

/** The layers without their reasons: all that the extension needs to carry a plan on by itself. */
export function buildOutlook(schedule, override, now) {
  const { fixed, dates, week } = withOverride(schedule, withoutIdleEnd(override, schedule));
  const since = (earliest, layer) => joined(layer.filter((span) => span.end > earliest));
  return {
    fixed: capped(withoutIdleOverflow(since(now - HINDSIGHT, fixed), schedule, now), MOST.fixed, now),
    dates: capped(since(dayNumberAt(now - HINDSIGHT), dates), MOST.dates, dayNumberAt(now)),
    // Not joined, since each day's hours get a daily activity of their own.
    week: week.map(bare),
  };
}

/** The start of a plan as Screen Time gets it. A change of reason alone wakes nothing. */
export const bareFlips = (plan) =>
  flipsOf(plan)
    .slice(0, MOST.transitions)
    .map(({ at, blocked }) => ({ at, blocked }));
