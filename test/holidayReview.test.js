import { seededRandom } from '../simulator/lives/seededRandom';
import { holidaysToReview, ownScope } from '../src/store/hidingSelectors';
import { allDay, timed } from './march';
import { hiddenOf, onboarded, relaunch } from './onboardedApp';

const REGIONAL = 'Public holiday in Wales';
const rowsOf = (app) => holidaysToReview(app.state().entries, app.state().moment.at);
const toggle = (app, index) => app.act('toggleHoliday', rowsOf(app)[index], rowsOf(app));
const bankHoliday = (start, notes) => ({ title: 'Bank Holiday', allDay: true, start, notes });

async function hiddenNextYear({ app, clock }) {
  clock.now = Date.parse('2028-04-01T12:00');
  await relaunch(app);
  return hiddenOf(app);
}

test('the review lists every coming holiday, also on a free day', async () => {
  const { app } = await onboarded(
    [allDay('OOO', '04')],
    [
      allDay('Yesterday', '01'),
      allDay('Observed', '03', { notes: 'Observance' }),
      timed('Half day', '05T12:00', '05T17:00'),
      allDay('Weekend', '06', { end: '2027-03-07' }),
      allDay('Called off', '09', { status: 'cancelled' }),
      timed('Saturday in UTC', '13T01:00', '14T01:00'),
    ],
  );
  expect(rowsOf(app)).toMatchObject([
    { title: 'Observed', hidden: true },
    { title: 'Half day', hidden: false },
    { title: 'Weekend', hidden: false },
    { title: 'Saturday in UTC', hidden: false },
  ]);
});

test.each([
  ['unticked', (app) => toggle(app, 0)],
  ['hidden', (app) => app.act('hide', ownScope(app.state().entries[0], app.state()))],
])('a Saturday’s holiday with times that is %s does not block next year’s Monday', async (_, reject) => {
  const fair = (date) => ({
    title: 'Fair',
    start: Date.parse(`${date}T09:00`),
    end: Date.parse(`${date}T17:00`),
  });
  const phone = await onboarded([], [fair('2027-05-01'), fair('2028-05-01')]);
  await reject(phone.app);
  expect(await hiddenNextYear(phone)).toEqual([true]);
});

const [NATIONAL, BOTH_REGIONAL, MIXED] = [[], [REGIONAL, REGIONAL], [undefined, REGIONAL]];

test.each([
  ['one is unticked', NATIONAL, [0], [true, false], [false, false]],
  ['both are unticked', NATIONAL, [0, 1], [true, true], [true, true]],
  ['one is ticked again', NATIONAL, [0, 1, 0], [false, true], [false, false]],
  ['both are ticked again', NATIONAL, [0, 1, 0, 1], [false, false], [false, false]],
  ['one regional one is ticked', BOTH_REGIONAL, [1], [true, false], [true, true]],
  ['both regional ones are ticked', BOTH_REGIONAL, [1, 0], [false, false], [false, false]],
  ['the regional one is ticked', MIXED, [1], [false, false], [false, false]],
  ['the regional one is ticked and unticked', MIXED, [1, 1], [false, true], [false, true]],
  ['the national one is unticked and ticked', MIXED, [0, 0], [false, true], [false, true]],
])('of two Bank Holidays, %s', async (_, [first, second], taps, thisYear, nextYear) => {
  const inYear = (year) => [bankHoliday(`${year}-05-03`, first), bankHoliday(`${year}-08-30`, second)];
  const phone = await onboarded([], [...inYear(2027), ...inYear(2028)]);
  for (const index of taps) await toggle(phone.app, index);
  expect([hiddenOf(phone.app), await hiddenNextYear(phone)]).toEqual([thisYear, nextYear]);
});

test('ticks that come faster than the list is drawn all count', async () => {
  const { app } = await onboarded(
    [],
    ['2027-05-03', '2027-05-31', '2027-08-30'].map((date) => bankHoliday(date)),
  );
  const rows = rowsOf(app);
  await Promise.all([0, 1].map((index) => app.act('toggleHoliday', rows[index], rows)));
  expect(hiddenOf(app)).toEqual([true, true, false]);
});

test.each([0, 1, 2, 3, 4, 5])(
  'the same ticks, in any order, give the same marks, with seed %i',
  async (seed) => {
    const { between, chance, listOf, oneOf } = seededRandom(seed);
    const holidays = listOf(7, (index) =>
      allDay(oneOf(['Bank Holiday', 'BANK  holiday', 'Lake Day', 'Fair']), `1${index}`, {
        notes: chance(35) ? REGIONAL : undefined,
      }),
    );
    const { app } = await onboarded([], holidays);

    async function marksAfterDetourTo(wanted) {
      for (let taps = between(0, 12); taps > 0; taps -= 1) await toggle(app, between(0, 6));
      const wrongRows = () =>
        wanted.flatMap((hidden, index) => (hidden === hiddenOf(app)[index] ? [] : index));
      for (let left = wrongRows().length; left > 0; left -= 1) await toggle(app, oneOf(wrongRows()));
      expect(hiddenOf(app)).toEqual(wanted);
      return new Set(app.state().records.marks);
    }

    const asStarted = hiddenOf(app);
    for (let round = 0; round < 4; round += 1) {
      const wanted = listOf(7, () => chance(50));
      expect(await marksAfterDetourTo(wanted)).toEqual(await marksAfterDetourTo(wanted));
    }
    expect(await marksAfterDetourTo(asStarted)).toEqual(new Set());
  },
);
