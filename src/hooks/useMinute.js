import { useEffect, useState } from 'react';
import { MINUTE, startOfMinute } from '../engine';
import { useBlocker, usePhone } from './useBlocker';

/** The present, for words that change between two rebuilds. It moves on at each full minute. */
export function useMinute() {
  const { clock } = usePhone();
  const builtAt = useBlocker((state) => state.moment.at);
  // A tick from before the last rebuild does not count, since the clock may have been set back.
  const [tick, setTick] = useState(null);
  const now = tick?.builtAt === builtAt ? tick.now : builtAt;
  useEffect(
    () =>
      clock.after(startOfMinute(now) + MINUTE - clock.now(), () => setTick({ builtAt, now: clock.now() })),
    [clock, builtAt, now, tick],
  );
  return now;
}
