import { INITIAL_WORK_DAYS } from '../../src/constants/initialRecords';
import { CALENDAR_APP_STEPS, CALENDAR_PHONE_STEPS } from './calendarSteps';
import { WEEKDAYS } from './format';

function minuteOf(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The app's JavaScript does not run during these. */
export const PHONE_STEPS = {
  use() {},
  quit: (phone) => phone.app.quit(),
  restart: (phone) => Promise.all([phone.app.quit(), phone.send('restart')]),
  travel: (phone, { zone }) => phone.travel(zone),
  setClock: (phone, { to }) => phone.setClock(Date.parse(to)),
  revoke: (phone) => phone.send('revoke'),
  approve: (phone) => phone.send('approve'),
  ...CALENDAR_PHONE_STEPS,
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
  ...CALENDAR_APP_STEPS,
};
