export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const YEAR = 366 * DAY;
export const MINUTES_PER_DAY = 24 * 60;

// No zone changes its clocks and changes them back within this time.
const PROBE_STRIDE = 5 * DAY;

const offsetAt = (instant) => Math.round(-new Date(instant).getTimezoneOffset() * MINUTE);

/** Dates are 'YYYY-MM-DD' in storage, and days since 1 January 1970 in arithmetic. */
export const dayNumber = (date) => Date.parse(date) / DAY;

export const dayNumberAt = (instant) => Math.floor((instant + offsetAt(instant)) / DAY);

export const localDate = (instant) => new Date(instant + offsetAt(instant)).toISOString().slice(0, 10);

/** The first instant of a date on the phone's clock, which is 01:00 where midnight is skipped. */
export const startOfDate = (date) => new Date(`${date}T00:00`).getTime();

export const startOfMinute = (instant) => instant - (instant % MINUTE);

export const startOfDayAt = (instant) => startOfDate(localDate(instant));

/** The dates from a span's start to its last instant. */
export const datesOf = ({ start, end }) => ({
  startDate: localDate(start),
  endDate: localDate(Math.max(start, end - 1)),
});

export function nextMidnight(instant) {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1).getTime();
}

export const spanOfDates = ({ startDate, endDate }) => ({
  start: startOfDate(startDate),
  end: nextMidnight(startOfDate(endDate)),
});

/** Cuts a range where the clocks change. Within each period, local time is plain arithmetic. */
export function offsetPeriods(from, to) {
  const periods = [];
  let start = from;
  let offset = offsetAt(from);
  let probe = from;
  while (probe < to) {
    const next = Math.min(probe + PROBE_STRIDE, to);
    if (offsetAt(next) === offset) {
      probe = next;
    } else {
      probe = endOfOffset(offset, probe, next);
      periods.push({ start, end: probe, offset });
      start = probe;
      offset = offsetAt(probe);
    }
  }
  if (start < to) periods.push({ start, end: to, offset });
  return periods;
}

// Clocks change on whole minutes.
function endOfOffset(offset, from, to) {
  let before = Math.floor(from / MINUTE);
  let after = Math.floor(to / MINUTE);
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(middle * MINUTE) === offset) before = middle;
    else after = middle;
  }
  return after * MINUTE;
}
