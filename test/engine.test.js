import { naiveStateAt } from '../simulator/lives/naiveRules';
import { ZONES } from '../simulator/lives/randomLife';
import { buildPlan, compileSchedule, DAY, MINUTE } from '../src/engine';
import { randomRules } from './randomRules';

test.each(ZONES)('the plan equals the six rules at every minute across both clock changes in %s', (zone) => {
  for (let seed = 0; seed < 4; seed += 1) {
    const { rules, now } = randomRules(zone, seed);
    const plan = buildPlan(compileSchedule(rules), rules.override, now);
    const wrong = [];
    for (let instant = now; instant < now + 13 * DAY; instant += MINUTE) {
      const { blocked, reason } = plan.findLast(({ at }) => at <= instant);
      const naive = naiveStateAt(instant, rules);
      if (naive.blocked !== blocked || naive.code !== reason.code) wrong.push(instant);
    }
    expect({ seed, wrong: wrong.slice(0, 3) }).toEqual({ seed, wrong: [] });
  }
});
