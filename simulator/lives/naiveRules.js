import { lightFormat } from 'date-fns/lightFormat';

/** The six rules read literally for one instant, with nothing shared with the engine. Gives the first that matches. */
export function naiveStateAt(
  instant,
  { override, shifts, meetings, holidays, daysOff, timeOff = [], workDays },
) {
  const covers = ({ start, end }) => start <= instant && instant < end;
  const local = new Date(instant);
  const date = lightFormat(local, 'yyyy-MM-dd');
  const includesDate = ({ startDate, endDate }) => startDate <= date && date <= endDate;
  const minute = local.getHours() * 60 + local.getMinutes();
  const day = workDays.find(({ weekday }) => weekday === (local.getDay() || 7));

  if (override && covers({ start: override.start, end: override.until })) {
    return { blocked: override.kind === 'block', code: override.kind };
  }
  if (shifts.some(covers)) return { blocked: false, code: 'shift' };
  if (meetings.some(covers)) return { blocked: false, code: 'meeting' };
  if (holidays.some(includesDate)) return { blocked: true, code: 'holiday' };
  if (daysOff.some(includesDate)) return { blocked: true, code: 'dayOff' };
  if (timeOff.some(covers)) return { blocked: true, code: 'timeOff' };
  if (day.enabled && day.startMin <= minute && minute < day.endMin)
    return { blocked: false, code: 'workHours' };
  return { blocked: true, code: 'outsideHours' };
}
