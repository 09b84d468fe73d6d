import { readdirSync } from 'node:fs';
import { addDays } from 'date-fns/addDays';
import { phoneWithLargestHandover } from '../simulator/lives/largestHandover';
import { measurePhone, PHONES } from '../simulator/lives/phones';
import { ZONES } from '../simulator/lives/randomLife';
import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { wakeKB } from '../simulator/phone/wakeMemory';
import { runScenario } from '../simulator/runner/runScenario';
import { bareFlips, buildOutlook, buildPlan, compileSchedule } from '../src/engine';
import { march } from './march';
import { randomRules } from './randomRules';

let swift;
beforeAll(() => {
  swift = startSwift();
});
afterAll(() => swift.stop());

test.each(readdirSync('simulator/scenarios'))('%s passes', async (file) => {
  const reports = await runScenario(swift, `simulator/scenarios/${file}`);
  expect(reports.flatMap(({ failures }) => failures)).toEqual([]);
});

test.each(PHONES)('a closed app meets its target: $name', async (phone) => {
  const total = await measurePhone(swift, { ...phone, days: 30 }, 1);
  expect({ total, holds: phone.holds(total) }).toMatchObject({ total: { faults: 0 }, holds: true });
});

test.each(ZONES)("Swift flattens 150 outlooks into the engine's plans in %s", async (zone) => {
  const phone = await bootPhone(swift, { zone, now: 0 });
  for (let seed = 0; seed < 150; seed += 1) {
    const { rules, now } = randomRules(zone, seed);
    const inputs = [compileSchedule(rules), rules.override, now];
    const range = { from: now, to: addDays(now, 14).getTime() };
    expect(await swift.send('flatten', { outlook: buildOutlook(...inputs), ...range })).toEqual(
      bareFlips(buildPlan(...inputs)),
    );
  }
  phone.discard();
});

test('a wake with the largest handover adds at most 1,024 KB', async () => {
  const phone = await phoneWithLargestHandover(swift, { zone: 'Europe/Zurich', now: march('02T20:00') });
  const kilobytes = wakeKB(phone);
  phone.discard();
  expect(kilobytes).toBeLessThanOrEqual(1024);
});
