import path from 'node:path';
import { INITIAL_WORK_DAYS } from '../../src/constants/initialRecords';
import { upcomingDaysOff, upcomingShifts } from '../../src/store/selectors';
import { WEEKDAYS } from './format';
import { icsEvents } from './icsEvents';

function minuteOf(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

const toEvents = (events) =>
  events.map((event) =>
    event.allDay ? event : { ...event, start: Date.parse(event.start), end: Date.parse(event.end) },
  );

function calendarIn({ app }, role) {
  const found = app.calendar.system.calendars.find(({ id }) => id === role);
  if (!found) throw new Error(`the phone has no ${role} calendar`);
  return found;
}

function removeCalendar({ app: { calendar } }, role) {
  calendar.system.calendars = calendar.system.calendars.filter(({ id }) => id !== role);
}

/** The app's JavaScript does not run during these. */
export const PHONE_STEPS = {
  use() {},
  quit: (phone) => phone.app.quit(),
  restart: (phone) => Promise.all([phone.app.quit(), phone.send('restart')]),
  travel: (phone, { zone }) => phone.travel(zone),
  setClock: (phone, { to }) => phone.setClock(Date.parse(to)),
  revoke: (phone) => phone.send('revoke'),
  denyCalendar(phone) {
    phone.app.calendar.system.status = 'denied';
  },
  editCalendar(phone, { role, events }) {
    calendarIn(phone, role).events = toEvents(events);
  },
  deleteCalendar: (phone, { role }) => removeCalendar(phone, calendarIn(phone, role).id),
};

/** Each runs with the app in the foreground, and gives the result of its last action. */
export const APP_STEPS = {
  open: () => ({ ok: true }),
  async onboard(phone) {
    await phone.app.act('changeWorkDays', INITIAL_WORK_DAYS);
    return phone.onboard();
  },
  grant: ({ app }) => app.act('grantScreenTime'),
  pick: (phone, { cancel, apps = 0, categories = 0, websites = 0 }) =>
    phone.pick(cancel ? null : { apps, categories, websites }),

  async hours({ app }, { days }) {
    const workDays = WEEKDAYS.map((name, index) => ({
      weekday: index + 1,
      enabled: name in days,
      ...(days[name] && { startMin: minuteOf(days[name][0]), endMin: minuteOf(days[name][1]) }),
    }));
    const result = await app.act('changeWorkDays', workDays);
    // Until onboarding is done, the only hours on screen are its last step.
    return result.ok && !app.state().records.settings.onboarded ? app.act('finishOnboarding') : result;
  },

  addOnCall: ({ app }, { start, end, note }) =>
    app.act('saveShift', { start: Date.parse(start), end: Date.parse(end), note }),
  addDayOff: ({ app }, { from, to, label }) => app.act('saveDayOff', { startDate: from, endDate: to, label }),
  allow: ({ app }) => app.act('allowForAnHour'),
  blockNow: ({ app }) => app.act('blockNow'),
  cancelOverride: ({ app }) => app.act('cancelOverride'),
  reset: ({ app }) => app.act('reset'),

  async calendar(phone, { role, events, ics }, folder) {
    const { system } = phone.app.calendar;
    removeCalendar(phone, role);
    system.calendars.push({
      id: role,
      title: role,
      account: 'Model phone',
      events: ics ? icsEvents(path.resolve(folder, ics)) : toEvents(events),
    });
    system.status = 'undetermined';
    await phone.app.act('grantCalendar');
    return phone.app.act('changeCalendarSettings', { [`${role}CalendarId`]: role });
  },

  meetings: ({ app }, { leadMin = app.state().records.settings.meetingLeadMin }) =>
    app.act('changeCalendarSettings', { meetingsOpen: true, meetingLeadMin: leadMin }),
  addKeyword: ({ app }, { kind, text }) => app.act('addKeyword', { kind, text }),

  async hide({ app, now }, { title }) {
    const { entries } = app.state();
    const rows = [...upcomingShifts([], entries, now), ...upcomingDaysOff([], entries, now)];
    let result = { ok: false };
    for (const row of rows) if (row.title === title) result = await app.act('setHidden', row.mark, true);
    return result;
  },
};
