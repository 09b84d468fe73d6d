// A page at 02:10, off the rota, and work until 05:10.
import { MINUTE } from '../../src/engine';
import { march, timed } from '../march';
import { expect, test } from './fixtures';

/** Runs in the page. Notes each state that the simulated phone shows for the shield. */
function watchShield(panel) {
  window.shields = new Set([panel.textContent]);
  const observer = new MutationObserver(() => window.shields.add(panel.textContent));
  observer.observe(panel, { subtree: true, childList: true, characterData: true });
}

/** Lets the night pass five minutes at a time, with Home open. */
async function workUntilItIsOver(app, page, atEachStep = async () => {}) {
  await expect(app.shield).toHaveText('Picked apps: not shielded');
  await app.shield.evaluate(watchShield);
  for (let now = march('03T02:15'); now <= march('03T05:10'); now += 5 * MINUTE) {
    await app.waitUntil(now);
    await atEachStep(now);
    await expect(app.text('Available')).toBeVisible();
  }
  expect(await page.evaluate(() => [...window.shields])).toEqual(['Picked apps: not shielded']);
}

test('by renewing the hour, the shield never goes up', async ({ app, page }) => {
  const renewals = {
    [march('03T03:05')]: '04:05',
    [march('03T03:35')]: '04:35',
    [march('03T04:30')]: '05:30',
  };
  await app.launchOnboarded(march('03T02:00'));
  await app.waitUntil(march('03T02:10'));
  await expect(app.text('Would open work apps until today 03:10')).toBeVisible();
  await app.tap('Allow for 1 hour');

  await workUntilItIsOver(app, page, async (now) => {
    if (now === march('03T02:35')) await expect(app.button(/^Keep open/)).toHaveCount(0);
    if (now === march('03T02:40')) await expect(app.button('Keep open until 03:40')).toBeVisible();
    if (!renewals[now]) return;
    await app.tap(`Keep open until ${renewals[now]}`);
    await expect(app.text(`Today ${renewals[now]}`)).toBeVisible();
  });
  await app.waitUntil(march('03T05:30'));
  await expect(app.shield).toHaveText('Picked apps: shielded');
});

test('by a shift, it takes three taps, and the shield never goes up', async ({ app, page }) => {
  await app.launchOnboarded(march('03T02:00'));
  await app.waitUntil(march('03T02:10'));
  await app.tab('Schedule');
  await app.tap('Add shift');
  await expect(app.text('Lasts 6 hours 50 minutes.')).toBeVisible();
  await app.tap('Save');

  await app.tab('Home');
  await expect(app.text('On call until Wed 09:00')).toBeVisible();
  await workUntilItIsOver(app, page);
});

const LATE_CALL = { id: 'office', title: 'Office', events: [timed('Pikett', '03T19:00', '03T20:00')] };

for (const [ending, time] of Object.entries({
  work: '03T16:45',
  'an hour': '03T18:15',
  'a shift': '03T19:45',
})) {
  test(`as ${ending} ends, Keep open leaves no other button where it was`, async ({ app }) => {
    await app.launchOnboarded(march('03T16:00'), { calendars: [LATE_CALL] });
    await app.grantCalendars();
    await app.chooseCalendar('Work', 'Office');
    await app.tab('Home');
    if (ending === 'an hour') {
      await app.waitUntil(march('03T17:30'));
      await app.tap('Allow for 1 hour');
    }
    await app.waitUntil(march(time));
    const was = await app.button(/^Keep open/).boundingBox();
    await app.tap(/^Keep open/);
    await expect(app.button(/^Keep open/)).toHaveCount(0);
    for (const name of ['Cancel override', 'Block now']) {
      const { x, y, width, height } = await app.button(name).boundingBox();
      const overlaps =
        x < was.x + was.width && was.x < x + width && y < was.y + was.height && was.y < y + height;
      expect(overlaps, name).toBe(false);
    }
  });
}
