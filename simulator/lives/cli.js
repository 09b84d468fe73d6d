import { parseArgs } from 'node:util';
import { startSwift } from '../phone/swiftProcess';
import { measurePhone, PHONES } from './phones';

const { values } = parseArgs({ options: { lives: { type: 'string', default: '7' } } });
const lives = Number(values.lives);
if (!Number.isInteger(lives) || lives < 1) {
  console.error('--lives takes a whole number from 1 up');
  process.exit(2);
}

function outcomeOf(phone, { wrong, pickUps, wrongBeforeCallback, latest, latestPadded }) {
  const share = (count) => `${count} (${((100 * count) / pickUps).toFixed(3)}%)`;
  if (phone.switches.earlySeconds)
    return `${latest.toFixed(1)} min late, ${latestPadded.toFixed(1)} after a padded stretch`;
  return phone.flies
    ? `${wrong} from the first callback on, ${share(wrongBeforeCallback)} before it`
    : share(wrong);
}

const swift = startSwift();
console.log('| Phone | Days | Pick-ups | Wrong | Target | Faults | Holds |\n|---|---|---|---|---|---|---|');
for (const phone of PHONES) {
  const total = await measurePhone(swift, phone, lives);
  const holds = phone.holds(total) && total.faults === 0;
  if (!holds) process.exitCode = 1;
  const cells = [phone.name, phone.days, total.pickUps, outcomeOf(phone, total), phone.target, total.faults];
  console.log(`| ${cells.join(' | ')} | ${holds ? 'yes' : 'NO'} |`);
}
await swift.stop();
