import { z } from 'zod';
import { ROLES } from '../../src/constants/calendarRoles';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

function isZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

const zone = z.string().refine(isZone, 'expected a time zone such as Europe/Zurich');
const date = z.iso.date('expected a date such as 2027-03-01');
const time = z
  .string()
  .refine(
    (text) =>
      /^.{10}[T ]\d\d:\d\d/.test(text) &&
      date.safeParse(text.slice(0, 10)).success &&
      !isNaN(Date.parse(text)),
    'expected a time such as 2027-03-01T10:00',
  );
const timeOfDay = z
  .string()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, 'expected a time from 00:00 to 24:00');
const count = z.int().min(0).max(10_000).optional();
const flag = z.boolean().optional();
const share = z.number().min(0).max(1);
const role = z.enum(ROLES);

const eventFields = {
  title: z.string().nullish(),
  id: z.string().optional(),
  status: z.string().optional(),
  notes: z.string().nullish(),
  free: flag,
  repeats: flag,
  invited: flag,
  unanswered: flag,
  declined: flag,
  organised: flag,
};
const events = z.array(
  z.discriminatedUnion('allDay', [
    z.strictObject({ ...eventFields, allDay: z.literal(true), start: date, end: date.optional() }),
    z.strictObject({ ...eventFields, allDay: z.literal(false).optional(), start: time, end: time }),
  ]),
);

const entryFields = {
  title: z.string(),
  on: date.optional(),
  until: date.optional(),
  role: role.optional(),
  invited: flag,
};

const STEP_FIELDS = {
  use: {},
  quit: {},
  restart: {},
  travel: { zone },
  setClock: { to: time },
  revoke: {},
  approve: {},
  denyCalendar: {},
  editCalendar: { role, events },
  deleteCalendar: { role },
  resyncCalendar: { role },
  emptyListing: { on: z.boolean() },
  open: {},
  onboard: {},
  grant: {},
  pick: { apps: count, categories: count, websites: count, cancel: flag },
  hours: { days: z.partialRecord(z.enum(WEEKDAYS), z.tuple([timeOfDay, timeOfDay])) },
  addOnCall: { start: time, end: time, note: z.string().optional() },
  addDayOff: { from: date, to: date.optional(), label: z.string().optional() },
  allow: {},
  blockNow: {},
  cancelOverride: {},
  reset: {},
  calendar: { role, events: events.optional(), ics: z.string().optional(), subscribed: flag },
  meetings: { leadMin: z.number().optional() },
  addKeyword: { kind: z.enum(['oncall', 'vacation']), text: z.string() },
  hide: entryFields,
  unhide: entryFields,
};

const EXPECTABLE = ['shielded', 'activities', 'faults', 'refused', 'status', 'reason', 'next', 'selection'];
const everyStep = {
  at: time.optional(),
  about: z.string().optional(),
  expect: z.partialRecord(z.enum(EXPECTABLE), z.json()).optional(),
};

const step = z
  .discriminatedUnion(
    'do',
    Object.entries(STEP_FIELDS).map(([name, fields]) =>
      z.strictObject({ do: z.literal(name), ...everyStep, ...fields }),
    ),
  )
  .refine(
    (parsed) => parsed.do !== 'calendar' || !parsed.events !== !parsed.ics,
    'expected either events or ics',
  );

// The fields of Switches.swift.
const switches = z.strictObject({
  seed: z.int().min(0),
  dropCallbacks: share,
  doubleCallbacks: share,
  reorderCallbacks: z.boolean(),
  earlySeconds: z.number().min(0).max(60),
  endLostAfterRestart: z.boolean(),
  farStartsNeverFire: z.boolean(),
  spentActivitiesDeleted: z.boolean(),
  zoneFixed: z.boolean(),
  datedZoneFloats: z.boolean(),
  tooTightMinutes: z.number().min(0),
  monitorCannotRegister: z.boolean(),
  sameNameStartHangs: z.boolean(),
  activitiesHangInMonitor: z.boolean(),
  echoHangs: z.boolean(),
  killAfterShieldWrite: share,
  filesUnreadable: share,
  appGroupMissing: z.boolean(),
  appGroupReadOnly: z.boolean(),
  statusNeverSettles: z.boolean(),
  staleStatusAfterRevoke: z.boolean(),
  startSucceedsWhenRevoked: z.boolean(),
});

const scenario = z.strictObject({
  about: z.string().optional(),
  zone,
  phone: switches.partial().optional(),
  steps: z.array(step).min(1),
});

/** Throws an error that names the step and the cause. */
export function parseScenario(bytes) {
  const { data, error } = scenario.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (data) return data;
  const [{ path, message }] = error.issues;
  const inStep = path[0] === 'steps' && path.length > 1;
  const place = inStep ? [`step ${path[1]}`, path.slice(2).join('.')] : [path.join('.')];
  throw new Error([...place, message].filter(Boolean).join(': '));
}
