import { writeFileSync } from 'node:fs';
import { createScreenTimeStandIn } from '../modules/screen-time/standIn';
import { march } from './march';
import { setUpModelPhone } from './modelPhoneSetup';

const NOW = march('01T20:00');
const planOf = (blocked, week) => [[{ at: NOW, blocked }], { fixed: [], dates: [], week }];
const BLOCKED = planOf(true, [{ start: 540, end: 1020, blocked: false }]);

const { boot, phone } = setUpModelPhone();

async function modelPhone(switches) {
  await boot('01T20:00', switches);
  phone().choice = { apps: 1, categories: 0, websites: 0 };
  return {
    screenTime: phone().screenTime,
    revoke: () => phone().send('revoke'),
    approve: () => phone().send('approve'),
    isShielded: async () => (await phone().observe()).shielded !== false,
  };
}

function standIn() {
  const prompts = { authorize: () => true, pick: () => [{ id: 1, kind: 'app' }] };
  const { system, ...controls } = createScreenTimeStandIn({ prompts });
  return { ...controls, isShielded: async () => system.shieldedIds.length > 0 };
}

async function blocking(makeSystem) {
  const system = await makeSystem();
  const { screenTime } = system;
  await screenTime.requestAuthorization();
  const { token } = await screenTime.presentPicker(null);
  const answers = await Promise.all([
    screenTime.registerIntervals(...BLOCKED, { fromNothing: true }),
    screenTime.applyShield(token, true),
  ]);
  expect([...answers, await system.isShielded()]).toEqual([{ vanished: false }, true, true]);
  return { ...system, token };
}

const liveCount = async (screenTime) => (await screenTime.getWakeRecord()).activities;

const BOTH = [
  ['the Swift', modelPhone],
  ['the stand-in', standIn],
];

test.each(BOTH)(
  '%s keeps the sign of a revocation until told to register from nothing',
  async (_, makeSystem) => {
    const { screenTime, token, revoke, approve, isShielded } = await blocking(makeSystem);
    const register = (fromNothing) => screenTime.registerIntervals(...BLOCKED, { fromNothing });
    expect(await register(false)).toEqual({ vanished: false });

    await revoke();
    expect(await register(false)).toEqual({ vanished: true });
    await expect(register(true)).rejects.toMatchObject({ code: 'unauthorized' });

    await approve();
    expect(await screenTime.getAuthorizationStatus()).toBe('approved');
    expect([await register(false), await liveCount(screenTime)]).toEqual([{ vanished: true }, 0]);
    expect([await register(true), await register(false)]).toEqual([{ vanished: false }, { vanished: false }]);
    expect([await screenTime.applyShield(token, true), await isShielded()]).toEqual([true, false]);
  },
);

test.each(BOTH)('%s lifts with no token, with a void one, and without access', async (_, makeSystem) => {
  const { screenTime, token, revoke, isShielded } = await blocking(makeSystem);
  expect([await screenTime.applyShield(null, false), await isShielded()]).toEqual([false, false]);
  await expect(screenTime.applyShield(null, true)).rejects.toMatchObject({ code: 'voidToken' });

  await screenTime.applyShield(token, true);
  await expect(screenTime.applyShield('void', false)).rejects.toMatchObject({ code: 'voidToken' });
  expect(await isShielded()).toBe(false);

  await revoke();
  expect(await screenTime.applyShield(token, false)).toBe(false);
});

test.each(BOTH)('%s has nothing left after clear, and shields no more', async (_, makeSystem) => {
  const { screenTime, token, isShielded } = await blocking(makeSystem);
  await screenTime.clear();
  expect(await screenTime.getWakeRecord()).toEqual({ activities: 0, wakes: [] });
  await expect(screenTime.applyShield(token, true)).rejects.toMatchObject({ code: 'failed' });
  expect([await screenTime.applyShield(token, false), await isShielded()]).toEqual([false, false]);
});

test.each([
  ['one span', [{ start: 0, end: 7 * 1440, blocked: false }]],
  [
    'a span a day',
    [0, 1, 2, 3, 4, 5, 6].map((n) => ({ start: n * 1440, end: (n + 1) * 1440, blocked: false })),
  ],
])('activities stay live under an always-available plan of %s', async (_, week) => {
  const { screenTime, isShielded } = await blocking(modelPhone);
  expect(await screenTime.registerIntervals(...planOf(false, week))).toEqual({ vanished: false });
  await phone().pickUp(march('02T20:00'), march('28T20:00'));
  expect([await liveCount(screenTime), await isShielded()]).toEqual([4, false]);
});

test('a restore shows as vanished, although no App Group file came along', async () => {
  const { screenTime, token, isShielded } = await blocking(modelPhone);
  await phone().send('restore');
  await expect(screenTime.applyShield(token, true)).rejects.toMatchObject({ code: 'failed' });
  expect(await screenTime.getAuthorizationStatus()).toBe('approved');
  expect(await screenTime.registerIntervals(...BLOCKED)).toEqual({ vanished: true });
  expect([await screenTime.applyShield(token, true), await isShielded()]).toEqual([true, false]);
});

test('a status that never settles reads approved only after a request', async () => {
  const { screenTime } = await blocking(() => modelPhone({ statusNeverSettles: true }));
  await phone().send('launchApp');
  for (let poll = 0; poll < 11; poll += 1)
    expect(await screenTime.getAuthorizationStatus()).toBe('undetermined');
  await screenTime.requestAuthorization();
  expect(await screenTime.getAuthorizationStatus()).toBe('approved');
});

test('wakes reach JavaScript newest first, with nulls and nothing else, until clear', async () => {
  const { screenTime } = await blocking(modelPhone);
  await phone().pickUp(march('02T09:05'));
  writeFileSync(`${phone().appGroup}/handover.json`, '{');
  await phone().pickUp(march('02T20:00'));
  const wakes = [
    { at: march('02T20:00'), blocked: null, code: 'cannotRead' },
    { at: march('02T09:05'), blocked: true, code: null },
  ];
  const { activities } = await phone().observe();
  expect(await screenTime.getWakeRecord()).toEqual({ activities: activities.length, wakes });

  await screenTime.clear();
  expect(await screenTime.getWakeRecord()).toEqual({ activities: 0, wakes: [] });
});
