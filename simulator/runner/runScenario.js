import { readFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'date-fns/format';
import { createDescriber, describeSelection } from '../../src/i18n/describe';
import { strings } from '../../src/i18n/strings';
import { calendarCauses, followsPlan, namedReason, statusOf, usableCounts } from '../../src/store/selectors';
import { bootPhone } from '../phone/modelPhone';
import { setZone } from '../phone/zone';
import { parseScenario } from './format';
import { APP_STEPS, PHONE_STEPS } from './steps';

const localTime = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");

/** What Home and Pick Apps show. */
export function screenOf(state) {
  const { moment } = state;
  const status = statusOf(state);
  const reason = namedReason(moment, calendarCauses(state));
  const planned = followsPlan(status);
  return {
    status: strings.home.status[status],
    reason: planned ? createDescriber({ now: moment.at, uses24Hours: true }).reason(reason) : null,
    next: planned && moment.nextChange !== null ? localTime(moment.nextChange) : null,
    selection: describeSelection(usableCounts(state)),
  };
}

async function runStep(phone, step, folder) {
  const at = step.at ? Date.parse(step.at) : phone.now;
  if (at < phone.now) throw new Error(`at: ${step.at} is in the past; only setClock turns time back`);
  await phone.pickUp(at);

  let screen;
  if (step.do in PHONE_STEPS) {
    await PHONE_STEPS[step.do](phone, step);
  } else {
    await phone.app.open();
    const { ok } = await APP_STEPS[step.do](phone, step, folder);
    screen = { refused: !ok, ...screenOf(phone.app.state()) };
  }

  const { shielded, activities, faults } = await phone.observe();
  const result = { shielded, activities: activities.length, faults: faults.length, ...screen };
  const mismatches = Object.entries(step.expect ?? {})
    .filter(([name, expected]) => result[name] !== expected)
    .map(
      ([name, expected]) =>
        `expected ${name} ${JSON.stringify(expected)}, got ${JSON.stringify(result[name])}`,
    );
  return { time: localTime(phone.now), action: step.do, result, failures: [...mismatches, ...faults] };
}

/** Runs a file on a new phone, and gives `{ time, action, result, failures }` for each step. */
export async function runScenario(swift, file) {
  const { zone, phone: switches, steps } = parseScenario(readFileSync(file));
  setZone(zone);
  const firstTime = steps.find(({ at }) => at)?.at;
  const phone = await bootPhone(swift, {
    zone,
    switches,
    now: firstTime ? Date.parse(firstTime) : Date.now(),
  });
  const reports = [];
  try {
    for (const step of steps) reports.push(await runStep(phone, step, path.dirname(file)));
    return reports;
  } catch (cause) {
    throw new Error(`step ${reports.length}: ${cause.message}`, { cause });
  } finally {
    phone.discard();
  }
}
