import { setZone } from '../simulator/phone/zone';
import { endAfterMove, proposeShift, proposeShiftOn } from '../src/engine';
import { allDay, march, span, timed } from './march';
import { onboarded } from './onboardedApp';

const week = (hours) => [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, ...hours }));

test.each([
  ['at night', '03T03:05:30', {}, span('03T03:05', '03T09:00')],
  ['in work hours', '03T10:00', {}, span('03T17:00', '04T09:00')],
  ['on Friday', '05T10:00', {}, span('05T17:00', '08T09:00')],
  [
    'on call',
    '03T10:00',
    { events: [timed('Pikett', '03T17:00', '03T22:00')] },
    span('03T22:00', '04T09:00'),
  ],
  [
    'four days before work',
    '04T09:00',
    { events: [allDay('OOO', '04', { end: '2027-03-05' })] },
    span('04T09:00', '08T09:00'),
  ],
  [
    'a minute earlier',
    '04T08:59',
    { events: [allDay('OOO', '04', { end: '2027-03-05' })] },
    span('04T08:59', '04T09:00'),
  ],
  [
    'before a vacation',
    '03T10:00',
    { events: [allDay('OOO', '04', { end: '2027-03-12' })] },
    span('03T17:00', '04T09:00'),
  ],
  ['with no workday', '03T10:00', { days: week({ enabled: false }) }, span('03T10:00', '04T09:00')],
  [
    'with no block',
    '03T10:00',
    { days: week({ enabled: true, startMin: 0, endMin: 0 }) },
    span('03T18:00', '04T09:00'),
  ],
])('a new shift %s', async (_, time, { events, days = [] }, expected) => {
  const { app } = await onboarded(events);
  await app.act('changeWorkDays', days);
  expect(proposeShift(app.state().schedule, march(time))).toEqual(expected);
});

test.each([
  ['the week before', '05T18:00', '06T08:00'],
  ['a later hour', '12T22:00', '13T08:00'],
  ['the night on which the clocks go forward', '27T18:00', '28T07:00'],
])('a night that is moved to %s keeps its end on the wall clock', (_, to, end) => {
  setZone('Europe/Zurich');
  expect(endAfterMove(span('12T18:00', '13T08:00'), march(to))).toBe(march(end));
});

test('a start that passes the end on the same date keeps the length', () => {
  expect(endAfterMove(span('12T03:00', '12T09:00'), march('12T09:00'))).toBe(march('12T15:00'));
});

test.each([
  ['its own evening before', span('13T02:00', '13T08:00'), '12T18:00'],
  ['two evenings before', span('13T09:00', '15T09:00'), '11T18:00'],
  ['the morning of its last day', span('02T17:00', '13T17:00'), '13T09:00'],
])('a start that is moved to %s leaves the end alone', (_, shift, to) => {
  expect(endAfterMove(shift, march(to))).toBe(shift.end);
});

test.each([
  ['a late meeting', [timed('Sync', '10T19:00', '10T20:00')], span('10T20:00', '11T09:00')],
  ['one day off', [allDay('OOO', '10')], span('10T09:00', '11T09:00')],
  ['a long vacation', [allDay('OOO', '08', { end: '2027-03-19' })], span('10T09:00', '11T09:00')],
  ['no block', [timed('Pikett', '08T09:00', '15T09:00')], span('10T18:00', '11T09:00')],
])('a new shift on another date, which has %s', async (_, events, expected) => {
  const { app } = await onboarded(events);
  expect(proposeShiftOn(app.state().schedule, march('10T03:05'))).toEqual(expected);
});
