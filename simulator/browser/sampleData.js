import { addDays } from 'date-fns/addDays';
import { localDate } from '../../src/engine';

/** What the simulated picker offers. Tests look for these names wherever the app can write. */
export const PICKER_ITEMS = [
  { id: 1, kind: 'app', name: 'Quokka Mail' },
  { id: 2, kind: 'app', name: 'Quokka Chat' },
  { id: 3, kind: 'app', name: 'Quokka Tickets' },
  { id: 4, kind: 'category', name: 'Quokka Office apps' },
  { id: 5, kind: 'website', name: 'wiki.quokka.example' },
  { id: 6, kind: 'website', name: 'crm.quokka.example' },
];

export function sampleCalendars(now) {
  const at = (days, hours, minutes = 0) => addDays(now, days).setHours(hours, minutes, 0, 0);
  const date = (days) => localDate(at(days, 12));
  const work = [
    { title: 'Stand-up', start: at(1, 9, 30), end: at(1, 9, 45), repeats: true },
    { title: 'Sync with Sydney', start: at(1, 19), end: at(1, 19, 30) },
    { title: 'Town hall', start: at(2, 18), end: at(2, 19), declined: true },
    { title: 'Pikett', start: at(3, 18), end: at(5, 8) },
    { title: 'OOO dentist', start: at(6, 15), end: at(6, 16) },
    { title: 'Team lead OOO', allDay: true, start: date(8), invited: true, free: true },
    { title: 'Vacation', allDay: true, start: date(9), end: date(11) },
  ];
  const holidays = [
    { title: 'National Day', allDay: true, start: date(7) },
    ...[30, 32, 34].map((days) => ({ title: 'Bank Holiday', allDay: true, start: date(days) })),
    ...[40, 43].map((days) => ({ title: 'Kite Day', allDay: true, start: date(days), notes: 'Observance' })),
  ];
  const rota = [12, 40, 68].map((days) => ({
    title: 'Storage: primary',
    start: at(days, 17),
    end: at(days + 3, 9),
  }));
  return [
    { id: 'work', title: 'Work', account: 'Sample', events: work },
    { id: 'holidays', title: 'Holidays', account: 'Sample', readOnly: true, events: holidays },
    { id: 'rota', title: 'Rota', account: 'Sample', readOnly: true, events: rota },
  ];
}
