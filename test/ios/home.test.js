import { screen, within } from '@testing-library/react-native';
import { allDay, march, timed } from '../march';
import { iphone } from './iphone';
import {
  andWait,
  button,
  chooseWorkCalendar,
  comeToForeground,
  iconsIn,
  onboard,
  openTab,
  tap,
  waitMinutes,
} from './user';

const effectOf = (name) => {
  const { accessibilityHint } = button(name).props;
  expect(screen.getAllByText(accessibilityHint)[0]).toBeVisible();
  return accessibilityHint;
};
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const stretches = () => screen.getAllByTestId('stretch').map(textOf);
const tile = (name) => screen.getByRole('radio', { name });

async function returnAt(time) {
  jest.setSystemTime(march(time));
  await andWait(comeToForeground);
}

async function homeAt(time, events) {
  await chooseWorkCalendar(events);
  await tap('Meetings open work apps', 'switch');
  await openTab('Home');
  await returnAt(time);
}

test('each override button says what it would do', async () => {
  await homeAt('03T10:00', [timed('Pikett', '05T17:00', '08T09:00')]);
  expect(effectOf('Block now')).toBe('Would block work apps until Thu 09:00');
  await tap('Block now');
  expect(effectOf('Allow for 1 hour')).toBe('Would open work apps until today 17:00, and cancel Block now');
  expect(effectOf('Cancel override')).toBe('Would open work apps until today 17:00');

  await returnAt('04T20:00');
  await tap('Allow for 1 hour');
  expect(effectOf('Cancel override')).toBe('Would block work apps until Fri 09:00');
  await returnAt('06T08:00');
  expect(effectOf('Block now')).toBe('Would block work apps until Mon 09:00, even while you are on call');
});

test('an open Home offers to keep work apps open from 30 minutes before a block, with no call to Screen Time', async () => {
  await homeAt('03T16:29', [timed('Pikett', '03T17:45', '03T23:00')]);
  // Until the app has gone to sleep after its fetch.
  await andWait(() => {}, 15_000);
  iphone.screenTime.calls.length = 0;
  expect(screen.queryByText(/^Keep open/)).toBeNull();
  await waitMinutes(1);
  expect(effectOf('Keep open until 17:30')).toBe('Would allow 1 hour from now');
  await waitMinutes(15);
  expect(effectOf('Keep open until 17:45')).toBe('Would open work apps until today 23:00');
  expect(iphone.screenTime.calls).toEqual([]);
  await tap('Keep open until 17:45');
  expect(screen.getByText('Today 23:00')).toBeVisible();
});

test('under Block now, a vacation that locks the next day is named and can be hidden', async () => {
  await homeAt('03T16:00', [allDay('Designer OOO', '04')]);
  await tap('Block now');
  expect(stretches()).toEqual(['Now–17:00 Blocked early', '17:00–24:00 Blocked, outside work hours']);
  await tap(/^Thu 4 Mar/, 'radio');
  expect(stretches()).toEqual(['All day Blocked, day off']);

  await returnAt('04T10:00');
  expect(effectOf('Cancel override')).toBe('Work apps would stay blocked until Fri 09:00');
  await tap(/^Fri 5 Mar/, 'radio');
  await tap('I’m working, hide Designer OOO, Thu 4 Mar');
  expect(screen.getByText('This event no longer counts: Thu 4 Mar')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Available' })).toBeVisible();
});

test('with back-to-back meetings, an open Home names the one under way', async () => {
  await homeAt('03T19:28', [timed('First', '03T19:00', '03T19:30'), timed('Second', '03T19:30', '03T21:00')]);
  const named = () => screen.getAllByText(/^(First|Second)$/).map(textOf);
  expect(named()).toEqual(['First', 'First']);
  await waitMinutes(2);
  expect(named()).toEqual(['Second', 'Second']);
});

test('in the minutes before a meeting, Home names it', async () => {
  await homeAt('03T18:56', [timed('Sync', '03T19:00', '03T19:30')]);
  expect(screen.getAllByRole('button', { name: /^Hide Sync/ })).toHaveLength(2);
});

test('a meeting at midnight is named on the evening before, for its lead time', async () => {
  await homeAt('03T23:56', [timed('Sync', '04T00:00', '04T00:30')]);
  expect(screen.getAllByRole('button', { name: /^Hide Sync/ })).toHaveLength(2);
});

test('each kind of day has its icon and its heading, and each stretch its lock', async () => {
  await homeAt('02T10:00', [timed('Pikett', '04T20:00', '04T22:00'), allDay('OOO', '05')]);
  for (const [date, icon, kind, locks] of [
    ['Wed 3 Mar', 'briefcase-outline', 'workday', ['lock', 'lock-open-variant', 'lock']],
    [
      'Thu 4 Mar',
      'bell-ring-outline',
      'on call',
      ['lock', 'lock-open-variant', 'lock', 'lock-open-variant', 'lock'],
    ],
    ['Fri 5 Mar', 'beach', 'day off', ['lock']],
    ['Sat 6 Mar', 'sofa-outline', 'free day', ['lock']],
  ]) {
    await tap(new RegExp(`^${date}`), 'radio');
    expect(iconsIn(tile(new RegExp(`^${date}`)))).toEqual([icon]);
    expect(screen.getByRole('heading', { name: `${date} · ${kind}` })).toBeVisible();
    expect(screen.getAllByTestId('stretch-row').flatMap(iconsIn)).toEqual(locks);
  }
  expect(within(tile(/^Wed 3 Mar/)).getByTestId('opening')).toHaveStyle({ left: '37.5%' });
});

test('Not confirmed offers Allow in work hours too, in place of Keep open', async () => {
  await onboard();
  iphone.screenTime.screenTime.registerIntervals = () => Promise.reject(new Error('injected'));
  await returnAt('03T16:45');
  expect(screen.getByRole('heading', { name: 'Not confirmed' })).toBeVisible();
  expect(button('Allow for 1 hour')).toBeVisible();
  expect(screen.queryByText(/^Keep open/)).toBeNull();
});

test('when the clock is set back, Home’s words follow at once', async () => {
  await onboard();
  await returnAt('03T16:50');
  await waitMinutes(1);
  expect(button('Keep open until 17:51')).toBeVisible();
  await returnAt('03T16:35');
  expect(button('Keep open until 17:35')).toBeVisible();
});
