import { readdirSync, readFileSync } from 'node:fs';
import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { screenOf } from '../simulator/runner/runScenario';

test('app names reach no store, file, log or message, and the token no log, wake record or message', async () => {
  const swift = startSwift();
  const phone = await bootPhone(swift, { zone: 'Europe/Zurich', now: Date.UTC(2027, 2, 1, 20) });
  const { app } = phone;
  const [stored, shown, tokens] = [[], [], new Set()];

  async function inspect(step) {
    const result = await step;
    stored.push(...[...app.databases.values()].map((file) => new TextDecoder().decode(file.export())));
    stored.push(...app.values.values());
    stored.push(
      ...readdirSync(phone.appGroup).map((file) => file + readFileSync(`${phone.appGroup}/${file}`)),
    );
    shown.push(JSON.stringify([result, app.toasts, app.logs, screenOf(app.state())]), swift.log());
    if (app.savedToken()) tokens.add(app.savedToken());
  }

  await inspect(app.open());
  for (phone.refusal of ['authorizationCanceled', 'restricted', 'unavailable', null])
    await inspect(app.act('grantScreenTime'));
  await inspect(phone.onboard());
  await inspect(phone.pick({ apps: 3, categories: 1, websites: 2 }));
  await inspect(phone.pick({ apps: 51 }));
  await phone.pickUp(Date.UTC(2027, 2, 2, 10));
  const { wakes } = await app.act('readWakeRecord');
  expect(wakes.length).toBeGreaterThan(0);
  await inspect(wakes);

  // The worst that a library could throw: the token and a name, in the message and its cause.
  const quote = `Telltale Chat\n    at ${app.savedToken()}`;
  app.beforeCall = (name) =>
    /setItem|getCalendar|applyShield/.test(name) &&
    Promise.reject(new Error(quote, { cause: new SyntaxError(quote) }));
  await inspect(app.act('changeMeetings', { meetingLeadMin: 9 }));
  await inspect(app.open());
  expect(app.logs[0]).toMatch(/^Error saveFailed\n[^]*\nSyntaxError\n +at /);
  app.beforeCall = null;

  await phone.send('revoke');
  await inspect(app.open());
  await inspect(app.act('reset'));
  phone.discard();
  await swift.stop();

  expect(tokens.size).toBe(2);
  expect([...stored, ...shown, ...[...tokens].map(atob)].join()).not.toMatch(/Telltale/);
  expect([...tokens].filter((token) => shown.join().includes(token))).toEqual([]);
});
