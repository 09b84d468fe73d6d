import { march, span, timed } from './march';
import { onboarded } from './onboardedApp';

export const [DATABASE, SETTINGS] = ['work-blocker.db', 'work-blocker.settings'];

/** In the evening, blocked, with own hours, a shift of the user's own and one from a calendar. */
export async function lived() {
  const phone = await onboarded([timed('Pikett', '02T22:00', '02T23:00')]);
  const { app, clock } = phone;
  clock.now = march('02T20:00');
  await app.act('changeWorkDays', [{ weekday: 3, startMin: 7 * 60 }]);
  await app.act('saveShift', span('05T18:00', '06T08:00'));
  return phone;
}

export const hasOwnEntries = ({ records }) =>
  records.shifts.length === 1 && records.workDays[2].startMin === 7 * 60;

export const damageSettings = (text) => (app) => app.values.set(SETTINGS, text);

export const damageDatabase = (sql) => (app) => app.databases.get(DATABASE).run(sql);

/** Every byte that the app has stored, free pages included. */
export const storedText = (app) =>
  [...app.databases.values()].map((file) => new TextDecoder().decode(file.export())) +
  [...app.values.values()];
