import { newOverride } from '../../engine';
import { validCalendarSettings, validDayOff, validKeyword, validShift, validWorkDay } from './validation';

// Each function makes an edit for the planner: `(records, { now, schedule, newId }) => the lists that change`.

const upsert = (list, item) =>
  list.some(({ id }) => id === item.id)
    ? list.map((old) => (old.id === item.id ? item : old))
    : [...list, item];

export const changeSettings = (changes) => (records) => ({ settings: { ...records.settings, ...changes } });

/** Each change names its `weekday`, and only the fields that it sets. */
export const changeWorkDays = (changes) => (records) => ({
  workDays: records.workDays.map((day) =>
    validWorkDay({ ...day, ...changes.find(({ weekday }) => weekday === day.weekday) }),
  ),
});

export const saveShift =
  (shift) =>
  ({ shifts }, { newId }) => ({ shifts: upsert(shifts, { id: shift.id ?? newId(), ...validShift(shift) }) });

export const saveDayOff =
  (dayOff) =>
  ({ daysOff }, { newId }) => ({
    daysOff: upsert(daysOff, { id: dayOff.id ?? newId(), ...validDayOff(dayOff) }),
  });

export const addKeyword =
  (keyword) =>
  ({ keywords }, { newId }) => ({
    keywords: [...keywords, { id: newId(), ...validKeyword(keyword, keywords) }],
  });

export const removeFrom = (list, id) => (records) => ({
  [list]: records[list].filter((item) => item.id !== id),
});

export const setHidden = (mark, hidden) => (records) => {
  const others = records.hiddenMarks.filter((row) => row.mark !== mark);
  return { hiddenMarks: hidden ? [...others, { mark }] : others };
};

export const changeCalendarSettings = (changes) => (records) => ({
  settings: validCalendarSettings({ ...records.settings, ...changes }),
});

/** Relative, so that quick taps on the stepper all count. */
export const stepMeetingLead = (minutes) => (records) =>
  changeCalendarSettings({ meetingLeadMin: records.settings.meetingLeadMin + minutes })(records);

export const startOverride =
  (kind) =>
  (_, { schedule, now }) => ({ overrides: [newOverride(kind, schedule, now)] });

export const cancelOverride = () => () => ({ overrides: [] });
