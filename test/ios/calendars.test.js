import { screen } from '@testing-library/react-native';
import { span } from '../march';
import { iphone } from './iphone';
import { andWait, button, onboard, openTab, tap } from './user';

const timed = (title, start, end, more) => ({ title, ...span(start, end), ...more });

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
