import { lightFormat } from 'date-fns/lightFormat';
import { naiveStateAt } from '../simulator/lives/naiveRules';

const MINUTE = 60_000;
const TWO_DAYS = 48 * 60 * MINUTE;
const NO_RULES = { shifts: [], meetings: [], holidays: [], daysOff: [] };

const withIntendedEnds = (events) =>
  events.map(({ start, end }) => ({
    start,
    end: new Date(end).getMinutes() % 15 === 14 ? end + MINUTE : end,
  }));

/** Walks every minute near a timed event, and gives what it covers of each date. */
function coverageByDate({ start, end }, workDays) {
  const dates = {};
  for (let instant = start - TWO_DAYS; instant < end + TWO_DAYS; instant += MINUTE) {
    const date = (dates[lightFormat(instant, 'yyyy-MM-dd')] ??= {
      all: 0,
      work: 0,
      covered: [],
      coveredWork: 0,
    });
    const isWork = !naiveStateAt(instant, { ...NO_RULES, workDays }).blocked;
    date.all += 1;
    date.work += isWork;
    if (instant < start || instant >= end) continue;
    date.covered.push(instant);
    date.coveredWork += isWork;
  }
  return Object.entries(dates);
}

/**
 * The rules with timed `vacations`, timed `feasts` and `routine` meetings read literally into them,
 * with nothing shared with the engine.
 */
export function withNaiveCalendar(rules, calendar) {
  const written = [rules.meetings, calendar.routine, calendar.vacations, calendar.feasts];
  const [single, routine, vacations, feasts] = written.map(withIntendedEnds);
  const read = { ...rules, daysOff: [...rules.daysOff], holidays: [...rules.holidays], timeOff: [] };
  for (const [events, wholeDays] of [
    [vacations, read.daysOff],
    [feasts, read.holidays],
  ]) {
    for (const [date, minutes] of events.flatMap((event) => coverageByDate(event, rules.workDays))) {
      const { all, work, covered, coveredWork } = minutes;
      if (covered.length === all || (work > 0 && coveredWork * 4 >= work * 3)) {
        wholeDays.push({ startDate: date, endDate: date });
      } else if (coveredWork >= 180) {
        read.timeOff.push({ start: covered[0], end: covered.at(-1) + MINUTE });
      }
    }
  }

  const ruleFourAlone = { ...read, override: null, shifts: [], meetings: [] };
  const startsOnLeave = ({ start }) =>
    ['holiday', 'dayOff', 'timeOff'].includes(naiveStateAt(start, ruleFourAlone).code);
  return { ...read, meetings: [...single, ...routine.filter((meeting) => !startsOnLeave(meeting))] };
}
