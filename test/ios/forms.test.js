import { screen } from '@testing-library/react-native';
import { march } from '../march';
import { button, onboard, openTab, tap, turnWheel } from './user';

async function openSchedule() {
  await onboard();
  await openTab('Schedule');
}

/** Turns a field's wheel through each value, and gives what another field reads after each. */
async function readingsOf(other, field, values) {
  const readings = [];
  await tap(new RegExp(`^${field}, `));
  for (const value of values) {
    await turnWheel(value);
    readings.push(button(new RegExp(`^${other}, `)).props.accessibilityLabel.slice(other.length + 2));
  }
  return readings;
}

test('a saved shift’s end stays put while it is after the start', async () => {
  await openSchedule();
  await tap('Add shift');
  expect(await readingsOf('End', 'Start', ['2027-03-05 18:00'])).toEqual(['Sat 6 Mar 08:00']);
  await tap('Save');
  await tap(/^Edit On-call shift/);
  expect(
    await readingsOf('End', 'Start', ['2027-03-05 16:00', '2027-03-06 08:00', '2027-03-05 20:00']),
  ).toEqual(['Sat 6 Mar 08:00', 'Sat 6 Mar 22:00', 'Sat 6 Mar 08:00']);
});

test('a vacation keeps its length when its first day passes its last, also as the clocks change', async () => {
  const days = (...dates) => dates.map((date) => `2027-03-${date} 00:00`);
  await openSchedule();
  await tap('Add day off');
  expect(await readingsOf('Last day', 'First day', days(22))).toEqual(['Mon 22 Mar']);
  await readingsOf('First day', 'Last day', days(26));
  expect(await readingsOf('Last day', 'First day', days(25, 26, 27, 26, 22))).toEqual([
    'Fri 26 Mar',
    'Fri 26 Mar',
    'Wed 31 Mar',
    'Fri 26 Mar',
    'Fri 26 Mar',
  ]);
});

test('a saved single day off moves whole', async () => {
  await openSchedule();
  await tap('Add day off');
  await tap('Save');
  await tap('Edit Day off, Wed 3 Mar');
  expect(await readingsOf('Last day', 'First day', ['2027-03-02 00:00'])).toEqual(['Tue 2 Mar']);
});

test('a new day off is today until today’s work hours are over', async () => {
  await openSchedule();
  for (const [now, firstDay] of [
    ['03T06:30', 'Wed 3 Mar'],
    ['03T16:59', 'Wed 3 Mar'],
    ['03T17:00', 'Thu 4 Mar'],
    ['07T10:00', 'Mon 8 Mar'],
  ]) {
    jest.setSystemTime(march(now));
    await tap('Add day off');
    expect(button(`First day, ${firstDay}`)).toBeVisible();
    await tap('Cancel');
  }
});

test('one day’s hours can be used for all workdays, and days that are off stay off', async () => {
  await openSchedule();
  await tap('Friday', 'switch');
  await tap('Monday hours, 09:00 – 17:00');
  await tap('Start, 09:00');
  await turnWheel('07:30');
  await tap('Use for all workdays', 'switch');
  await tap('Save');
  expect(screen.getAllByRole('button', { name: /hours, 07:30 – 17:00$/ })).toHaveLength(4);
  expect(screen.getAllByRole('button', { name: /hours, Off$/ })).toHaveLength(3);
});
