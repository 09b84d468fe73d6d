import { countNamesakes, holidaysToReview, ownMark } from '../src/store/selectors';
import { allDay, march, span, timed } from './march';
import { hiddenOf, onboarded, relaunch } from './onboardedApp';

const weekly = (title) =>
  ['03', '10', '17'].map((day) => timed(title, `${day}T18:00`, `${day}T19:00`, { id: 'series' }));

test('hiding takes one occurrence of a series, and follows it when it is moved', async () => {
  const events = weekly('Pikett');
  const { app } = await onboarded(events);
  await app.act('setHidden', app.state().entries[0].mark, true);
  Object.assign(events[0], { originalStart: events[0].start, ...span('04T18:00', '04T22:00') });
  await app.open();
  expect([app.state().entries[0].start, hiddenOf(app)]).toEqual([march('04T18:00'), [true, false, false]]);
});

test('the user’s newest word wins, about one or about all, and outlasts a restart', async () => {
  const { app } = await onboarded([...weekly('Run'), timed('Run club', '20T18:00', '20T19:00')]);
  const [first, second, , other] = app.state().entries;
  for (const [mark, hidden, expected] of [
    [other.mark, true, [false, false, false, true]],
    [first.mark, false, [false, false, false, true]],
    [first.titleMark, true, [true, true, true, true]],
    [second.mark, false, [true, false, true, true]],
    [first.mark, true, [true, false, true, true]],
    [first.titleMark, false, [false, false, false, true]],
  ]) {
    await app.act('setHidden', mark, hidden);
    await relaunch(app);
    expect(hiddenOf(app)).toEqual(expected);
  }
});

test('a title’s mark covers later events in any spelling, but no holiday of that name', async () => {
  const events = weekly('Lake Day');
  const { app } = await onboarded(events, [allDay('Lake Day', '25')]);
  await app.act('setHidden', app.state().entries[0].titleMark, true);
  events.push(timed('LAKE  day', '24T18:00', '24T19:00'));
  await app.open();
  expect(hiddenOf(app)).toEqual([true, true, true, true, false]);
});

test('a hidden shift opens nothing, even once it has lost its keyword', async () => {
  const { app, screen } = await onboarded([timed('Pikett', '02T17:00', '02T19:00')]);
  await app.act('setHidden', app.state().entries[0].mark, true);
  await app.act('removeKeyword', app.state().records.keywords.find(({ text }) => text === 'Pikett').id);
  expect(screen().next).toBe('2027-03-02T17:00');
});

test('a yearly holiday stays hidden next year, and one Bank Holiday leaves the others', async () => {
  const yearly = (title, start) => ({ title, allDay: true, start });
  const { app, clock } = await onboarded(
    [],
    [
      yearly('Bank Holiday', '2027-05-03'),
      yearly('Bank Holiday', '2027-08-30'),
      yearly('Halloween', '2027-10-31'),
      yearly('HALLOWEEN', '2028-10-31'),
    ],
  );
  const [bank, , halloween] = app.state().entries;
  expect([bank, halloween].map((entry) => countNamesakes(entry, app.state()))).toEqual([2, 1]);
  for (const entry of [bank, halloween]) await app.act('setHidden', ownMark(entry, app.state()), true);
  expect(hiddenOf(app)).toEqual([true, false, true]);
  clock.now = Date.parse('2028-10-01T12:00');
  await app.open();
  expect(app.state().entries).toMatchObject([{ startDate: '2028-10-31', hidden: true }]);
});

test('the review lists the coming holidays that would block work hours', async () => {
  const { app, clock } = await onboarded(
    [allDay('OOO', '04')],
    [
      allDay('Yesterday', '01'),
      allDay('Observed', '03', { notes: 'Observance' }),
      timed('Half day', '05T12:00', '05T17:00'),
      allDay('Weekend', '06', { end: '2027-03-07' }),
      timed('Briefing', '09T09:00', '09T10:00'),
      allDay('Long weekend', '13', { end: '2027-03-15' }),
    ],
  );
  const { entries, records } = app.state();
  expect(holidaysToReview(entries, records.workDays, clock.now)).toMatchObject([
    { title: 'Observed', hidden: true },
    { title: 'Half day', hidden: false },
    { title: 'Long weekend', hidden: false },
  ]);
});

test('Undo brings back the marks that hiding a title replaced, and leaves later ones', async () => {
  const { app } = await onboarded([...weekly('Run'), timed('Swim', '20T18:00', '20T19:00')]);
  const [first, second, , other] = app.state().entries;
  await app.act('setHidden', second.mark, true);
  const { undo } = await app.act('setHidden', first.titleMark, true);
  await app.act('setHidden', other.mark, true);
  await undo();
  expect(hiddenOf(app)).toEqual([false, true, false, true]);
});

test('a timed holiday that has ended, but still takes today, is not hidden with its later namesake', async () => {
  const { app } = await onboarded([], [timed('Closed', '02T09:00', '02T15:00'), allDay('Closed', '09')]);
  expect(countNamesakes(app.state().entries[0], app.state())).toBe(2);
});

test('Undo leaves a mark that was changed meanwhile', async () => {
  const { app } = await onboarded([
    timed('Run', '03T18:00', '03T19:00'),
    timed('Swim', '04T18:00', '04T19:00'),
  ]);
  const [run, swim] = app.state().entries;
  await app.act('setHidden', swim.mark, true);
  const { undo } = await app.act('setHidden', run.mark, true);
  await app.act('setHidden', swim.mark, false);
  expect([await undo(), hiddenOf(app)]).toEqual([{ ok: true }, [false, false]]);
});
