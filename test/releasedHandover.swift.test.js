import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { march } from './march';

// Each was written on Monday 1 March at 20:00 in Zurich, for office hours with two shifts and a day off.
const RELEASED = readdirSync('test/released').filter((name) => name.startsWith('handover-'));
const SHIELDED_AT = [
  ['02T08:59', true],
  ['02T09:00', false],
  ['02T17:00', true],
  ['02T22:00', false], // The first shift.
  ['03T06:00', true],
  ['05T10:00', true], // The day off.
  ['22T10:00', false], // Past the end of the plan.
  ['27T09:59', true],
  ['27T10:00', false], // The second shift, on a Saturday.
  ['27T18:00', true],
];

test.each(RELEASED)('after an update the extension follows %s, with the app unopened', async (name) => {
  const swift = startSwift();
  const phone = await bootPhone(swift, { zone: 'Europe/Zurich', now: march('01T20:00') });
  const { token, plan } = JSON.parse(readFileSync(`test/released/${name}`, 'utf8'));
  await phone.screenTime.requestAuthorization();
  // Only for the activities, which outlive an update.
  await phone.screenTime.registerIntervals(plan.transitions, plan.outlook, { fromNothing: true });
  copyFileSync(`test/released/${name}`, `${phone.appGroup}/handover.json`);

  const seen = await phone.send('pickUp', { times: SHIELDED_AT.map(([time]) => march(time)), token });
  const { faults } = await phone.observe();
  phone.discard();
  await swift.stop();

  expect(seen.map(({ shielded }, index) => [SHIELDED_AT[index][0], shielded])).toEqual(SHIELDED_AT);
  expect(faults).toEqual([]);
});
