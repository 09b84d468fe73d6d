import { screen } from '@testing-library/react-native';
import { timed } from '../march';
import { iphone } from './iphone';
import { andWait, button, launch, onboard, openTab, tap } from './user';

async function chooseWorkCalendar(events) {
  iphone.calendar.system.calendars = [{ id: 'work', title: 'Calendar', account: 'Exchange', events }];
  await onboard();
  await openTab('Calendars');
  await tap('Grant calendar access');
  await tap('Work calendar, None');
  await tap('Calendar, Exchange', 'radio');
}

test('a work calendar gives shifts and days off, and a change to it is read at once', async () => {
  const events = [timed('Pikett weekend', '05T18:00', '08T08:00')];
  await chooseWorkCalendar(events);
  await openTab('Schedule');
  expect(button('Hide Pikett weekend, Fri 5 Mar 18:00 – Mon 8 Mar 08:00')).toBeVisible();

  events.push({ title: 'Vacation', allDay: true, start: '2027-03-03', end: '2027-03-04' });
  await andWait(iphone.screenTime.announceSystemChange);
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

test('while a read is slow or has failed, the picker keeps its name and the preview claims nothing', async () => {
  await chooseWorkCalendar([]);
  expect(screen.getByText('No events in the next 14 days')).toBeVisible();
  screen.unmount();
  iphone.calendar.calendars.getCalendarsAsync = () => new Promise(() => {});
  const log = jest.spyOn(console, 'warn').mockImplementation(() => {});

  await launch();
  await openTab('Calendars');
  expect(button('Work calendar, Calendar · Exchange')).toBeVisible();
  expect(screen.getByText('Reading your calendars…')).toBeVisible();

  await andWait(() => {}, 10_000);
  expect(button('Work calendar, Calendar · Exchange')).toBeVisible();
  expect(screen.getByText('Events show here once your calendars can be read')).toBeVisible();
  await openTab('Home');
  expect(screen.getByText(/^A calendar could not be read/)).toBeVisible();
  expect(log).toHaveBeenCalledWith(expect.stringMatching(/^TimeoutError/));
  log.mockRestore();
});
