import { allDay, timed } from './march';
import { addRota, onboarded } from './onboardedApp';

function classOf({ app }) {
  const [{ kind, why, hidden }] = app.state().entries;
  return `${kind} ${why}${hidden ? ', hidden' : ''}`;
}
const evening = (title, more) => timed(title, '03T18:00', '03T19:00', more);

test.each([
  [evening('Abgesagt: Pikett'), 'ignored cancelled'],
  [evening('ANNULE\u0301\u00A0: Point'), 'ignored cancelled'],
  [evening('[canceled] Sync'), 'ignored cancelled'],
  [evening('Refusé: Sync'), 'ignored declined'],
  [evening('[Abgelehnt] Sync'), 'ignored declined'],
  [evening('Following: Town hall', { free: true }), 'ignored followed'],
  [evening('Following: up'), 'meeting single'],
  [evening('Declined payments: review'), 'meeting single'],
  [evening('Sync [cancelled orders]'), 'meeting single'],

  [allDay('Launch week: no PTO', '03'), 'ignored dayLong'],
  [allDay('NOT\u2011on\u2011call', '03'), 'ignored dayLong'],
  [allDay('no_oncall', '03'), 'ignored dayLong'],
  [allDay('Vacation, not on call', '03'), 'vacation keyword'],
  [allDay('Not on call Monday, on call Tuesday', '03'), 'oncall keyword'],
  [allDay('Cannot on call', '03'), 'oncall keyword'],
  [allDay('Ops NO - On call', '03'), 'oncall keyword'],

  [evening('Holiday release go/no-go', { invited: true }), 'meeting single'],
  [evening('Holiday planning', { organised: true, repeats: true }), 'meeting routine'],
  [evening('Lead OOO', { invited: true, free: true }), 'ignored tooShort'],
  [
    timed('Holiday campaign workshop', '03T09:00', '03T17:00', { invited: true }),
    'vacation invitation, hidden',
  ],
  [allDay('OOO', '03', { unanswered: true }), 'vacation invitation, hidden'],

  [allDay('PTO 1/2 day', '03'), 'vacation partDay, hidden'],
  [allDay('Vacation (1/2-day)', '03'), 'vacation partDay, hidden'],
  [allDay('PTO 1/2', '03'), 'vacation keyword'],
  [allDay('PTO ½', '03'), 'vacation partDay, hidden'],
  [allDay('Urlaub (0,5 Tage)', '03'), 'vacation partDay, hidden'],
  [allDay('Half-day PTO', '03'), 'vacation partDay, hidden'],
  [allDay('PTO', '03', { notes: 'Part Day - Morning' }), 'vacation partDay, hidden'],
  [allDay('PTO (half day)', '03', { end: '2027-03-04' }), 'vacation keyword'],
  [timed('PTO (half day)', '03T13:00', '03T17:00'), 'vacation keyword'],
  [allDay('Vacation, 10.5 days left', '03'), 'vacation keyword'],
  [allDay('Vacation', '03', { notes: 'Local Holiday - Fair' }), 'vacation keyword'],
  ...[
    'PTO - Afternoon',
    'PTO (morning) 🌅',
    'OOO AM',
    'OOO from 2pm',
    'PTO (p.m.)',
    'Urlaub vormittags',
    'Ferien, nachmittags',
    'Urlaub (halbtags)',
    'PTO 4h',
    'PTO - 3.5 hours',
    'Urlaub (4 Std.)',
    'PTO 3h30',
  ].map((title) => [allDay(title, '03'), 'vacation partDay, hidden']),
  ...[
    'Vacation in Vietnam',
    'Urlaub am See',
    'Urlaub am 3.3.',
    'PTO 7.25h',
    'PTO 14h',
    'Vacation 2 Hawaii',
  ].map((title) => [allDay(title, '03'), 'vacation keyword']),
  [allDay('PTO - Afternoon', '03', { end: '2027-03-04' }), 'vacation keyword'],

  ...[
    'OOO - team offsite',
    'OOO (off\u2011site)',
    'Out of office: customer visit',
    'OOO, at a CLIENT',
    'OOO conference',
    'OOO: workshop',
    'OOO training',
    'OOO business trip',
    'OOO / business travel',
    'OOO (WFH)',
    'OOO Dienstreise',
  ].map((title) => [allDay(title, '03', { end: '2027-03-04' }), 'vacation working, hidden']),
  [timed('OOO - workshop', '03T13:00', '03T17:00'), 'vacation working, hidden'],
  [allDay('Vacation, no training', '03'), 'vacation keyword'],
  [allDay('Vacation, restraining order', '03'), 'vacation keyword'],
])('the work event %j is %s', async (event, expected) => {
  expect(classOf(await onboarded([event]))).toBe(expected);
});

