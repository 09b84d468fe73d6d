import { LIMITS } from '../../src/constants/limits';
import {
  bareFlips,
  buildOutlook,
  buildPlan,
  compileSchedule,
  DAY,
  localDate,
  MINUTE,
} from '../../src/engine';
import { bootPhone } from '../phone/modelPhone';

const listOf = (length, make) => Array.from({ length }, (_, index) => make(index));

/** A phone whose handover is as large as any can be: every list overflows, and the selection is at its limit. */
export async function phoneWithLargestHandover(swift, { zone, now }) {
  const phone = await bootPhone(swift, { zone, now });
  const schedule = compileSchedule({
    workDays: listOf(7, (index) => ({
      weekday: index + 1,
      enabled: true,
      startMin: 480 + index,
      endMin: 1020,
    })),
    // From eight days on, where the measured wake has to flatten them all.
    shifts: listOf(20_000, (index) => now + 8 * DAY + index * 10 * MINUTE).map((start) => ({
      start,
      end: start + 5 * MINUTE,
    })),
    daysOff: listOf(2000, (index) => localDate(now + index * 3 * DAY)).map((date) => ({
      startDate: date,
      endDate: date,
    })),
    meetings: [],
    holidays: [],
  });
  const { screenTime } = phone;
  const most = LIMITS.pickedPerKind;
  phone.choice = { apps: most, categories: most, websites: most };
  await screenTime.requestAuthorization();
  const { token } = await screenTime.presentPicker(null);
  const transitions = bareFlips(buildPlan(schedule, null, now));
  await screenTime.registerIntervals(transitions, buildOutlook(schedule, null, now), { fromNothing: true });
  await screenTime.applyShield(token, true);
  return phone;
}
