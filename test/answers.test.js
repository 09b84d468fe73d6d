import { busyUser } from '../simulator/lives/busyUser';
import { allDay, march, timed } from './march';
import { failing, onboarded, relaunch } from './onboardedApp';

const kindsOf = (app) => app.state().entries.map(({ kind }) => kind);

async function askedDuring(app, work) {
  app.calendar.attendeeQueries.length = 0;
  await work();
  return app.calendar.attendeeQueries;
}

const busyEvents = () =>
  busyUser({ now: march('02T16:00'), shiftCount: 0, eventCount: 1000 }).calendars[0].events;

test('only an invitation is asked about, and past the preview only once it could move the shield', async () => {
  const { app } = await onboarded([
    timed('Own', '03T18:00', '03T19:00'),
    timed('Cancelled', '03T18:00', '03T19:00', { invited: true, status: 'cancelled' }),
    timed('Over', '02T08:00', '02T08:30', { invited: true }),
    timed('Review', '25T11:00', '25T12:00', { id: 'review', declined: true }),
  ]);
  expect(app.calendar.attendeeQueries).toEqual([]);
  expect(await askedDuring(app, () => app.act('saveDayOff', { startDate: '2027-03-25' }))).toEqual([
    'review',
  ]);
  expect(app.state().entries.at(-1).why).toBe('declined');
});

test.each([
  ['whose lead begins before work', '25T09:00', '25T10:00', 'declined'],
  ['that runs past work', '25T16:30', '25T17:01', 'declined'],
  ['that fills work hours exactly', '25T09:05', '25T17:00', 'single'],
])('a far declined meeting %s', async (_, start, end, why) => {
  const { app } = await onboarded([timed('Review', start, end, { declined: true })]);
  expect(app.state().entries[0].why).toBe(why);
});

test('with meetings off, the preview still calls no declined event a meeting', async () => {
  const { app, work } = await onboarded();
  await app.act('changeMeetings', { meetingsOpen: false });
  work.events.push(
    timed('Near', '15T11:00', '15T12:00', { id: 'near', declined: true }),
    timed('Far', '25T19:00', '25T20:00', { declined: true }),
  );
  expect([await askedDuring(app, app.open), kindsOf(app)[0]]).toEqual([['near'], 'ignored']);
});

test('an unchanged launch asks at most 30 times, and still notices a far meeting that was declined', async () => {
  const far = {
    title: 'Far',
    start: Date.parse('2027-05-20T19:00'),
    end: Date.parse('2027-05-20T20:00'),
    invited: true,
  };
  const { app } = await onboarded([...busyEvents(), far]);
  expect(app.calendar.attendeeQueries.length).toBeGreaterThan(100);
  expect((await askedDuring(app, () => relaunch(app))).length).toBeLessThanOrEqual(30);
  expect(await askedDuring(app, () => app.act('allowForAnHour'))).toEqual([]);

  far.declined = true;
  await relaunch(app);
  expect(app.state().entries.find(({ title }) => title === 'Far').why).toBe('declined');
});

test('a near answer is noticed even if iOS leaves the event looking unchanged', async () => {
  const near = [{ invited: true }, { declined: true }].map((flags, index) =>
    timed('Near', `0${index + 3}T20:00`, `0${index + 3}T21:00`, flags),
  );
  const { app, work } = await onboarded([...busyEvents(), ...near]);
  work.answersLeaveNoTrace = true;
  await app.open();
  near.forEach((event) => Object.assign(event, { invited: true, declined: !event.declined }));
  await app.open();
  const kinds = app.state().entries.flatMap(({ title, kind }) => (title === 'Near' ? [kind] : []));
  expect(kinds).toEqual(['ignored', 'meeting']);
});

test('shifts and leave reach Screen Time before any attendee is asked about', async () => {
  const { app, work, standIn } = await onboarded([timed('Sync', '03T18:00', '03T19:00', { invited: true })]);
  work.events.push(timed('Pikett', '04T18:00', '04T22:00', { invited: true }));
  const handedOver = [];
  app.beforeCall = (name) =>
    name === 'getAttendeesForEventAsync' && handedOver.push(standIn.system.transitions);
  await app.open();
  expect(handedOver[0]).toContainEqual({ at: march('04T18:00'), blocked: false });
});

test('after a failed lookup an event keeps its last answer or counts as accepted, and is asked again', async () => {
  const { app, work } = await onboarded([timed('Town hall', '03T18:00', '03T19:00', { declined: true })]);
  work.events.push(timed('Sync', '04T18:00', '04T19:00', { declined: true }), allDay('Pikett', '06'));
  app.beforeCall = failing(/getAttendees/);
  await relaunch(app);
  expect([kindsOf(app), app.state().calendarsUnreadable]).toEqual([['ignored', 'meeting', 'oncall'], false]);
  app.beforeCall = null;
  await app.open();
  expect(kindsOf(app)).toEqual(['ignored', 'ignored', 'oncall']);
});

test('an event that no longer has attendees loses its answer', async () => {
  const { app, work } = await onboarded([timed('Sync', '03T18:00', '03T19:00', { declined: true })]);
  work.events[0].declined = false;
  await app.open();
  expect(kindsOf(app)).toEqual(['meeting']);
});

test('declined leave that has ended does not take the rest of its day', async () => {
  const { screen } = await onboarded([timed('OOO', '02T09:00', '02T15:00', { declined: true })]);
  expect(screen().reason).toBe('Work hours');
});

test('a far invitation on a day off opens it once it is accepted', async () => {
  const { app, work } = await onboarded([
    allDay('OOO', '25'),
    timed('Call', '25T10:00', '25T11:00', { unanswered: true }),
  ]);
  expect(kindsOf(app)).toEqual(['vacation', 'ignored']);
  Object.assign(work.events[1], { unanswered: false, invited: true });
  await app.open();
  expect(kindsOf(app)).toEqual(['vacation', 'meeting']);
});

test('an invitation to a group, which does not list the user, counts as accepted and is not asked again', async () => {
  const { app, work } = await onboarded();
  app.calendar.calendars.getAttendeesForEventAsync = async () => [
    { isCurrentUser: false, status: 'declined' },
  ];
  work.events.push(timed('All hands', '03T18:00', '03T19:00', { invited: true }));
  await app.open();
  expect(Object.values(app.state().records.answers)).toMatchObject([{ answer: 'accepted' }]);
});

test('answers are forgotten with their events', async () => {
  const { app, work } = await onboarded([timed('Old', '03T18:00', '03T19:00', { invited: true })]);
  work.events[0] = timed('New', '04T18:00', '04T19:00', { invited: true });
  await app.open();
  expect(Object.keys(app.state().records.answers)).toEqual([app.state().entries[0].key]);
});
