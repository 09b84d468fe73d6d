import { strings } from '../src/i18n/strings';
import { span } from './march';
import { onboarded } from './onboardedApp';

const shift = span('03T18:00', '03T19:00');

test.each([
  ['saveShift', span('03T18:00', '03T18:00'), 'shiftOrder'],
  ['saveShift', span('02T10:00', '02T16:00'), 'shiftOver'],
  ['saveDayOff', { startDate: '2027-02-20', endDate: '2027-03-01' }, 'dayOffOver'],
  ['saveShift', { ...shift, start: NaN }, 'timeMissing'],
  ['saveShift', { ...shift, note: '📟'.repeat(81) }, 'noteTooLong'],
  ['saveDayOff', { startDate: '2027-03-04', endDate: '2027-03-03' }, 'dateOrder'],
  ['saveDayOff', { startDate: '2027-02-29' }, 'dateMissing'],
  ['saveDayOff', { startDate: '2027-03-04', label: 'x'.repeat(81) }, 'labelTooLong'],
  ['changeWorkDays', [{ weekday: 1, startMin: 22 * 60, endMin: 6 * 60 }], 'hoursOrder'],
  ['changeWorkDays', [{ weekday: 1, startMin: 600, endMin: 600 }], 'hoursOrder'],
  ['changeWorkDays', [{ weekday: 1, startMin: NaN }], 'timeMissing'],
  ['changeWorkDays', [{ weekday: 1, endMin: NaN }], 'timeMissing'],
  ['saveShift', { ...shift, end: NaN }, 'timeMissing'],
  ['saveDayOff', { startDate: '2027-03-04', endDate: '' }, 'dateMissing'],
  ['addKeyword', { kind: 'oncall', text: ' \u200B\n' }, 'keywordEmpty'],
  ['addKeyword', { kind: 'oncall', text: 'x'.repeat(41) }, 'keywordTooLong'],
  ['addKeyword', { kind: 'vacation', text: 'ON\u2013CALL ' }, 'keywordDuplicate'],
])('%s(%j) is refused as %s beside its field, and changes nothing', async (action, input, problem) => {
  const { app } = await onboarded();
  const { records } = app.state();
  const refusal = { ok: false, code: problem, message: strings.problems[problem], field: expect.any(String) };
  expect(await app.act(action, input)).toEqual(refusal);
  expect(app.toasts).toEqual([]);
  expect(app.state().records).toBe(records);
});

test.each([
  ['changeMeetings', [{ meetingLeadMin: 31 }], 'leadOutOfRange'],
  ['stepMeetingLead', [-6], 'leadOutOfRange'],
  ['chooseCalendar', ['holiday', { id: 'work' }], 'sameCalendar'],
  ['chooseCalendar', ['oncall', { id: 'feasts' }], 'sameCalendar'],
])('%s(%j) is refused as %s in a toast, and changes nothing', async (action, input, problem) => {
  const { app } = await onboarded();
  const { records } = app.state();
  expect(await app.act(action, ...input)).toMatchObject({ ok: false });
  expect(app.toasts).toEqual([strings.problems[problem]]);
  expect(app.state().records).toBe(records);
});

test.each([
  ['saveShift', span('02T10:00', '02T16:01')],
  ['saveShift', { ...shift, note: '📟'.repeat(80) }],
  ['saveDayOff', { startDate: '2027-02-20', endDate: '2027-03-02' }],
  ['changeWorkDays', [{ weekday: 1, startMin: 0, endMin: 1 }]],
  ['changeWorkDays', [{ weekday: 1, startMin: 1439, endMin: 0 }]],
  ['changeMeetings', { meetingLeadMin: 30 }],
  ['changeMeetings', { meetingLeadMin: 0 }],
])('%s(%j) is just inside its limit', async (action, input) => {
  const { app } = await onboarded();
  expect(await app.act(action, input)).toEqual({ ok: true });
});

test.each(['(P1)', 'c++', '[a-z]+', '.*'])('the keyword %s is plain text', async (text) => {
  const { app } = await onboarded([
    { title: `Rota ${text}`, ...shift },
    { title: 'Rota P1 cc', ...shift },
  ]);
  await app.act('addKeyword', { kind: 'oncall', text });
  expect(app.state().entries.map(({ kind }) => kind)).toEqual(['oncall', 'meeting']);
});

test.each([
  ['İzin', 'izin'],
  ['Bereitschaft β', 'bereitschaft   β'],
  ['Founder’s day', "Founder's day"],
  ['on - duty', 'On duty'],
  ['Rota \u200B', 'Rota'],
])('the keyword %j finds %j', async (text, title) => {
  const { app } = await onboarded([{ title, ...shift }]);
  await app.act('addKeyword', { kind: 'oncall', text });
  expect(app.state().entries.map(({ kind }) => kind)).toEqual(['oncall']);
});

test('a shift without a note has an empty one, and an essay of a title is cut', async () => {
  const { app } = await onboarded([{ title: 'x'.repeat(5000), ...shift }]);
  await app.act('saveShift', shift);
  expect([app.state().records.shifts[0].note, app.state().entries[0].title.length]).toEqual(['', 400]);
});
