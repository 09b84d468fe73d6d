import { allWithTitle, onlyThisOne } from '../src/engine';
import { goneRoles } from '../src/store/selectors';
import { allDay, march, timed } from './march';
import { hiddenOf, relaunch } from './onboardedApp';
import { withReleasedData } from './releasedApp';

function offerCalendars(app, workEvents, idSuffix = '') {
  const work = { id: `work${idSuffix}`, idSuffix, title: 'Work', events: workEvents };
  Object.assign(app.calendar.system, { status: 'granted', calendars: [work] });
  app.beforeCall = null;
}

const MARK_THE_SHIFT = "INSERT INTO hiddenMarks VALUES ('work-event-0 1804100400000');";
const shifts = () => [timed('Astreinte', '03T20:00', '03T23:00'), timed('Astreinte', '04T20:00', '04T23:00')];

test('a version 1 hide mark still hides its event, and now outlives new ids', async () => {
  const { app } = await withReleasedData(1, MARK_THE_SHIFT);
  for (const idSuffix of ['', '+']) {
    offerCalendars(app, shifts(), idSuffix);
    await app.open();
    expect(hiddenOf(app)).toEqual([true, false]);
  }
  // The holidays calendar was deleted before its name was ever stored.
  const { settings } = app.state().records;
  expect([goneRoles(settings), settings.calendarNames.holiday.title]).toEqual([['holiday'], '']);
});

test.each(['DELETE FROM events;', 'DROP TABLE events; DROP TABLE transitions;'])(
  'a version 1 hide mark holds, and can be undone, after: %s',
  async (sql) => {
    const { app } = await withReleasedData(1, MARK_THE_SHIFT + sql);
    offerCalendars(app, shifts());
    await app.open();
    expect(hiddenOf(app)).toEqual([true, false]);
    await app.act('unhide', onlyThisOne(app.state().entries[0]), app.state().entries[0]);
    expect(hiddenOf(app)).toEqual([false, false]);
  },
);

test('an event that counted in version 1 does not go with its hidden namesake', async () => {
  const twin = `INSERT INTO events SELECT 'twin 1804100400000', 'twin', calendarId, title, start, "end", 0, NULL, NULL, 0, NULL
    FROM events WHERE title = 'Astreinte';`;
  const { app } = await withReleasedData(1, MARK_THE_SHIFT + twin);
  offerCalendars(app, [shifts()[0], { ...shifts()[0], id: 'twin' }]);
  await app.open();
  expect(app.state().entries).toMatchObject([{ title: 'Astreinte', hidden: false }]);
});

test('every kind of version 2 mark does what it did, until a newer word', async () => {
  const marks = [
    [`event ON CALL\n${march('05T18:00')}`, 0],
    ['event ON CALL', 1],
    ['event LEAD OOO\n2027-03-09', 0],
    ['event ', 1],
    ['holiday FEAST', 1],
    [`by-key ${march('11T18:00')}`, 1],
  ];
  const { app } = await withReleasedData(
    2,
    marks.map(([mark, hidden]) => `INSERT INTO marks VALUES ('${mark}', ${hidden});`).join(''),
  );
  offerCalendars(app, [
    timed('On call', '04T18:00', '04T19:00', { invited: true }),
    timed('on  call', '06T18:00', '06T19:00', { originalStart: march('05T18:00') }),
    allDay('Lead OOO', '09', { invited: true, free: true }),
    timed(undefined, '10T18:00', '10T19:00'),
    timed('Sync', '11T18:00', '11T19:00', { id: 'by-key' }),
    allDay('Feast', '12'),
  ]);
  app.calendar.system.calendars.push(
    { id: 'rota', title: 'Rota', events: [allDay('On Call', '13')] },
    { id: 'feasts', title: 'Feasts', account: 'Feeds', events: [allDay('Feast', '15')] },
  );
  await app.open();
  expect(hiddenOf(app)).toEqual([true, false, false, true, true, false, true, true]);

  await app.act('unhide', allWithTitle(app.state().entries[6]), app.state().entries[6]);
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([true, false, false, true, true, false, false, true]);
});

test('to unhide a title that version 2 hid does not let colleagues’ leave count', async () => {
  const { app } = await withReleasedData(2, "INSERT INTO marks VALUES ('event OOO', 1);");
  offerCalendars(app, [allDay('OOO', '04'), allDay('OOO', '05', { invited: true })]);
  await app.open();
  await app.act('stopHidingTitle', app.state().entries[0].mark);
  expect(hiddenOf(app)).toEqual([false, true]);
});

const [dayStart, lastSecond] = [march('09T00:00'), march('09T23:59:59')];

test.each([
  [1, `INSERT INTO hiddenMarks VALUES ('duty 2027-03-06'), ('day ${dayStart}');`],
  [2, `INSERT INTO marks VALUES ('event PIKETT\n2027-03-06', 1), ('event PIKETT\n${dayStart}', 1);`],
  [
    3,
    `INSERT INTO marks (role, origin, title, times, hidden) VALUES
     ('work', 'own', 'Pikett', '2027-03-06 2027-03-06', 1), ('work', 'own', 'Pikett', '${dayStart} ${lastSecond}', 1);`,
  ],
])('version %i marks still name an all-day shift, and one that ends at 23:59:59', async (version, sql) => {
  const { app } = await withReleasedData(version, sql);
  offerCalendars(app, [
    allDay('Pikett', '06', { id: 'duty' }),
    allDay('Pikett', '07'),
    timed('Pikett', '09T00:00', '09T23:59:59', { id: 'day' }),
    // Version 2 could not tell two events with one start apart.
    timed('Pikett', version === 2 ? '10T00:00' : '09T00:00', '10T23:59:59'),
  ]);
  await app.open();
  expect(hiddenOf(app)).toEqual([true, false, true, false]);
});

test('a version 3 hide of one twin does not pass to the other once its own event is over', async () => {
  const times = `${march('05T18:00')} ${march('06T08:00')}`;
  const { app, clock } = await withReleasedData(
    3,
    `INSERT INTO marks (role, origin, title, times, hidden) VALUES ('work', 'own', 'Pikett', '${times}', 1);`,
  );
  clock.now = march('09T22:00');
  offerCalendars(app, [timed('Pikett', '05T18:00', '06T08:00'), timed('Pikett', '05T18:00', '12T08:00')]);
  await app.open();
  expect(hiddenOf(app)).toEqual([false]);
});

test('each version 4 mark still names its event, also after marks have been written again', async () => {
  const { app } = await withReleasedData(4);
  offerCalendars(app, [
    timed('Run', '04T18:00', '04T19:00'),
    timed('Run', '09T18:00', '09T19:00'),
    allDay('Approved time off', '15', { invited: true }),
  ]);
  const twins = [timed('Backup', '19T18:00', '20T08:00'), timed('Backup', '19T18:00', '22T08:00')];
  app.calendar.system.calendars.push({ id: 'rota', title: 'Rota', events: twins });
  await app.open();
  expect(hiddenOf(app)).toEqual([true, false, false, false, true]);
  await app.act('stopHidingTitle', app.state().entries[0].mark);
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([false, false, false, false, true]);
});
