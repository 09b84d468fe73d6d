import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setZone } from '../simulator/phone/zone';
import { icsEvents } from '../simulator/runner/icsEvents';
import { march, span } from './march';

const CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
UID:rota
DTSTART;TZID=Europe/Zurich:20270302T180000
DTEND;TZID=Europe/Zurich:20270303T080000
RRULE:FREQ=WEEKLY;COUNT=3
EXDATE;TZID=Europe/Zurich:20270309T180000
SUMMARY:On\u0020
 call\\, Zürich
END:VEVENT
BEGIN:VEVENT
UID:away
DTSTART;VALUE=DATE:20270304
DTEND;VALUE=DATE:20270306
SUMMARY:OOO
END:VEVENT
END:VCALENDAR
`;

const folder = mkdtempSync(path.join(tmpdir(), 'work-blocker-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(text) {
  setZone('Europe/Zurich');
  const file = path.join(folder, 'calendar.ics');
  writeFileSync(file, text);
  return icsEvents(file)(new Date(march('01T00:00')), new Date(march('20T00:00')));
}

test.each([
  ['LF', CALENDAR],
  ['CRLF and a byte order mark', `\uFEFF${CALENDAR.replaceAll('\n', '\r\n')}`],
  ['CR', CALENDAR.replaceAll('\n', '\r')],
  ['blank lines', CALENDAR.replaceAll('\n', '\n  \n')],
  ['trailing spaces', CALENDAR.replace(/\n(?! )/g, '  \n')],
])('a calendar with %s gives its occurrences and inclusive dates', (_, text) => {
  expect(read(text)).toMatchObject([
    { id: 'rota', title: 'On call, Zürich', ...span('02T18:00', '03T08:00') },
    { id: 'rota', title: 'On call, Zürich', ...span('16T18:00', '17T08:00') },
    { title: 'OOO', allDay: true, start: '2027-03-04', end: '2027-03-05' },
  ]);
});

test('a file that is no calendar is refused', () => {
  expect(() => read('<html>')).toThrow('is not an iCalendar file');
});
