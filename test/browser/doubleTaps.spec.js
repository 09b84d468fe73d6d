// Each control is tapped once in one run, and twice in others. All runs must end alike.
import { march } from '../march';
import { expect, test } from './fixtures';

const GAPS = [130, 250, 400];
const STEP = 32;

test.use({ viewport: { width: 375, height: 667 } });

/** Lets the page's time pass in steps, so that saves, which take real time, land in between. */
async function runFor(page, milliseconds) {
  for (let left = milliseconds; left > 0; left -= STEP) await page.clock.runFor(Math.min(left, STEP));
}

/** Taps one spot with the mouse. The page's clock stands still meanwhile, so the gaps are exact on a busy machine too. */
async function tapWithGaps(page, control, gaps) {
  // It waits until the control is at rest and takes taps.
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  // Each run then has the same minute, which an override stores.
  await page.clock.setSystemTime(march('02T20:05'));
  await tap();
  for (const gap of gaps) {
    await runFor(page, gap);
    await tap();
  }
  await page.clock.resume();
}

async function outcome(app, page) {
  const { settings, workDays, shifts, daysOff, keywords, marks, override } = await app.records();
  const withoutIds = (list) => list.map(({ id, ...rest }) => rest);
  return {
    // How many of the preview's rows are drawn below the screen depends on the machine's speed.
    screen: (await page.locator('.phone').ariaSnapshot()).replace(/Next 14 days[^]*?(?=- tablist)/, ''),
    focusedField: await page.locator('input:focus').count(),
    shield: await app.shield.textContent(),
    stored: {
      lists: [shifts, daysOff, keywords].map(withoutIds),
      // These two follow the phone in the background.
      settings: { ...settings, planBuiltAt: null, screenTimeAuthorized: null },
      workDays,
      marks,
      override,
    },
  };
}

async function addTwoShifts(app) {
  await app.tab('Schedule');
  await app.addShifts([
    { start: march('03T18:00'), end: march('04T08:00'), note: 'First' },
    { start: march('04T18:00'), end: march('05T08:00'), note: 'Second' },
  ]);
}

// A walk is a series of taps, each given to `tap` with what must show after it.
const WALKS = {
  async 'onboarding, Home and Settings'(app, page, tap) {
    await app.tap('Grant Screen Time');
    await app.tap('Allow');
    await app.tap('Choose work apps');
    await app.pick('Quokka Mail');
    await tap(app.button('Continue'), app.button('Start blocking'));
    await tap(app.button('Start blocking'), app.text('Blocked'));
    await tap(app.button('Allow for 1 hour'), app.text('Allowed for 1 hour'));
    await tap(app.button('Block now'), app.text('Blocked early'));
    await tap(app.button('Cancel override'), app.text('Outside work hours'));
    await tap(page.getByRole('tab', { name: 'Settings' }), app.text('About and privacy'));
    await tap(app.button(/^Re-pick apps/), app.button('Done'));
    await tap(app.button('Done'), app.text('About and privacy'));
    await tap(app.button(/^Reset all data/), app.text('Reset all data?'));
    await tap(app.button('Reset'), app.button('Grant Screen Time'));
  },

  async Schedule(app, page, tap) {
    await app.onboard();
    await addTwoShifts(app);
    await tap(page.getByRole('switch', { name: 'Saturday' }), app.button('Saturday hours, 09:00 – 17:00'));
    // Just above the tab bar, where the sheet's Delete arrives.
    await app.button(/^Edit First/).evaluate((pencil) => pencil.scrollIntoView({ block: 'end' }));
    await tap(app.button(/^Edit First/), app.text('Edit shift'));
    await app.fill({ 'Note (optional)': 'Renamed' });
    await tap(app.button('Save'), app.text('Renamed'));
    await app.swipeLeft('Renamed');
    await tap(app.button(/^Delete Renamed/), app.button('Undo'));
    await tap(app.button('Undo'), app.text('Renamed'));
    await app.tap('Add day off');
    await tap(app.button('Save'), app.button(/^Edit Day off/));
    await app.tap(/^Edit Day off/);
    await tap(app.button('Delete'), app.text('No days off yet'));
  },

  async Calendars(app, page, tap) {
    await app.onboard();
    await app.grantCalendars();
    await app.tap(/^Work calendar/);
    await tap(page.getByRole('radio', { name: 'Work, Sample' }), app.text('Work · Sample'));
    await tap(app.button('Remove on call'), app.text('Deleted “on call”'));
    await app.tab('Schedule');
    await app.scrollDownTo(app.button(/^Hide Pikett/));
    await tap(app.button(/^Hide Pikett/), app.button(/^Show 1 hidden, On-call/));
    await tap(app.button(/^Show 1 hidden, On-call/), app.button(/^Unhide Pikett/));
  },
};

for (const [name, walk] of Object.entries(WALKS)) {
  test(`double taps count once in ${name}`, async ({ newApp }) => {
    test.slow();
    async function outcomes(gaps) {
      const { app, page } = await newApp();
      const found = [];
      await app.launch(march('02T20:00'));
      await walk(app, page, async (control, result) => {
        await tapWithGaps(page, control, gaps);
        await expect(result, `after ${control}, tapped again at [${gaps}] ms`).toBeVisible();
        // Time for a sheet to slide out, and for what the second tap may have started.
        await runFor(page, 200);
        await page.clock.runFor(600);
        found.push(await outcome(app, page));
      });
      await page.close();
      return found;
    }

    const once = await outcomes([]);
    for (const gap of GAPS) expect(await outcomes([gap]), `${gap} ms apart`).toEqual(once);
  });
}

test('the stepper counts every tap, and so does a quick tap somewhere else', async ({ app, page }) => {
  await app.launchOnboarded(march('02T20:00'), { calendarStatus: 'granted' });
  await app.tab('Calendars');
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
  await tapWithGaps(page, app.button('One minute more'), GAPS);
  await expect(app.text('9 min before the start')).toBeVisible();

  await app.tab('Schedule');
  const switches = ['Monday', 'Tuesday'].map((day) => page.getByRole('switch', { name: day }));
  await switches[0].click({ trial: true });
  const boxes = await Promise.all(switches.map((control) => control.boundingBox()));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  for (const { x, y } of boxes) await page.mouse.click(x + 22, y + 22);
  await page.clock.resume();
  for (const control of switches) await expect(control).not.toBeChecked();
});