test.each([
  [allDay('Annual leave', '03'), 'vacation keyword'],
  [timed('time-off', '03T00:00', '04T00:00'), 'vacation keyword'],
  [allDay('PTO', '03', { invited: true }), 'vacation keyword'],
  [allDay('Annual leave cover', '03'), 'oncall calendar'],
  [timed('Holiday', '03T08:00', '03T20:00'), 'oncall calendar'],
  [allDay('🌴 Annual Leave (7.5h)', '03'), 'vacation keyword'],
  [allDay('PTO [8 hours] ✅', '03'), 'vacation keyword'],
  [allDay('Annual Leave (12.5h)', '03'), 'vacation keyword'],
  [allDay('Annual Leave (3.75h)', '03'), 'vacation partDay, hidden'],
  [allDay('PTO [4 hours]', '03'), 'vacation partDay, hidden'],
  [allDay('Annual leave (0.5 days)', '03'), 'vacation partDay, hidden'],
  [timed('Vacation', '03T00:00', '03T23:59'), 'vacation keyword'],
  ...[
    'Holiday (8h)',
    'Vacation (1 day)',
    'Urlaub (7,5 Std.)',
    'PTO (7h 30m)',
    'PTO (24 days)',
    'PTO (7h30)',
  ].map((title) => [allDay(title, '03'), 'vacation keyword']),
  [allDay('Annual leave (½ day)', '03'), 'vacation partDay, hidden'],
  ...[
    'Holiday (primary)',
    'Holiday (2nd on call)',
    'Holiday (24h)',
    'Holiday [24.0 hours]',
    'Holiday (24-hour)',
    'Holiday #2',
    'Holiday (2)',
    '2. Holiday',
    'Holiday (8h) #2',
    'Holiday (12h call)',
    'Holiday 08:00-08:00',
    'Holiday (08:00-08:00)',
  ].map((title) => [allDay(title, '03'), 'oncall calendar']),
  [timed('Holiday', '03T08:00', '04T08:00'), 'oncall calendar'],
  [timed('Holiday', '03T00:00', '04T00:00'), 'vacation keyword'],
  // Midnight to midnight in UTC.
  [timed('Holiday', '03T01:00', '04T01:00'), 'vacation keyword'],
  [timed('Holiday', '03T09:00', '05T17:00'), 'vacation keyword'],
  [timed('Vacation', '03T08:00', '04T08:00'), 'vacation keyword'],
  ...[
    'Free Day',
    'No Call Request',
    'no-call',
    'Days off',
    'Off day',
    'Sick leave',
    'Not on call',
    'No duty',
  ].map((title) => [allDay(title, '03'), 'ignored restDay']),
  ...['Off', 'DAY OFF', 'off-duty', '- Rest day -', '(frei)', 'Leave (8h)', 'Repos 😴'].map((title) => [
    allDay(title, '03'),
    'ignored restDay',
  ]),
  [timed('Off', '03T00:00', '03T23:59:59'), 'ignored restDay'],
  [timed('Off', '03T08:00', '03T20:00'), 'oncall calendar'],
  ...['Off-site cover', 'Not off', '📟', '24', undefined].map((title) => [
    allDay(title, '03'),
    'oncall calendar',
  ]),
  [allDay('Canceled: Primary', '03'), 'ignored cancelled'],
])('the roster’s event %j is %s', async (event, expected) => {
  const phone = await onboarded();
  await addRota(phone.app, [event]);
  expect(classOf(phone)).toBe(expected);
});

test.each([
  ['Observance\nTo hide these, see Google Calendar Settings', 'observance'],
  ['Gedenktag\nZum Ausblenden: Google Kalender-Einstellungen', 'observance'],
  ['祭日\r\n非表示にするにはGoogle カレンダーの設定へ', 'observance'],
  ['Observance', 'observance'],
  ['Observance in Ontario', 'observance'],
  ['State Observance - A day for kites.', 'observance'],
  ['Public holiday in Bavaria, Saxony', 'regional'],
  ['Common local holiday - A fair.', 'regional'],
  ['Provincial Public Sector Holiday - A fair.', 'regional'],
  [' Autonomous Community Holiday\n', 'regional'],
  ['Statutory Half Day - From noon.', 'partDay'],
  ['Public holiday', null],
  ['Gesetzlicher Feiertag', null],
  ['Federal Holiday - An observance of peace.', null],
  ['National/Legal Holiday - The state - and all of it - rests.', null],
  ['Closed in observance of Lake Day', null],
  ['Closed by state law', null],
  ['Office closed\nJoin with Google Meet: https://meet.google.example', null],
  [undefined, null],
])('a holiday with the notes %j starts hidden as %s', async (notes, why) => {
  const phone = await onboarded([], [allDay('Lake Day', '03', { notes })]);
  expect(classOf(phone)).toBe(why ? `holiday ${why}, hidden` : 'holiday calendar');
});

test.each([
  ['Kite Day [Not a Public Holiday]', 'holiday observance, hidden'],
  ['Feast (regional holiday)', 'holiday regional, hidden'],
  ['Eve (half-day)', 'holiday partDay, hidden'],
  ['Eve (afternoon)', 'holiday partDay, hidden'],
  ['State Day', 'holiday calendar'],
  ['Staff Training Day', 'holiday calendar'],
])('a holiday titled %j is %s', async (title, expected) => {
  expect(classOf(await onboarded([], [allDay(title, '03')]))).toBe(expected);
});
