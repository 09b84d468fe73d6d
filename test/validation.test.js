import { strings } from '../src/i18n/strings';
import { span } from './march';
import { onboarded } from './onboardedApp';

const shift = span('03T18:00', '03T19:00');

test.each([
  ['saveShift', span('03T18:00', '03T18:00'), 'shiftOrder'],
  ['saveShift', { ...shift, start: NaN }, 'timeMissing'],
  ['saveShift', { ...shift, note: '📟'.repeat(81) }, 'noteTooLong'],
  ['saveDayOff', { startDate: '2027-03-04', endDate: '2027-03-03' }, 'dateOrder'],
  ['saveDayOff', { startDate: '2027-02-29' }, 'dateMissing'],
  ['saveDayOff', { startDate: '2027-03-04', label: 'x'.repeat(81) }, 'labelTooLong'],
  ['changeWorkDays', [{ weekday: 1, startMin: 22 * 60, endMin: 6 * 60 }], 'hoursOrder'],
  ['addKeyword', { kind: 'oncall', text: ' \u200B\n' }, 'keywordEmpty'],
  ['addKeyword', { kind: 'oncall', text: 'x'.repeat(41) }, 'keywordTooLong'],
  ['addKeyword', { kind: 'vacation', text: 'ON\u2013CALL ' }, 'keywordDuplicate'],
  ['changeCalendarSettings', { meetingLeadMin: 31 }, 'leadOutOfRange'],
  ['changeCalendarSettings', { holidayCalendarId: 'work' }, 'sameCalendar'],
])('%s(%j) is refused as %s, and changes nothing', async (action, input, problem) => {
  const { app } = await onboarded();
  const { records } = app.state();
  const message = strings.problems[problem];
  expect(await app.act(action, input)).toMatchObject({ ok: false, message });
  expect(app.toasts).toEqual([message]);
  expect(app.state().records).toBe(records);
});

test.each(['(P1)', 'c++', '[a-z]+', '.*'])('the keyword %s is plain text', async (text) => {
  const { app } = await onboarded([
    { title: `Rota ${text}`, ...shift },
    { title: 'Rota P1 cc', ...shift },
  ]);
  await app.act('addKeyword', { kind: 'oncall', text });
  expect(app.state().entries.map(({ kind }) => kind)).toEqual(['oncall', 'meeting']);
});
