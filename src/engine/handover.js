import { flipsOf } from './flatten';
import { withOverride } from './schedule';
import { DAY, dayNumber, localDate } from './time';

// The outlook keeps this much of the past, in case the clock is set back while the app is closed.
const HINDSIGHT = 30 * DAY;

const bareSpansAfter = (layer, from) =>
  layer.filter((span) => span.end > from).map(({ start, end, blocked }) => ({ start, end, blocked }));

/** The layers without their reasons: all that the extension needs to carry a plan on by itself. */
export function buildOutlook(schedule, override, now) {
  const { fixed, dates, week } = withOverride(schedule, override);
  return {
    fixed: bareSpansAfter(fixed, now - HINDSIGHT),
    dates: bareSpansAfter(dates, dayNumber(localDate(now - HINDSIGHT))),
    week: bareSpansAfter(week, 0),
  };
}

/** A plan as Screen Time gets it. A change of reason alone wakes nothing. */
export const bareFlips = (plan) => flipsOf(plan).map(({ at, blocked }) => ({ at, blocked }));
