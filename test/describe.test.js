import { format } from 'date-fns/format';
import { setZone } from '../simulator/phone/zone';
import { MINUTE } from '../src/engine';
import { createDescriber } from '../src/i18n/describe';
import { march } from './march';

beforeAll(() => setZone('Europe/Zurich'));

const seenAt = (time, more) => createDescriber({ now: march(time), uses24Hours: true, ...more });

test.each([
  ['01T09:00', 'On call until Mon 8 Mar 08:00'],
  ['01T23:59', 'On call until Mon 8 Mar 08:00'],
  ['02T00:00', 'On call until Mon 08:00'],
])('at %s a shift that ends on Monday the 8th reads "%s"', (time, words) => {
  expect(seenAt(time).reason({ code: 'shift', until: march('08T08:00') })).toBe(words);
});

test('"today" has a capital only where it stands alone', () => {
  const { upcoming, until } = seenAt('02T10:00');
  const times = ['02T17:00', '08T09:00', '09T09:00'].map(march);
  expect(times.map(upcoming)).toEqual(['Today 17:00', 'Mon 09:00', 'Tue 9 Mar 09:00']);
  expect(times.map(until)).toEqual(['today 17:00', 'Mon 09:00', 'Tue 9 Mar 09:00']);
});

test.each([
  [undefined, 'Mon 29 Mar – Sun 2 Jan 2028'],
  ['CH', 'Mon 29 Mar – Sun 2 Jan 2028'],
  ['US', 'Mon, Mar 29 – Sun, Jan 2, 2028'],
])('dates in the region %s read "%s"', (region, words) => {
  expect(seenAt('02T10:00', { region }).dates({ startDate: '2027-03-29', endDate: '2028-01-02' })).toBe(
    words,
  );
});

test.each([
  [true, 'EEE d MMM HH:mm'],
  [false, 'EEE d MMM h:mm a'],
])('times through a year agree with date-fns, with 24 hours %s', (uses24Hours, pattern) => {
  const { dateAndTime } = seenAt('02T10:00', { uses24Hours });
  const instants = Array.from({ length: 700 }, (_, step) => Date.UTC(2027, 0, 1) + step * 743 * MINUTE);
  expect(instants.map(dateAndTime)).toEqual(instants.map((instant) => format(instant, pattern)));
});
