import path from 'node:path';
import { startSwift } from '../phone/swiftProcess';
import { runScenario } from './runScenario';

const args = process.argv.slice(2);
const asJson = args.includes('--json');
const files = args.filter((arg) => arg !== '--json');
const SHIELD_WORDS = { true: 'shielded', false: 'open', partial: 'PARTIAL' };

function timelineRow({ time, action, result }) {
  const { shielded, activities, refused, status, reason, next } = result;
  const screen = [refused && 'refused', status, reason, next && `next ${next}`].filter(Boolean).join(' · ');
  return `  ${time}  ${action.padEnd(14)} ${SHIELD_WORDS[shielded].padEnd(8)} ${String(activities).padStart(2)} activities  ${screen}`;
}

function fail(exitCode, message) {
  console.error(message);
  process.exitCode = Math.max(process.exitCode ?? 0, exitCode);
}

function print(file, reports) {
  if (!asJson) console.log(file);
  reports.forEach((report, step) => {
    console.log(asJson ? JSON.stringify({ file, step, ...report.result }) : timelineRow(report).trimEnd());
    report.failures.forEach((failure) => fail(1, `${file}: step ${step}: ${failure}`));
  });
}

if (files.length === 0) fail(2, 'Usage: npm run -s simulate -- [--json] FILE...');

const swift = startSwift();
for (const file of files) {
  // npm runs scripts from the project's root, whatever folder the user is in.
  await runScenario(swift, path.resolve(process.env.INIT_CWD ?? '', file)).then(
    (reports) => print(file, reports),
    (error) => fail(2, `${file}: ${error.message}`),
  );
}
await swift.stop();
