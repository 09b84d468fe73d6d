import { DAY } from '../../src/engine';
import { march } from '../march';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 375, height: 667 } });

const nightlyShifts = (count) =>
  Array.from({ length: count }, (_, index) => ({
    start: march('03T18:00') + index * DAY,
    end: march('03T22:00') + index * DAY,
    note: `Night ${index + 1}`,
  }));

test('of 40 shifts the next three show, with the one just saved, until all are asked for', async ({
  app,
  page,
}) => {
  const names = page.getByText(/^Night \d+$/);
  await app.launchOnboarded(march('02T10:00'));
  await app.addShifts(nightlyShifts(40));
  await app.tab('Schedule');
  await expect(names).toHaveText(['Night 1', 'Night 2', 'Night 3']);
  expect((await app.button('Add day off').boundingBox()).y).toBeLessThan(2 * 667);

  await app.submit('Add shift', { Start: '2027-06-01T18:00', 'Note (optional)': 'Night 99' });
  await expect(names).toHaveText(['Night 1', 'Night 2', 'Night 3', 'Night 99']);
  await app.tap('Show all 41, On-call shifts');
  await expect(app.text('Night 5')).toBeVisible();
});

test('a swiped row keeps its name in view', async ({ app }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.addShifts(nightlyShifts(1));
  await app.tab('Schedule');
  await app.swipeLeft('Night 1');
  await app.button(/^Delete Night 1/).click({ trial: true });
  await expect(app.text('Night 1')).toBeInViewport({ ratio: 1 });
});

test('each deletion says what went, and Undo brings it back for good', async ({ app, page }) => {
  async function undo(message, restored) {
    await expect(app.text(message)).toBeVisible();
    await expect(app.button(restored)).toHaveCount(0);
    await app.tap('Undo');
    await expect(app.button(restored)).toBeVisible();
    await expect(app.text(message)).toHaveCount(0);
  }

  await app.launchOnboarded(march('02T10:00'), { calendarStatus: 'granted' });
  await app.addShifts(nightlyShifts(1));
  await app.tab('Schedule');
  await app.swipeLeft('Night 1');
  await app.tap(/^Delete Night 1/);
  await undo('Deleted Night 1, Wed 3 Mar 18:00 – 22:00', /^Edit Night 1/);
  await app.submit('Add day off', {});
  await app.submit(/^Edit Day off/, {}, 'Delete');
  await undo('Deleted Day off, Tue 2 Mar', /^Edit Day off/);
  await app.tab('Calendars');
  await app.tap('Remove Pikett');
  await undo('Deleted “Pikett”', 'Remove Pikett');

  await page.reload();
  await expect(app.text('Blocked')).toBeVisible();
  const { shifts, daysOff, keywords } = await app.records();
  expect([shifts.length, daysOff.length]).toEqual([1, 1]);
  expect(keywords.map(({ text }) => text)).toContain('Pikett');
});

test('a failed save shows once, clear of the titles and the Back arrow, and goes at the next tap', async ({
  app,
  page,
}) => {
  const message = page.getByText(/^That could not be saved/);
  const breakStorage = (broken) =>
    page.evaluate((isBroken) => {
      Storage.prototype.workingSetItem ??= Storage.prototype.setItem;
      Storage.prototype.setItem = function (key, value) {
        if (isBroken && key === 'work-blocker.settings') throw new Error('The disk is full');
        this.workingSetItem(key, value);
      };
    }, broken);

  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Settings');
  await app.tap(/^Re-pick apps/);
  await app.tap('Change work apps');
  await breakStorage(true);
  await app.pick('Quokka Chat');
  await expect(message).toHaveCount(1);
  // A trial click fails if anything lies over its target.
  for (const target of [message, app.text('Pick Apps'), app.button('Back'), app.button('Done')]) {
    await target.click({ trial: true, timeout: 2000 });
  }

  await breakStorage(false);
  await app.tap('Change work apps');
  await expect(message).toHaveCount(0, { timeout: 1000 });
});
