import path from 'node:path';
import { allWithTitle, datesOf, fold, isCalledOff, onlyThisOne } from '../../src/engine';
import { icsEvents } from './icsEvents';

const PERSONAL = { id: 'personal', title: 'Personal', account: 'Model phone', events: [] };

const toEvents = (events) =>
  events.map((event) =>
    event.allDay ? event : { ...event, start: Date.parse(event.start), end: Date.parse(event.end) },
  );

const systemOf = (phone) => phone.app.calendar.system;

/** A role's calendar is remembered after it is deleted, since a re-sync brings it back. */
function calendarIn(phone, role) {
  const calendar = systemOf(phone).byRole?.[role];
  if (!calendar) throw new Error(`the phone has no ${role} calendar`);
  return calendar;
}

function putOnPhone(phone, role, calendar) {
  const system = systemOf(phone);
  system.byRole = { ...system.byRole, [role]: calendar };
  system.calendars = [PERSONAL, ...Object.values(system.byRole).filter(({ deleted }) => !deleted)];
}

/** Ids that differ from those of the calendar that had the role before, if one did. */
function newIds(phone, role) {
  const old = systemOf(phone).byRole?.[role];
  const idSuffix = old ? `${old.idSuffix}+` : '';
  return { id: role + idSuffix, idSuffix };
}

export const CALENDAR_PHONE_STEPS = {
  denyCalendar(phone) {
    systemOf(phone).status = 'denied';
  },
  emptyListing(phone, { on }) {
    systemOf(phone).listsNothing = on;
  },
  editCalendar(phone, { role, events }) {
    calendarIn(phone, role).events = toEvents(events);
  },
  deleteCalendar: (phone, { role }) => putOnPhone(phone, role, { ...calendarIn(phone, role), deleted: true }),
  resyncCalendar: (phone, { role }) =>
    putOnPhone(phone, role, { ...calendarIn(phone, role), ...newIds(phone, role), deleted: false }),
};

function isMeant(entry, { title, on, until, role, invited }) {
  const { startDate, endDate } = entry.startDate ? entry : datesOf(entry);
  const wanted = [
    [fold(title), entry.foldedTitle],
    [on, startDate],
    [until, endDate],
    [role, entry.role],
    [invited, entry.origin === 'invitation'],
  ];
  return !isCalledOff(entry) && wanted.every(([given, actual]) => given === undefined || given === actual);
}

const tapping =
  (action) =>
  async ({ app }, step) => {
    const scopeOf = step.on ? onlyThisOne : allWithTitle;
    let result = { ok: false };
    for (const { key } of app.state().entries.filter((listed) => isMeant(listed, step))) {
      const entry = app.state().entries.find((listed) => listed.key === key);
      // An earlier "All with this title" may have turned this entry's button into its opposite.
      const isDone = result.ok && entry.hidden === (action === 'hide');
      if (!isDone) result = await app.act(action, scopeOf(entry), entry);
    }
    return result;
  };

export const CALENDAR_APP_STEPS = {
  async calendar(phone, { role, events, ics, subscribed }, folder) {
    const calendar = {
      ...newIds(phone, role),
      title: role,
      account: 'Model phone',
      readOnly: Boolean(subscribed || ics),
      events: ics ? icsEvents(path.resolve(folder, ics)) : toEvents(events),
    };
    putOnPhone(phone, role, calendar);
    systemOf(phone).status = 'undetermined';
    await phone.app.act('grantCalendar');
    return phone.app.act('chooseCalendar', role, calendar);
  },

  meetings: ({ app }, { leadMin = app.state().records.settings.meetingLeadMin }) =>
    app.act('changeMeetings', { meetingsOpen: true, meetingLeadMin: leadMin }),
  addKeyword: ({ app }, { kind, text }) => app.act('addKeyword', { kind, text }),
  hide: tapping('hide'),
  unhide: tapping('unhide'),
};
