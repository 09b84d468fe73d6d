import { seededRandom } from '../simulator/lives/seededRandom';
import { setZone } from '../simulator/phone/zone';
import { classifyEvents, DAY, findingsOf, HOUR, localDate, MINUTE, scheduleWith } from '../src/engine';

function clockChanges() {
  const days = Array.from({ length: 365 }, (_, day) => Date.UTC(2027, 0, day + 1));
  const changes = days.filter(
    (day) => new Date(day).getTimezoneOffset() !== new Date(day + DAY).getTimezoneOffset(),
  );
  return changes.length > 0 ? changes : [days[90], days[270]];
}

/** Crowded rules and timed events, shortly before the year's first (even seeds) or second clock change. Sets the zone. */
export function randomRules(zone, seed) {
  setZone(zone);
  const { between, chance, listOf, oneOf } = seededRandom(seed * 1000 + zone.length);
  const now = clockChanges()[seed % 2] - between(0, 10 * 1440) * MINUTE;
  const someTime = () => now + between(-2 * 96, 14 * 96) * 15 * MINUTE;
  const spans = (longest) =>
    listOf(between(0, 6), someTime).map((start) => ({
      start,
      end: start + between(1, longest) * 5 * MINUTE,
    }));
  const dates = () =>
    listOf(between(0, 2), someTime).map((from) => ({
      startDate: localDate(from),
      endDate: localDate(from + between(0, 2) * DAY),
    }));
  const workDays = listOf(7, (index) => {
    // Edges in the small hours and at midnight meet the skipped and repeated times.
    const startMin = oneOf([0, between(0, 240), between(0, 1439)]);
    const endMin = Math.min(1440, startMin + oneOf([between(1, 200), between(1, 1440), 1440]));
    return { weekday: index + 1, enabled: chance(85), startMin, endMin };
  });
  const override = chance(50)
    ? { kind: oneOf(['allow', 'block']), start: now, until: now + between(1, 30) * HOUR }
    : null;
  return {
    now,
    rules: {
      workDays,
      shifts: spans(200),
      meetings: spans(24),
      daysOff: dates(),
      holidays: dates(),
      override,
    },
    calendar: {
      vacations: spans(oneOf([100, 900])),
      feasts: spans(150),
      routine: [...spans(24), ...spans(24)],
    },
  };
}

/** The engine's schedule for what `randomRules` gave, with all that is not manual as calendar events. */
export function scheduleOf({ rules, calendar }) {
  const asEvents = (list, fields) => list.map((event) => ({ title: 'Event', ...event, ...fields }));
  const eventsByRole = {
    holiday: [...asEvents(rules.holidays, { allDay: true }), ...asEvents(calendar.feasts)],
    work: [
      ...asEvents(rules.meetings),
      ...asEvents(calendar.routine, { repeats: true }),
      ...asEvents(calendar.vacations, { title: 'OOO' }),
    ],
  };
  const keywords = [{ kind: 'vacation', text: 'OOO' }];
  const entries = Object.entries(eventsByRole).flatMap(([role, events]) =>
    classifyEvents({ ...rules, role, events, keywords }),
  );
  const findings = findingsOf({ entries, meetingsOpen: true });
  return scheduleWith({ ...rules, findings, meetingsOpen: true, meetingLeadMin: 0 });
}
