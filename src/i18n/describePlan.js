import { strings } from './strings';

// Words for the days and stretches of the plan.

const text = strings.plan;

const isWholeDay = ({ start, end }, day) => start === day.start && end === day.end;

const edgesOf = ({ start, end }, day, describe) => [
  describe.time(start),
  end === day.end ? describe.endOfDay : describe.time(end),
];

const describeDate = (day, isToday, describe) =>
  isToday ? text.today(describe.date(day.start)) : describe.date(day.start);

export const describeHeading = (day, isToday, describe) =>
  text.dayHeading(describeDate(day, isToday, describe), text.kinds[day.kind]);

/** `{ times: '09:00–17:00', meaning: 'Available, work hours' }`. */
export function describeStretch(stretch, { day, isUnderWay }, describe) {
  const { blocked, reason } = stretch;
  const [start, end] = edgesOf(stretch, day, describe);
  const state = strings.home.status[blocked ? 'blocked' : 'available'];
  return {
    times: isWholeDay(stretch, day) ? text.allDay : `${isUnderWay ? text.now : start}–${end}`,
    meaning: reason.code === 'block' ? text.blockedEarly : text.stretch(state, text.reasons[reason.code]),
  };
}

function describeOpenings(day, describe) {
  const { openings } = day;
  if (openings.length === 0) return text.blockedAllDay;
  if (isWholeDay(openings[0], day)) return text.openAllDay;
  return text.openings(openings.map((opening) => text.opening(...edgesOf(opening, day, describe))));
}

/** A day as one sentence, for VoiceOver. */
export const describeDay = (day, isToday, describe) =>
  text.tile(describeDate(day, isToday, describe), text.kinds[day.kind], describeOpenings(day, describe));
