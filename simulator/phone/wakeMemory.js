import { execFileSync } from 'node:child_process';
import { DAY } from '../../src/engine';
import { MODEL_PHONE_COMMAND } from './swiftProcess';
import { currentZone } from './zone';

/** The memory that a new extension process adds when it wakes eight days on, and has to replace its dated activities. */
export function wakeKB({ appGroup, now }) {
  const [withSwift, program] = MODEL_PHONE_COMMAND;
  const keepFreedMemory = ['MALLOC_TRIM_THRESHOLD_=1000000000', 'MALLOC_MMAP_MAX_=0'];
  const wake = [program, 'wake-memory', appGroup, String(now + 8 * DAY), currentZone()];
  return Number(execFileSync(withSwift, ['env', ...keepFreedMemory, ...wake], { encoding: 'utf8' }));
}
