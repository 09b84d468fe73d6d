import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { screenOf } from '../simulator/runner/runScenario';
import { march } from './march';

/** Gives a test file a Swift process, and one model phone at a time on it. Times are as for `march`. */
export function setUpModelPhone() {
  let swift;
  let phone;
  beforeAll(() => {
    swift = startSwift();
  });
  afterAll(() => {
    phone?.discard();
    return swift.stop();
  });

  async function boot(time, switches) {
    phone?.discard();
    phone = await bootPhone(swift, { zone: 'Europe/Zurich', now: march(time), switches });
    return phone;
  }

  return {
    boot,
    phone: () => phone,
    async onboarded(time = '01T20:00', switches) {
      await (await boot(time, switches)).onboard();
      return phone.app;
    },
    status: () => screenOf(phone.app.state()).status,
    shielded: async () => (await phone.observe()).shielded,
    shieldedAt: async (time) => (await phone.pickUp(march(time)))[0].shielded,
  };
}
