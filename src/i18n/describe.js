import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { LIMITS } from '../constants/limits';
import { DAY, MINUTES_PER_DAY, startOfDate } from '../engine';
import { strings } from './strings';

/** "3 apps, 1 category, 2 websites". */
export const describeSelection = (counts) =>
  Object.entries(strings.pickApps.kinds)
    .filter(([kind]) => counts[kind] > 0)
    .map(([kind, [one, many]]) => `${counts[kind]} ${counts[kind] === 1 ? one : many}`)
    .join(', ') || strings.pickApps.nothing;

/** A calendar title cut to the length of a note. */
export function shortTitle(title) {
  const characters = [...title];
  return characters.length > LIMITS.noteLength
    ? `${characters.slice(0, LIMITS.noteLength - 1).join('')}…`
    : title;
}

/** A time of day as an instant, on a day when no clocks change. */
export const timeOfDay = (minutes) => new Date(2001, 0, 17, 0, minutes % MINUTES_PER_DAY).getTime();

/** Words for times, as seen from `now` in the phone's 12- or 24-hour setting. */
export function createDescriber({ now, uses24Hours }) {
  const time = (instant) => format(instant, uses24Hours ? 'HH:mm' : 'h:mm a');
  const date = (instant) => format(instant, isSameYear(instant, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
  const dateAndTime = (instant) => `${date(instant)} ${time(instant)}`;
  const weekdayAndTime = (instant) => `${format(instant, 'EEE')} ${time(instant)}`;
  const minutes = (minute) => (uses24Hours && minute === MINUTES_PER_DAY ? '24:00' : time(timeOfDay(minute)));

  return {
    time,
    date,
    dateAndTime,

    upcoming(instant) {
      const days = differenceInCalendarDays(instant, now);
      if (days === 0) return `${strings.common.today} ${time(instant)}`;
      return days < 7 ? weekdayAndTime(instant) : dateAndTime(instant);
    },

    hours: ({ startMin, endMin }) => `${minutes(startMin)} – ${minutes(endMin)}`,

    span: ({ start, end }) =>
      `${dateAndTime(start)} – ${isSameDay(start, end) ? time(end) : dateAndTime(end)}`,

    dates: ({ startDate, endDate }) =>
      [...new Set([startDate, endDate])].map(startOfDate).map(date).join(' – '),

    reason({ code, until, title }) {
      const { reasons } = strings;
      // More than a week ahead, a weekday alone would name the wrong day.
      if (code === 'onCall')
        return reasons.onCall((until - now > 7 * DAY ? dateAndTime : weekdayAndTime)(until));
      if (code === 'meeting') return reasons.meeting(time(until));
      return code === 'holiday' ? reasons.holiday(shortTitle(title)) : reasons[code];
    },
  };
}
