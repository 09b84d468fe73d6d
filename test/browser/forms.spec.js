import { allDay, march, span, timed } from '../march';
import { expect, test } from './fixtures';

async function expectFields(app, fields) {
  for (const [label, value] of Object.entries(fields))
    await expect(app.sheet.getByLabel(label, { exact: true })).toHaveValue(`2027-03-${value}`);
}

async function openSchedule(app, time) {
  await app.launchOnboarded(march(time));
  await app.tab('Schedule');
}

test('paged at night on a long weekend, Add shift and Save opens work apps at once', async ({ app }) => {
  const events = [allDay('Good Friday', '26'), allDay('Easter Monday', '29')];
  await app.launchOnboarded(march('26T02:10'), { calendars: [{ id: 'feasts', title: 'Feasts', events }] });
  await app.grantCalendars();
  await app.chooseCalendar('Holidays', 'Feasts');
  await app.tab('Schedule');
  await app.submit('Add shift', {});
  await expect(app.shield).toHaveText('Picked apps: not shielded');
  await expect(app.text('Fri 26 Mar 02:10 – 09:00')).toBeVisible();
});

test('another date proposes that date’s night, by its own hours, until a time is set', async ({ app }) => {
  await openSchedule(app, '01T20:13');
  await app.submit(/^Wednesday hours/, { End: '15:30' });
  await app.submit(/^Thursday hours/, { Start: '10:00' });
  await app.tap('Add shift');
  for (const [picked, Start, End] of [
    ['10T20:13', '10T15:30', '11T10:00'],
    ['12T15:30', '12T17:00', '15T09:00'],
    ['01T17:00', '01T20:13', '02T09:00'],
    ['13T20:13', '13T09:00', '15T09:00'],
    ['09T09:00', '09T17:00', '10T09:00'],
    ['09T22:00', '09T22:00', '10T09:00'],
    ['17T22:00', '17T22:00', '18T10:00'],
  ]) {
    await app.fill({ Start: `2027-03-${picked}` });
    await expectFields(app, { Start, End });
  }
});

test('on a Friday, next Wednesday is one night, also after the field was empty', async ({ app }) => {
  await openSchedule(app, '05T10:00');
  await app.tap('Add shift');
  await app.fill({ Start: '' });
  await app.fill({ Start: '2027-03-10T17:00' });
  await expectFields(app, { Start: '10T17:00', End: '11T09:00' });
});

test('a date that is typed digit by digit gets its night too', async ({ app }) => {
  await openSchedule(app, '01T20:13');
  await app.tap('Add shift');
  const start = app.sheet.getByLabel('Start', { exact: true });
  await start.hover();
  // The order of day and month follows the machine, so they are the same.
  await start.pressSequentially('11112027');
  await app.tap('Save');
  await expect(app.text('Thu 11 Nov 17:00 – Fri 12 Nov 09:00')).toBeVisible();
});

test('meetings and other shifts do not change what a date proposes', async ({ app, page }) => {
  const events = [timed('Late', '10T19:00', '10T20:00'), timed('Early', '11T07:00', '11T07:30')];
  await app.launchOnboarded(march('01T10:00'), { calendars: [{ id: 'office', title: 'Office', events }] });
  await app.addShifts([span('09T20:00', '09T22:00'), span('10T05:00', '10T06:00')]);
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
  await app.tab('Schedule');
  await app.tap('Add shift');
  await app.fill({ Start: '2027-03-10T17:00' });
  await expectFields(app, { Start: '10T17:00', End: '11T09:00' });
  await app.fill({ Start: '2027-03-09T17:00' });
  await expectFields(app, { Start: '09T17:00', End: '10T09:00' });
});

for (const [name, opened, starts, End] of [
  ['opened in the morning, a start at 17:00 lasts the night', '01T08:00', ['01T17:00'], '02T09:00'],
  [
    'opened on Friday evening, 17:00 and then Wednesday is one night',
    '05T20:13',
    ['05T17:00', '10T17:00'],
    '11T09:00',
  ],
]) {
  test(name, async ({ app }) => {
    await openSchedule(app, opened);
    await app.tap('Add shift');
    for (const start of starts) await app.fill({ Start: `2027-03-${start}` });
    await expectFields(app, { Start: starts.at(-1), End });
  });
}

test('an end that was set stays when the start moves a day back, or passes it', async ({ app }) => {
  await openSchedule(app, '01T10:00');
  await app.tap('Add shift');
  await app.fill({ Start: '2027-03-10T17:00', End: '2027-03-11T08:00' });
  for (const Start of ['09T17:00', '12T17:00', '10T17:00']) {
    await app.fill({ Start: `2027-03-${Start}` });
    await expectFields(app, { Start, End: '11T08:00' });
  }
});

test('a shift with an empty start is refused, and keeps its end', async ({ app }) => {
  await openSchedule(app, '01T20:13');
  await app.tap('Add shift');
  await app.fill({ Start: '' });
  await app.tap('Save');
  await expect(app.sheet.getByRole('alert')).toHaveText('Enter a valid start and end.');
  await expectFields(app, { End: '02T09:00' });
});

for (const [name, saved, Start, End] of [
  ['a Sunday that starts on Saturday keeps its night', span('07T09:00', '08T09:00'), '06T09:00', '08T09:00'],
  ['a weekend that starts a day sooner keeps its end', span('06T09:00', '08T09:00'), '05T09:00', '08T09:00'],
  [
    'a night that is moved to another week is one night',
    span('12T18:00', '13T08:00'),
    '05T18:00',
    '06T08:00',
  ],
]) {
  test(name, async ({ app }) => {
    await openSchedule(app, '01T10:00');
    await app.addShifts([saved]);
    await app.tap(/^Edit On-call shift/);
    await app.fill({ Start: `2027-03-${Start}` });
    await expectFields(app, { Start, End });
  });
}

test('an end that is set before the start stays', async ({ app }) => {
  await openSchedule(app, '01T20:13');
  await app.submit('Add shift', { End: '2027-03-11T08:00', Start: '2027-03-10T18:00' });
  expect((await app.records()).shifts).toMatchObject([span('10T18:00', '11T08:00')]);
});

test('a last day off that was set stays, also while Several days is off', async ({ app }) => {
  await openSchedule(app, '01T10:00');
  await app.tap('Add day off');
  await app.fill({ 'Several days': true, 'Last day': '2027-03-19', 'First day': '2027-03-15' });
  await app.fill({ 'Several days': true });
  await expect(app.text('Lasts 1 day.')).toBeVisible();
  await app.fill({ 'Several days': true });
  await expectFields(app, { 'First day': '15', 'Last day': '19' });
});

test('a saved day off that is moved back, and then made several, still has its old day', async ({ app }) => {
  await openSchedule(app, '01T10:00');
  await app.submit('Add day off', { Date: '2027-03-12' });
  await app.submit(/^Edit Day off/, { Date: '2027-03-10', 'Several days': true });
  expect((await app.records()).daysOff).toMatchObject([{ startDate: '2027-03-10', endDate: '2027-03-12' }]);
});

test('a first day that passes the last and comes back leaves no trace', async ({ app }) => {
  await openSchedule(app, '01T10:00');
  await app.submit('Add day off', { Date: '2027-03-10', 'Several days': true, 'Last day': '2027-03-12' });
  await app.tap(/^Edit Day off/);
  await app.fill({ 'First day': '2027-03-15' });
  await expectFields(app, { 'Last day': '15' });
  await app.fill({ 'First day': '2027-03-09' });
  await expectFields(app, { 'Last day': '12' });
});
