import { fireEvent, screen } from '@testing-library/react-native';
import { allDay, timed } from '../march';
import { iphone } from './iphone';
import {
  andWait,
  button,
  chooseWorkCalendar,
  comeToForeground,
  launch,
  onboard,
  openTab,
  relaunch,
  tap,
} from './user';

test('a work calendar gives shifts and days off, and a change to it is read at once', async () => {
  const events = [timed('Pikett weekend', '05T18:00', '08T08:00')];
  await chooseWorkCalendar(events);
  await openTab('Schedule');
  expect(button('Hide Pikett weekend, Fri 5 Mar 18:00 – Mon 8 Mar 08:00')).toBeVisible();

  events.push({ title: 'Vacation', allDay: true, start: '2027-03-03', end: '2027-03-04' });
  await andWait(iphone.calendar.announceChange);
  expect(button('Hide Vacation, Wed 3 Mar – Thu 4 Mar')).toBeVisible();
  await openTab('Home');
  expect(screen.getByText('Fri 09:00')).toBeVisible();
});

test('of a series of meetings, only the occurrence that was not declined opens work apps', async () => {
  await chooseWorkCalendar([
    timed('Sync', '02T19:00', '02T19:30', { id: 'series', declined: true }),
    timed('Sync', '02T21:00', '02T21:30', { id: 'series' }),
  ]);
  await tap('Meetings open work apps', 'switch');
  await openTab('Home');
  expect(screen.getByText('Today 20:55')).toBeVisible();
});

test('while a read is slow, the picker keeps its name and the preview claims nothing', async () => {
  await chooseWorkCalendar([]);
  expect(screen.getByText('No events in the next 14 days')).toBeVisible();
  screen.unmount();
  iphone.calendar.calendars.getCalendarsAsync = () => new Promise(() => {});

  await launch();
  await openTab('Calendars');
  expect(button('Work calendar, Calendar · Exchange')).toBeVisible();
  expect(screen.getByText('Reading your calendars…')).toBeVisible();

  await andWait(() => {}, 10_000);
  expect(button('Work calendar, Calendar · Exchange')).toBeVisible();
  expect(screen.getByText('Still reading your calendars…')).toBeVisible();
  await openTab('Home');
  expect(screen.getByText(/taking a long time. Anything that was read earlier still counts/)).toBeVisible();
});

test('after a failed read the shift still counts, each list says why it is missing, and Try again reads it', async () => {
  const log = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await chooseWorkCalendar([timed('Pikett', '02T17:00', '03T08:00')]);
  await relaunch(() => (iphone.calendar.system.listsNothing = true));
  expect(screen.getByText('On call until Wed 08:00')).toBeVisible();

  const explanations = () => screen.getAllByText(/could not be read, so its events may be missing here/);
  await openTab('Calendars');
  expect(explanations()).toHaveLength(1);
  await openTab('Schedule');
  await tap('Add shift');
  await tap('Save');
  expect([explanations().length, screen.queryByText('No days off yet')]).toEqual([2, null]);

  await openTab('Home');
  iphone.calendar.system.listsNothing = false;
  await tap('Try again');
  expect(screen.getAllByText('Pikett')[0]).toBeVisible();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  log.mockRestore();
});

test('until a launch has read its calendar, Schedule does not call it empty', async () => {
  await chooseWorkCalendar([timed('Pikett', '05T17:00', '06T08:00')]);
  await relaunch(() => (iphone.calendar.calendars.getEventsAsync = () => new Promise(() => {})));
  await openTab('Schedule');
  expect(screen.getAllByText('Reading your calendars…')).toHaveLength(2);
  expect(screen.queryByText(/^No .* yet$/)).toBeNull();
});

test('calendars are read even if JavaScript is never idle', async () => {
  const events = [];
  await chooseWorkCalendar(events);
  const neverIdle = jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation(() => {});
  await relaunch(() => events.push(timed('Pikett', '02T17:00', '03T08:00')));
  neverIdle.mockRestore();
  expect(screen.getByText('On call until Wed 08:00')).toBeVisible();
});

test('Hide on Home knows of a namesake beyond Home’s days, and asks', async () => {
  await chooseWorkCalendar([
    timed('Pikett', '01T09:00', '08T09:00'),
    timed('Pikett', '22T09:00', '27T09:00'),
  ]);
  await relaunch();
  await andWait(() => fireEvent.press(screen.getAllByRole('button', { name: /^Hide Pikett/ })[0]));
  expect(button(/^All with this title, 2 so far/)).toBeVisible();
});

test('a picker says when the listing is slow or has failed, and Try again fills it', async () => {
  const log = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { calendars, system } = iphone.calendar;
  const { getCalendarsAsync } = calendars;
  Object.assign(system, { status: 'granted', calendars: [{ id: 'work', title: 'Office', events: [] }] });
  calendars.getCalendarsAsync = () =>
    new Promise((_, reject) => setTimeout(reject, 20_000, new Error('injected')));
  await onboard();
  await openTab('Calendars');
  await tap('Work calendar, None');
  await andWait(() => {}, 3000);
  expect(screen.getByText(/taking a long time. Some calendars may be missing/)).toBeVisible();
  await andWait(() => {}, 10_000);
  expect(screen.getByText(/could not be read. Some calendars may be missing/)).toBeVisible();

  calendars.getCalendarsAsync = getCalendarsAsync;
  await tap('Try again');
  expect(screen.getByRole('radio', { name: 'Office' })).toBeVisible();
  log.mockRestore();
});

test.each([
  ['is gone', (system) => system.calendars.pop()],
  ['may not be read', (system) => (system.status = 'denied')],
])('the review claims nothing about a calendar that %s', async (_, lose) => {
  const { system } = iphone.calendar;
  Object.assign(system, {
    status: 'granted',
    calendars: ['Private', 'Feasts'].map((id) => ({ id, title: id, events: [] })),
  });
  await onboard();
  await openTab('Calendars');
  await tap('Holidays calendar, None');
  await tap('Feasts', 'radio');
  expect(screen.getByText(/^This calendar has no holiday/)).toBeVisible();
  lose(system);
  await andWait(comeToForeground);
  expect(screen.getByText(/^Your holidays calendar is gone, or calendar access is off/)).toBeVisible();
});

test('Schedule and the preview show when an all-day shift ends', async () => {
  await chooseWorkCalendar([allDay('Pikett', '06')]);
  for (const tab of ['Calendars', 'Schedule']) {
    await openTab(tab);
    expect(screen.getByText('Sat 6 Mar 00:00 – Sun 7 Mar 09:00')).toBeVisible();
  }
});

test('the meetings switch says so while it has no work calendar', async () => {
  await chooseWorkCalendar([]);
  await tap('Meetings open work apps', 'switch');
  expect(screen.queryByText(/needs a Work calendar/)).toBeNull();
  await tap(/^Work calendar/);
  await tap('None', 'radio');
  expect(screen.getByText(/needs a Work calendar/)).toBeVisible();
});
