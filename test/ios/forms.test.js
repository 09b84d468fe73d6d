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

test('a night that is moved to the week before is one night, and keeps its end for another time of day', async () => {
  await openSchedule();
  await tap('Add shift');
  expect(await readingsOf('End', 'Start', ['2027-03-11 18:00'])).toEqual(['Fri 12 Mar 09:00']);
  await tap('Save');
  await tap(/^Edit On-call shift/);
  expect(await readingsOf('End', 'Start', ['2027-03-04 17:00', '2027-03-04 22:00'])).toEqual([
    'Fri 5 Mar 09:00',
    'Fri 5 Mar 09:00',
  ]);
  expect(screen.getByText('Lasts 11 hours.')).toBeVisible();
});

test('an end that was set before the start waits for the start', async () => {
  await openSchedule();
  await tap('Add shift');
  await readingsOf('End', 'Start', ['2027-03-12 18:00']);
  await readingsOf('Start', 'End', ['2027-03-08 09:00']);
  expect(await readingsOf('End', 'Start', ['2027-03-07 18:00', '2027-03-05 18:00'])).toEqual([
    'Mon 8 Mar 09:00',
    'Mon 8 Mar 09:00',
  ]);
  expect(screen.getByText('Lasts 2 days 15 hours.')).toBeVisible();
});

const days = (...dates) => dates.map((date) => `2027-03-${date} 00:00`);

test('a day off is one date until a range is asked for, and a first day that passes the last leaves no trace', async () => {
  await openSchedule();
  await tap('Add day off');
  await readingsOf('Date', 'Date', days(29));
  await tap('Save');
  await tap('Edit Day off, Mon 29 Mar');
  expect(screen.getByText('Lasts 1 day.')).toBeVisible();
  await tap('Several days', 'switch');
  expect(await readingsOf('Last day', 'First day', days(31, 26))).toEqual(['Wed 31 Mar', 'Mon 29 Mar']);
  expect(screen.getByText('Lasts 4 days.')).toBeVisible();
  await tap('Save');

  await tap('Edit Day off, Fri 26 Mar – Mon 29 Mar');
  await tap('Several days', 'switch');
  await tap('Save');
  expect(button('Edit Day off, Fri 26 Mar')).toBeVisible();
});

test('a day off says so if a shift overrules it', async () => {
  await openSchedule();
  await tap('Add shift');
  await tap('Save');
  await tap('Add day off');
  expect(screen.getByText(/An on-call shift falls in this time/)).toBeVisible();
  await readingsOf('Date', 'Date', days('04'));
  expect(screen.getByText('Lasts 1 day.')).toBeVisible();
});

test('several days off say so if a shift begins on their last day', async () => {
  await openSchedule();
  await tap('Add shift');
  await readingsOf('End', 'Start', ['2027-03-11 18:00']);
  await tap('Save');
  await tap('Add day off');
  await tap('Several days', 'switch');
  await readingsOf('Last day', 'Last day', days(10));
  expect(screen.getByText('Lasts 8 days.')).toBeVisible();
  await turnWheel(...days(11));
  expect(screen.getByText(/An on-call shift falls in this time/)).toBeVisible();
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
    expect(button(`Date, ${firstDay}`)).toBeVisible();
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
