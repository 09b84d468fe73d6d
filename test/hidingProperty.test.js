import { seededRandom } from '../simulator/lives/seededRandom';
import { allWithTitle, buildPlan, isCalledOff, onlyThisOne } from '../src/engine';
import { allDay, timed } from './march';
import { addRota, onboarded } from './onboardedApp';

const TITLES = ['On call', 'ON  CALL', 'Vacation', 'Holiday', 'Sync', 'PTO half day', undefined];
const FLAGS = ['invited', 'organised', 'unanswered', 'declined', 'free', 'repeats'];

/** Few titles and times, so that most events collide with another. */
function collidingEvents({ between, chance, listOf, oneOf }) {
  return listOf(between(8, 16), () => {
    const more = Object.fromEntries(FLAGS.map((flag) => [flag, chance(15)]));
    if (chance(20)) more.notes = 'Observance';
    return chance(40)
      ? allDay(oneOf(TITLES), '03', { ...more, end: oneOf(['2027-03-03', '2027-03-04']) })
      : timed(
          oneOf(TITLES),
          oneOf(['03T00:00', '03T13:00']),
          oneOf(['03T14:00', '03T22:00', '04T00:00']),
          more,
        );
  });
}

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'hiding one entry changes no other, and taking it back gives the same plan, with seed %i',
  async (seed) => {
    const random = seededRandom(seed);
    const { app, clock } = await onboarded(collidingEvents(random), collidingEvents(random).slice(0, seed));
    await addRota(app, collidingEvents(random), { readOnly: random.chance(50) });
    const hiddenByKey = () => Object.fromEntries(app.state().entries.map(({ key, hidden }) => [key, hidden]));
    const outcome = () => [hiddenByKey(), buildPlan(app.state().schedule, null, clock.now)];
    const hideable = () => app.state().entries.filter((entry) => !isCalledOff(entry));

    for (let step = 0; step < 25; step += 1) {
      const entry = random.oneOf(hideable());
      const before = outcome();
      const { undo } = await app.act('setHidden', onlyThisOne(entry), !entry.hidden);
      expect(hiddenByKey()).toEqual({ ...before[0], [entry.key]: !entry.hidden });
      await (random.chance(50) ? undo() : app.act('setHidden', onlyThisOne(entry), entry.hidden));
      expect(outcome()).toEqual(before);

      const all = await app.act('setHidden', allWithTitle(entry), !entry.hidden);
      const changed = hideable().filter(({ key, hidden }) => hidden !== before[0][key]);
      expect(
        new Set(changed.map(({ role, origin, foldedTitle }) => [role, origin, foldedTitle].join())).size,
      ).toBe(1);
      // Some marks stay, so that later steps meet them.
      if (random.chance(30)) continue;
      await all.undo();
      expect(outcome()).toEqual(before);
    }
  },
);
