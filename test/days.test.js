import { entriesBehind, onlyThisOne } from '../src/engine';
import { calendarCauses } from '../src/store/selectors';
import { allDay, march, span, timed } from './march';
import { onboarded } from './onboardedApp';

/** A day of Home's plan as 'start code titles'. */
function listed(state, index) {
  return state.days[index].stretches.map((stretch) => {
    const titles = (entriesBehind(stretch, calendarCauses(state)) ?? []).map(({ title }) => title);
    return [new Date(stretch.start).toTimeString().slice(0, 5), stretch.reason.code, ...titles].join(' ');
  });
}

test('a day names the events that decide it, and no meeting within work hours', async () => {
  const { app } = await onboarded([
    timed('Early', '03T08:30', '03T09:30'),
    timed('Stand-up', '03T10:00', '03T10:15'),
    timed('OOO afternoon', '03T13:00', '03T17:00'),
    timed('Late', '03T19:00', '03T19:30'),
    timed('Later', '03T19:30', '03T20:00'),
    timed('Hidden', '03T19:00', '03T19:10'),
    timed('Pikett', '03T22:00', '04T06:00'),
    timed('Pikett next week', '10T22:00', '11T06:00'),
    timed('OOO another afternoon', '11T13:00', '11T17:00'),
  ]);
  await app.act('hide', onlyThisOne(app.state().entries.find(({ title }) => title === 'Hidden')));
  expect(listed(app.state(), 1)).toEqual([
    '00:00 outsideHours',
    '08:25 meeting Early',
    '09:00 workHours',
    '13:00 timeOff OOO afternoon',
    '17:00 outsideHours',
    '18:55 meeting Late Later',
    '20:00 outsideHours',
    '22:00 shift Pikett',
  ]);
});

test('a whole day names its own holiday or vacation, and nothing for a day off of the user’s own', async () => {
  const { app } = await onboarded(
    [allDay('Vacation', '03', { end: '2027-03-04' }), allDay('PTO', '08')],
    [allDay('Lake Day', '04'), allDay('Hill Day', '05')],
  );
  await app.act('saveDayOff', { startDate: '2027-03-06' });
  expect([1, 2, 3, 4].flatMap((index) => listed(app.state(), index))).toEqual([
    '00:00 dayOff Vacation',
    '00:00 holiday Lake Day',
    '00:00 holiday Hill Day',
    '00:00 dayOff',
  ]);
});

test('a day’s kind follows shifts, then leave, then hours, whatever an override or a meeting does', async () => {
  const { app, clock } = await onboarded(
    [timed('Sync', '06T10:00', '06T11:00')],
    [allDay('Feast', '03', { end: '2027-03-04' })],
  );
  await app.act('saveShift', span('04T23:00', '05T00:00'));
  await app.act('saveDayOff', { startDate: '2027-03-05' });
  clock.now = march('02T00:00');
  await app.act('blockNow');
  const kinds = app.state().days.map(({ kind }) => kind);
  expect(kinds.slice(0, 7)).toEqual(['workHours', 'holiday', 'shift', 'dayOff', 'free', 'free', 'workHours']);
});

test('only events of the deciding kind are named, also for each part of a leave', async () => {
  const { app } = await onboarded(
    [
      timed('Pikett', '03T18:00', '03T20:00'),
      timed('Sync', '03T19:00', '03T21:00'),
      timed('OOO', '04T12:00', '05T12:00'),
      timed('Next', '03T21:05', '03T21:30', { status: 'cancelled' }),
    ],
    [timed('Briefing', '03T18:00', '03T21:00')],
  );
  const named = [1, 2, 3]
    .flatMap((index) => listed(app.state(), index))
    .filter((line) => !line.endsWith('Hours'));
  expect(named).toEqual([
    '18:00 shift Pikett',
    '20:00 meeting Sync',
    '12:00 timeOff OOO',
    '00:00 timeOff OOO',
  ]);
});

test('holidays in a row keep their own names in the plan, and a day off inside another does not cut it short', async () => {
  const { app, screen, clock } = await onboarded([], [allDay('Eve', '03'), allDay('Feast', '04')]);
  await app.act('saveDayOff', { startDate: '2027-03-05', endDate: '2027-03-11' });
  await app.act('saveDayOff', { startDate: '2027-03-08' });
  await app.act('saveDayOff', { startDate: '2027-03-10' });
  clock.now = march('04T10:00');
  await app.open();
  expect(screen()).toMatchObject({ reason: 'Holiday: Feast', next: '2027-03-12T09:00' });
  expect(listed(app.state(), 5)).toEqual(['00:00 dayOff']);
});
