import { isMatch } from 'date-fns/isMatch';
import { chosenRoles, idSetting } from '../../constants/calendarRoles';
import { LIMITS } from '../../constants/limits';
import { fold, localDate, MINUTES_PER_DAY, tidy } from '../../engine';
import { Problem } from '../problem';

// Each function returns its input ready to store, or throws a Problem that names the field.

function demand(condition, code, field) {
  if (!condition) throw new Problem(code, { field });
}

const isWithin = (value, lowest, highest) => Number.isInteger(value) && value >= lowest && value <= highest;
const isInstant = (value) => isWithin(value, 0, Date.UTC(10_000, 0));
const isDate = (value) => /^\d{4}-\d\d-\d\d$/.test(value) && isMatch(value, 'yyyy-MM-dd');

function validText(text, maxLength, code, field) {
  const tidied = tidy(text);
  demand([...tidied.normalize()].length <= maxLength, code, field);
  return tidied;
}

export function validWorkDay({ weekday, enabled, startMin, endMin }) {
  // An end picker can only show 24:00 as 00:00.
  const end = endMin === 0 ? MINUTES_PER_DAY : endMin;
  demand(isWithin(startMin, 0, MINUTES_PER_DAY - 1), 'timeMissing', 'start');
  demand(isWithin(end, 1, MINUTES_PER_DAY), 'timeMissing', 'end');
  demand(end > startMin, 'hoursOrder', 'end');
  return { weekday, enabled, startMin, endMin: end };
}

export function validShift({ start, end, note }, now) {
  demand(isInstant(start), 'timeMissing', 'start');
  demand(isInstant(end), 'timeMissing', 'end');
  demand(end > start, 'shiftOrder', 'end');
  demand(end > now, 'shiftOver', 'end');
  return { start, end, note: validText(note, LIMITS.noteLength, 'noteTooLong', 'note') };
}

export function validDayOff({ startDate, endDate = startDate, label }, now) {
  demand(isDate(startDate), 'dateMissing', 'start');
  demand(isDate(endDate), 'dateMissing', 'end');
  demand(endDate >= startDate, 'dateOrder', 'end');
  demand(endDate >= localDate(now), 'dayOffOver', 'end');
  return { startDate, endDate, label: validText(label, LIMITS.noteLength, 'labelTooLong', 'label') };
}

export function validKeyword({ kind, text }, existing) {
  const tidied = validText(text, LIMITS.keywordLength, 'keywordTooLong', 'text');
  const folded = fold(tidied);
  demand(folded !== '', 'keywordEmpty', 'text');
  demand(!existing.some((keyword) => fold(keyword.text) === folded), 'keywordDuplicate', 'text');
  return { kind, text: tidied };
}

export function validCalendarSettings(settings) {
  const ids = chosenRoles(settings).map((role) => settings[idSetting(role)]);
  demand(isWithin(settings.meetingLeadMin, 0, LIMITS.meetingLeadMin), 'leadOutOfRange');
  demand(new Set(ids).size === ids.length, 'sameCalendar');
  return settings;
}
