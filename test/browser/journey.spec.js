const { expect, test } = require('@playwright/test');

for (const colorScheme of ['light', 'dark']) {
  test(`onboarding, overrides, reload, revocation and reset, ${colorScheme}`, async ({
    page,
    baseURL,
  }, info) => {
    const [logs, requests] = [[], []];
    page.on('console', (message) => logs.push(message.text()));
    page.on('request', (request) => requests.push(request.url()));
    page.setDefaultTimeout(5000);
    await page.emulateMedia({ colorScheme });
    await page.clock.install({ time: new Date('2027-03-02T20:00:00+01:00') });

    const tap = (name) => page.getByRole('button', { name, exact: true }).last().click();
    const tab = (name) => page.getByRole('tab', { name }).click();
    let shots = 0;
    // Each screen is also searched for the picker's names and for the token.
    async function see(text) {
      await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
      const stored = await page.evaluate(() => localStorage.getItem('work-blocker.settings') ?? '{}');
      const token = JSON.parse(stored).settings?.selectionToken;
      const shown = (await page.content()) + logs.join();
      expect(shown + stored + atob(token ?? '')).not.toMatch(/quokka/i);
      if (token) expect(shown).not.toContain(token);
      await page.waitForTimeout(350);
      await page.locator('.phone').screenshot({ path: info.outputPath(`${10 + shots++}.png`) });
    }
    async function pick(name) {
      await page.getByLabel(name).check();
      await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
    }

    await page.goto('/');
    await see('Grant Screen Time');
    await tap('Grant Screen Time');
    await tap('Don’t allow');
    await see('Nothing can be blocked yet');
    await tap('Try again');
    await tap('Allow');
    await tap('Choose work apps');
    await pick('Quokka Mail');
    await tap('Change work apps');
    await pick('wiki.quokka.example');
    await see('1 app, 1 website');
    await tap('Continue');
    await see('Start blocking');
    await tap('Start blocking');
    await see('Wed 09:00');
    await tap('Allow for 1 hour');
    await see('Today 21:00');
    await expect(page.getByRole('status')).toHaveText('Picked apps: not shielded');
    await tap('Block now');
    await expect(page.getByRole('status')).toHaveText('Picked apps: shielded');
    await page.reload();
    await see('Blocked early');

    await tab('Schedule');
    await tap('Add shift');
    await see('Save');
    await tap('Save');
    await see('Manual');
    await tab('Calendars');
    await tap('Grant calendar access');
    await tap('Allow');
    await tap('Work calendar, None');
    await page.getByRole('radio', { name: 'Work, Sample' }).click();
    await see('Work · Sample');
    await tab('Home');
    await tap('Revoke Screen Time');
    await see('Not active');
    await tab('Settings');
    await see('1 app, 1 website');
    await page.getByRole('button', { name: /^Reset all data/ }).click();
    await tap('Reset');
    await see('Grant Screen Time');
    expect(requests.filter((url) => !url.includes(baseURL) && !url.startsWith('data:'))).toEqual([]);
  });
}
