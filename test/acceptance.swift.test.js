// The specification's other acceptance checks go through the screens, in browser/acceptance.spec.js.
import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { march } from './march';

test('10. Background switching', async () => {
  const swift = startSwift();
  const phone = await bootPhone(swift, { zone: 'Europe/Zurich', now: march('02T16:59') });
  await phone.onboard();
  await phone.app.quit();
  const pickUps = await phone.pickUp(march('02T16:59'), march('02T17:01'));
  phone.discard();
  await swift.stop();
  expect(pickUps.map(({ shielded }) => shielded)).toEqual([false, true]);
});
