import { idSetting } from '../../constants/calendarRoles';
import { NO_CALENDARS } from '../../constants/initialRecords';
import { newOverride } from '../../engine';
import { withChoice } from '../calendar/choices';
import { validCalendarSettings, validDayOff, validKeyword, validShift, validWorkDay } from './validation';

// Each function makes a change for the planner: `(records, { now, schedule, newId }) => the parts that it replaces`.

const upsert = (list, item) =>
  list.some(({ id }) => id === item.id)
    ? list.map((old) => (old.id === item.id ? item : old))
    : [...list, item];

export const changeSettings = (changes) => (records) => ({ settings: { ...records.settings, ...changes } });

export const finishOnboarding = () => changeSettings({ onboarded: true, hoursLost: false });

/** Each change names its `weekday`, and only the fields that it sets. */
export const changeWorkDays = (changes) => (records) => ({
  workDays: records.workDays.map((day) =>
    validWorkDay({ ...day, ...changes.find(({ weekday }) => weekday === day.weekday) }),
  ),
});

export const saveShift =
  (input) =>
  ({ shifts, override }, { now, newId }) => {
    const shift = { id: input.id ?? newId(), ...validShift(input, now) };
    const endsBlock = override?.kind === 'block' && shift.start <= now;
    return { shifts: upsert(shifts, shift), ...(endsBlock && { override: null }) };
  };

export const saveDayOff =
  (dayOff) =>
  ({ daysOff }, { now, newId }) => ({
    daysOff: upsert(daysOff, { id: dayOff.id ?? newId(), ...validDayOff(dayOff, now) }),
  });

export const addKeyword =
  (keyword) =>
  ({ keywords }, { newId }) => ({
    keywords: [...keywords, { id: newId(), ...validKeyword(keyword, keywords) }],
  });

export const removeFrom = (list, id) => (records) => ({
  [list]: records[list].filter((item) => item.id !== id),
});

/** Undoes `removeFrom`. `before` are the records as they were. */
export const putBack = (list, id, before) => (records) => {
  const index = before[list].findIndex((item) => item.id === id);
  const [item, items] = [before[list][index], records[list]];
  if (!item || items.some((other) => other.id === id)) return {};
  if (list === 'keywords') validKeyword(item, items);
  return { [list]: [...items.slice(0, index), item, ...items.slice(index)] };
};

export const changeMarks = (revise) => (records) => ({ marks: revise(records.marks) });

export const addMark = (mark) => changeMarks((marks) => [...marks, mark]);

export const removeMark = (mark) => changeMarks((marks) => marks.filter((other) => other !== mark));

/** `calendar` is one from the listing, or null for none. What its predecessor added to the plan goes at once. */
export const chooseCalendar = (role, calendar) => (records) => ({
  settings: validCalendarSettings(withChoice(records.settings, role, calendar)),
  ...(calendar?.id !== records.settings[idSetting(role)] && {
    findings: { ...records.findings, [role]: undefined },
  }),
});

export const stopUsingCalendars = () => changeSettings(NO_CALENDARS);

export const resumeCalendars = ({ settings: before }) =>
  changeSettings(Object.fromEntries(Object.keys(NO_CALENDARS).map((name) => [name, before[name]])));

export const dismissGoneCalendar = (role) => (records) => {
  const { calendarNames } = records.settings;
  const dismissed = calendarNames[role] && { [role]: { ...calendarNames[role], dismissed: true } };
  return changeSettings({ calendarNames: { ...calendarNames, ...dismissed } })(records);
};

/** Takes `meetingsOpen`, `meetingLeadMin` or both. */
export const changeMeetings = (changes) => (records) => ({
  settings: validCalendarSettings({ ...records.settings, ...changes }),
});

/** Relative, so that quick taps on the stepper all count. */
export const stepMeetingLead = (minutes) => (records) =>
  changeMeetings({ meetingLeadMin: records.settings.meetingLeadMin + minutes })(records);

export const startOverride =
  (kind) =>
  (_, { schedule, now }) => ({ override: newOverride(kind, schedule, now) });

export const cancelOverride = () => ({ override: null });
