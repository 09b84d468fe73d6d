/** Runs in the page. */
function findStore(root) {
  let fiber = Object.values(root).find((value) => value?.stateNode?.current).stateNode.current;
  const pending = [];
  while (!fiber.memoizedProps?.value?.store) {
    pending.push(...[fiber.sibling, fiber.child].filter(Boolean));
    fiber = pending.pop();
  }
  return fiber.memoizedProps.value.store;
}

/**
 * Runs in the page. Playwright takes two equal frames for rest, but on a busy machine a sliding sheet can stall for
 * longer, and move on under the click. While a sheet cannot be hit, Playwright waits and aims again.
 */
function refuseTapsOnSlidingSheets() {
  const sliding = '[style*="translateY"]:not([style*="translateY(0px)"]) [role="dialog"]';
  const styles = new CSSStyleSheet();
  styles.replaceSync(`${sliding}, ${sliding} * { pointer-events: none !important }`);
  document.adoptedStyleSheets.push(styles);
}

/** What a user can do to the app in a Playwright page. */
export function driveApp(page) {
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  const tap = (name) => button(name).click();
  const sheet = page.getByRole('dialog');

  async function pick(name) {
    await page.getByLabel(name).check();
    await sheet.getByRole('button', { name: 'Done' }).click();
  }

  /** Types into the open sheet's fields, given by their labels. A switch that is given `true` is tapped. */
  async function fill(fields) {
    for (const [label, value] of Object.entries(fields)) {
      const field = sheet.getByLabel(label, { exact: true });
      await (value === true ? field.click() : field.fill(value));
    }
  }

  async function submit(opener, fields, confirm = 'Save') {
    await tap(opener);
    await fill(fields);
    await tap(confirm);
    await sheet.waitFor({ state: 'detached' });
  }

  /** `system` seeds the simulated phone: `{ clockShift, calendarStatus, calendars }`. */
  async function open({ calendars, ...system } = {}) {
    const seeds = { 'simulated-phone': system, ...(calendars && { 'simulated-calendars': calendars }) };
    await page.addInitScript(refuseTapsOnSlidingSheets);
    // Any file of the app's origin reaches its storage.
    await page.goto('/metadata.json');
    await page.evaluate((values) => {
      for (const [key, value] of Object.entries(values)) localStorage.setItem(key, JSON.stringify(value));
    }, seeds);
    await page.goto('/');
  }

  const inStore = async (work, argument) =>
    (await page.locator('#root').evaluateHandle(findStore)).evaluate(work, argument);
  const tab = (name) => page.getByRole('tab', { name }).click();

  return {
    button,
    tap,
    tab,
    sheet,
    pick,
    fill,
    submit,
    // Screens that are left stay in the page, so their text must not count.
    text: (text) =>
      page.getByText(text, { exact: true }).and(page.locator('.phone :not([aria-hidden="true"] *)')).last(),
    shield: page.getByRole('status'),

    open,

    /** Opens the app under a clock that the test controls. */
    async launch(now, system) {
      await page.clock.install({ time: now });
      await open(system);
    },

    async onboard() {
      await tap('Grant Screen Time');
      await tap('Allow');
      await tap('Choose work apps');
      await pick('Quokka Mail');
      await tap('Continue');
      await tap('Start blocking');
      await page.getByText('Next change').waitFor();
    },

    async launchOnboarded(now, system) {
      await this.launch(now, system);
      await this.onboard();
    },

    async swipeLeft(text) {
      await this.text(text).hover();
      const { x, y } = await this.text(text).boundingBox();
      await page.mouse.move(x + 220, y + 10);
      await page.mouse.down();
      await page.mouse.move(x + 20, y + 10, { steps: 10 });
      await page.mouse.up();
    },

    /** A list draws only the rows near the screen, so a far one has to be scrolled to. */
    async scrollDownTo(target) {
      await page.locator('.phone').hover();
      for (let turns = 0; turns < 30 && (await target.count()) === 0; turns += 1) {
        await page.mouse.wheel(0, 300);
        await page.waitForTimeout(100);
      }
    },

    /** Closes the app, deletes its database files, and opens it again. */
    async loseDatabase() {
      await page.goto('/metadata.json');
      await page.waitForFunction(async () => {
        const root = await navigator.storage.getDirectory();
        // The files stay locked until the app's worker has ended.
        for (let locked = true; locked;) {
          locked = await root.removeEntry('expo-sqlite', { recursive: true }).then(
            () => false,
            ({ name }) => name !== 'NotFoundError',
          );
        }
        return true;
      });
      await page.goto('/');
    },

    async relaunchWithEmptyListing() {
      await tap('List no calendars');
      await page.reload();
    },

    /** Lets time pass with the app open. */
    async waitUntil(instant) {
      await page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));
    },

    async grantCalendars() {
      await tab('Calendars');
      await tap('Grant calendar access');
      await tap('Allow');
    },

    async chooseCalendar(role, title) {
      await tap(new RegExp(`^${role} calendar`));
      await page.getByRole('radio', { name: title }).click();
      await sheet.waitFor({ state: 'detached' });
      if (role === 'Holidays') await tap('Done');
    },

    /** Stores shifts through the app's own action, since typing hundreds into the sheet takes minutes. */
    addShifts: (shifts) =>
      inStore(async ({ actions }, list) => {
        for (const shift of list) await actions.saveShift(shift);
      }, shifts),

    /** Plays the extension, which the browser lacks. It takes effect at the next reload. */
    setWakes: (wakes) =>
      page.evaluate((list) => {
        const phone = JSON.parse(localStorage['simulated-phone']);
        localStorage['simulated-phone'] = JSON.stringify({
          ...phone,
          screenTime: { ...phone.screenTime, wakes: list },
        });
      }, wakes),

    /** What the app has saved. */
    records: () => inStore((store) => store.getState().records),
  };
}
