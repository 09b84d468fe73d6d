import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { LIMITS } from '../constants/limits';
import { DAY, HOUR, MINUTE, MINUTES_PER_DAY, startOfDate } from '../engine';
import { strings } from './strings';

/** Each count above zero with its noun, of which `nouns` has the singular and the plural. */
const counted = (counts, nouns) =>
  Object.entries(nouns)
    .filter(([name]) => counts[name] > 0)
    .map(([name, [one, many]]) => `${counts[name]} ${counts[name] === 1 ? one : many}`);

/** "3 apps, 1 category, 2 websites". */
export const describeSelection = (counts) =>
  counted(counts, strings.pickApps.kinds).join(', ') || strings.pickApps.nothing;

/** "2 days 15 hours". Empty for a length that is not positive. */
export function describeLength(length) {
  const [days, hours, minutes] = [length / DAY, (length % DAY) / HOUR, (length % HOUR) / MINUTE].map(
    Math.floor,
  );
  return counted({ days, hours, minutes }, strings.units).join(' ');
}

/** A calendar title cut to the length of a note. */
export function shortTitle(title) {
  const characters = [...title];
  return characters.length > LIMITS.noteLength
    ? `${characters.slice(0, LIMITS.noteLength - 1).join('')}…`
    : title;
}

/** A time of day as an instant, on a day when no clocks change. */
export const timeOfDay = (minutes) => new Date(2001, 0, 17, 0, minutes % MINUTES_PER_DAY).getTime();

export const minuteOfDay = (instant) => new Date(instant).getHours() * 60 + new Date(instant).getMinutes();

// The words are English everywhere, so a region decides only the order.
const MONTH_FIRST = 'US CA PH PR GU VI AS MP JP KR CN TW MN HU LT'.split(' ');

const twoDigits = (number) => String(number).padStart(2, '0');
const weekday = (instant) => strings.dates.weekdays[new Date(instant).getDay()];

/**
 * Words for times, as seen from `now` in the phone's region and 12- or 24-hour setting.
 * They are put together here because Home needs dozens at each draw, and a pattern is parsed anew for each.
 */
export function createDescriber({ now, uses24Hours, region }) {
  const words = strings.dates;
  const dateInOrder = MONTH_FIRST.includes(region) ? words.monthFirst : words.dayFirst;
  const thisYear = new Date(now).getFullYear();

  function time(instant) {
    const local = new Date(instant);
    const [hour, minute] = [local.getHours(), twoDigits(local.getMinutes())];
    return uses24Hours
      ? `${twoDigits(hour)}:${minute}`
      : `${hour % 12 || 12}:${minute} ${hour < 12 ? words.am : words.pm}`;
  }

  function date(instant) {
    const local = new Date(instant);
    const year = local.getFullYear() !== thisYear && local.getFullYear();
    return dateInOrder(weekday(instant), local.getDate(), words.months[local.getMonth()], year);
  }

  const dateAndTime = (instant) => `${date(instant)} ${time(instant)}`;
  const minutes = (minute) => (uses24Hours && minute === MINUTES_PER_DAY ? '24:00' : time(timeOfDay(minute)));

  // From a week ahead, a weekday alone would name the wrong day.
  const isFar = (instant) => differenceInCalendarDays(instant, now) >= 7;
  const dayAndTime = (instant) => `${isFar(instant) ? date(instant) : weekday(instant)} ${time(instant)}`;
  const withToday = (today) => (instant) =>
    isSameDay(instant, now) ? `${today} ${time(instant)}` : dayAndTime(instant);

  return {
    time,
    weekday,
    endOfDay: minutes(MINUTES_PER_DAY),
    date,
    dateAndTime,
    upcoming: withToday(strings.common.today),
    /** `upcoming`, for the middle of a sentence. */
    until: withToday(words.today),

    hours: ({ startMin, endMin }) => `${minutes(startMin)} – ${minutes(endMin)}`,

    span: ({ start, end }) =>
      `${dateAndTime(start)} – ${isSameDay(start, end) ? time(end) : dateAndTime(end)}`,

    dates: ({ startDate, endDate }) =>
      [...new Set([startDate, endDate])].map(startOfDate).map(date).join(' – '),

    reason({ code, until, title }) {
      const { reasons } = strings;
      if (code === 'shift') return reasons.shift(dayAndTime(until));
      if (code === 'meeting') return reasons.meeting(isFar(until) ? dateAndTime(until) : time(until));
      return code === 'holiday' ? reasons.holiday(shortTitle(title)) : reasons[code];
    },
  };
}
