import { march } from '../march';
import { expect, test } from './fixtures';

test('onboarding, overrides, reload, revocation and reset show neither a name nor the token', async ({
  app,
  page,
}) => {
  const logs = [];
  page.on('console', (message) => logs.push(message.text()));

  async function see(text) {
    await expect(app.text(text)).toBeVisible();
    const stored = await page.evaluate(() => localStorage.getItem('work-blocker.settings') ?? '{}');
    const token = JSON.parse(stored).settings?.selectionToken;
    const shown = (await page.content()) + logs.join();
    expect(shown + stored + atob(token ?? '')).not.toMatch(/quokka/i);
    if (token) expect(shown).not.toContain(token);
  }

  await app.launch(march('02T20:00'));
  await see('Grant Screen Time');
  await app.tap('Grant Screen Time');
  await app.tap('Don’t allow');
  await see('Nothing can be blocked yet');
  await app.tap('Try again');
  await app.tap('Allow');
  await app.tap('Choose work apps');
  await app.pick('Quokka Mail');
  await app.tap('Change work apps');
  await app.pick('wiki.quokka.example');
  await see('1 app, 1 website');
  await app.tap('Continue');
  await see('Start blocking');
  await app.tap('Start blocking');
  await see('Wed 09:00');
  await app.tap('Allow for 1 hour');
  await see('Today 21:00');
  await expect(app.shield).toHaveText('Picked apps: not shielded');
  await app.tap('Block now');
  await expect(app.shield).toHaveText('Picked apps: shielded');
  await page.reload();
  await see('Blocked early');

  await app.tab('Schedule');
  await app.submit('Add shift', {});
  await see('Manual');
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Work, Sample');
  await see('Work · Sample');
  await app.tab('Home');
  await app.tap('Revoke Screen Time');
  await see('Not active');
  await app.tab('Settings');
  await see('Nothing chosen');
  await app.tap(/^Reset all data/);
  await app.tap('Reset');
  await see('Grant Screen Time');
});

test('a launch waits for the last page to let go of the database', async ({ app, page, context }) => {
  await app.launchOnboarded(march('02T20:00'));
  const nextPage = await context.newPage();
  await nextPage.goto('/');
  await page.waitForTimeout(1000);
  await page.close();
  await expect(nextPage.getByText('Blocked', { exact: true })).toBeVisible();
});
