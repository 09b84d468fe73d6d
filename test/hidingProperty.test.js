import { seededRandom } from '../simulator/lives/seededRandom';
import { allWithTitle, buildPlan, isCalledOff, onlyThisOne, sharesTitle } from '../src/engine';
import { allDay, timed } from './march';
import { addRota, hiddenOf, onboarded } from './onboardedApp';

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

    const toggle = (entry, scopeOf, hides = !entry.hidden) =>
      app.act(hides ? 'hide' : 'unhide', scopeOf(entry), entry);

    for (let step = 0; step < 25; step += 1) {
      const entry = random.oneOf(hideable());
      const before = outcome();
      const { undo } = await toggle(entry, onlyThisOne);
      expect(hiddenByKey()).toEqual({ ...before[0], [entry.key]: !entry.hidden });
      await (undo && random.chance(50) ? undo() : toggle(entry, onlyThisOne, entry.hidden));
      expect(outcome()).toEqual(before);

      // This mark stays, so that later steps meet it.
      await toggle(entry, allWithTitle);
      const changed = hideable().filter(({ key, hidden }) => hidden !== before[0][key]);
      expect(
        new Set(changed.map(({ role, origin, foldedTitle }) => [role, origin, foldedTitle].join())).size,
      ).toBe(1);
      expect(hiddenByKey()[entry.key]).toBe(!entry.hidden);
    }
  },
);

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'Hide and then Unhide leaves every entry as it was, later ones too, and takes back earlier hides of that reach, with seed %i',
  async (seed) => {
    const random = seededRandom(seed);
    const { app, work, feasts } = await onboarded(collidingEvents(random), collidingEvents(random));
    const calendars = [work, feasts, await addRota(app, collidingEvents(random), { readOnly: false })];
    const someEntry = () => random.oneOf(app.state().entries.filter((entry) => !isCalledOff(entry)));
    const someReach = () => random.oneOf([onlyThisOne, allWithTitle]);

    /** What is hidden once each calendar has gained its list of events. */
    async function hiddenWith(later) {
      calendars.forEach(({ events }, index) => events.push(...later[index]));
      await app.act('readCalendars');
      const hidden = app.state().entries.map((entry) => [entry.key, entry.hidden]);
      calendars.forEach(({ events }, index) => events.splice(-later[index].length));
      await app.act('readCalendars');
      return [hiddenOf(app), hidden];
    }

    let pairs = 0;
    for (let step = 0; step < 40; step += 1) {
      const earlier = someEntry();
      await app.act(earlier.hidden ? 'unhide' : 'hide', someReach()(earlier), earlier);

      const [entry, scopeOf] = [someEntry(), someReach()];
      if (entry.hidden) continue;
      const later = calendars.map(() => collidingEvents(random));
      const scope = scopeOf(entry);
      const isSameHide = (mark) => mark.hidden && sharesTitle(mark, scope) && mark.times === scope.times;
      const wasHiddenBefore = app.state().records.marks.some(isSameHide);
      const before = await hiddenWith(later);
      await app.act('hide', scope);
      const asListed = app.state().entries.find(({ key }) => key === entry.key);
      await app.act('unhide', scopeOf(asListed), asListed);
      expect(app.state().records.marks.filter(isSameHide)).toEqual([]);
      if (wasHiddenBefore) continue;
      expect(await hiddenWith(later)).toEqual(before);
      pairs += 1;
    }
    expect(pairs).toBeGreaterThan(10);
  },
);
