import { allDay, march, span, timed } from '../march';
import { expect, test } from './fixtures';
import { enlargeText } from './largeText';

const tilesOf = (page) => page.getByRole('radiogroup', { name: '14-day plan' }).getByRole('radio');

async function withEvents(app, now, work, holidays = []) {
  const calendars = [
    { id: 'office', title: 'Office', events: work },
    { id: 'feasts', title: 'Feasts', events: holidays },
  ];
  await app.launchOnboarded(now, { calendars });
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');
  await app.chooseCalendar('Holidays', 'Feasts');
  await app.tab('Home');
}

test('each tile is a sentence, and a tap lists its stretches', async ({ app, page }) => {
  const work = [timed('Pikett', '05T20:00', '07T08:00'), allDay('Vacation', '03')];
  await withEvents(app, march('02T10:00'), work, [allDay('Lake Day', '04')]);
  const tiles = tilesOf(page);
  await expect(tiles).toHaveCount(14);
  for (const [index, sentence] of Object.entries({
    0: 'Today, Tue 2 Mar, workday. Work apps are available from 09:00 to 17:00.',
    1: 'Wed 3 Mar, day off. Work apps are blocked all day.',
    2: 'Thu 4 Mar, holiday. Work apps are blocked all day.',
    3: 'Fri 5 Mar, on call. Work apps are available from 09:00 to 17:00, from 20:00 to 24:00.',
    4: 'Sat 6 Mar, on call. Work apps are available all day.',
    11: 'Sat 13 Mar, free day. Work apps are blocked all day.',
  })) {
    await expect(tiles.nth(Number(index))).toHaveAccessibleName(sentence);
  }

  const stretches = page.getByTestId('stretch');
  await expect(stretches).toHaveText([
    'Now–17:00 Available, work hours',
    '17:00–24:00 Blocked, outside work hours',
  ]);
  await tiles.nth(3).click();
  await expect(app.text('Fri 5 Mar · on call')).toBeVisible();
  await expect(stretches.last()).toBeInViewport({ ratio: 0.99 });
  await expect(stretches).toHaveText([
    '00:00–09:00 Blocked, outside work hours',
    '09:00–17:00 Available, work hours',
    '17:00–20:00 Blocked, outside work hours',
    '20:00–24:00 Available, on call',
  ]);
  await expect(app.button('Hide Pikett, Fri 5 Mar 20:00 – Sun 7 Mar 08:00')).toBeVisible();
  await tiles.nth(2).click();
  await expect(stretches).toHaveText(['All day Blocked, holiday']);
  await expect(app.button('I’m working, hide Lake Day, Thu 4 Mar')).toHaveText('I’m working');
});

test('a bar places its openings by the length of the day, also on one of 23 hours', async ({ app, page }) => {
  await app.launchOnboarded(march('27T10:00'));
  await app.addShifts([span('28T00:00', '28T11:30')]);
  const opening = tilesOf(page).nth(1).getByTestId('opening');
  await expect(opening).toHaveAttribute('style', /left: 0%; width: 50%/);
  await expect(tilesOf(page).nth(2).getByTestId('opening')).toHaveAttribute(
    'style',
    /left: 37.5%; width: 33.3/,
  );
});

test('someone locked out by a colleague’s leave sees its name and dates, and hides it on the spot', async ({
  app,
}) => {
  await withEvents(app, march('02T10:00'), [allDay('Designer OOO', '02', { end: '2027-03-10' })]);
  await expect(app.text('Blocked').locator('..')).toContainText('Day offDesigner OOOTue 2 Mar – Wed 10 Mar');
  await app.text('Blocked').locator('..').getByRole('button', { name: 'I’m working' }).click();
  await expect(app.text('Available')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: not shielded');
  await expect(app.text('Hid “Designer OOO”').locator('..')).toContainText('Tue 2 Mar – Wed 10 Mar');
  await app.tap('Undo');
  await expect(app.text('Blocked')).toBeVisible();
});

const LONG_TITLE = 'Quarterly disaster recovery rehearsal with the payments and the networking teams';

for (const [reason, time, textScale] of [
  ['Holiday', '02T10:00', 1],
  ['Holiday', '02T10:00', 2],
  ['On call until Mon 08:00', '02T21:00', 1],
]) {
  test(`under “${reason}” with text ${textScale}, nothing on Home moves when the titles arrive`, async ({
    app,
    page,
  }) => {
    await enlargeText(page, textScale);
    const work = [
      timed(`Pikett ${LONG_TITLE}`, '02T20:00', '08T08:00'),
      timed('Pikett', '02T20:30', '03T08:00'),
    ];
    await withEvents(app, march(time), work, [allDay(LONG_TITLE, '02')]);
    await app.relaunchWithEmptyListing();
    await expect(app.text(reason)).toBeVisible();
    await expect(app.text('Its title shows once the calendar can be read')).toBeVisible();

    // The banner about the failed read lies between these, so each part is measured by itself.
    const layout = async () => [
      await app.button(/^(Allow for 1 hour|Block now)$/).boundingBox(),
      await page.getByTestId('stretch-row').evaluateAll((rows) => rows.map((row) => row.offsetHeight)),
    ];
    const before = await layout();
    await app.tap('List the calendars again');
    await expect(app.button(/^Hide Pikett Quarterly/)).toBeVisible();
    await expect(app.text('An event in your calendar')).toHaveCount(0);
    expect(await layout()).toEqual(before);
  });
}

test('after access goes off and on, Home says Not confirmed until a pick from an empty picker', async ({
  app,
  page,
}) => {
  await app.launchOnboarded(march('02T20:00'));
  await app.tap('Revoke Screen Time');
  await app.tap('Turn Screen Time on');
  await page.reload();
  await expect(app.text('Not confirmed')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: not shielded');

  await app.tap('Pick apps again');
  await expect(app.text('Nothing chosen')).toBeVisible();
  await app.tap('Choose work apps');
  await expect(page.getByLabel('Quokka Mail')).not.toBeChecked();
  await app.pick('Quokka Mail');
  await app.tap('Done');
  await expect(app.text('Blocked')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: shielded');
});

test('on a full disk Allow lifts the shield, and Home says that the hour could not be saved', async ({
  app,
  page,
}) => {
  await app.launchOnboarded(march('02T20:00'));
  await expect(app.text('Blocked')).toBeVisible();
  // SQLite runs in a worker, so this fails each of its calls.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('The disk is full');
    };
  });
  await app.tap('Allow for 1 hour');
  await expect(page.getByRole('alert')).toContainText('The hour could not be saved');
  await expect(app.shield).toHaveText('Picked apps: not shielded');
});

test('the failure screen unblocks without erasing, and setting up again keeps the shifts', async ({
  app,
  page,
}) => {
  await app.launchOnboarded(march('02T20:00'));
  await app.addShifts([span('05T18:00', '06T08:00')]);
  await page.evaluate(() => localStorage.setItem('work-blocker.settings', '{'));
  await page.reload();
  await expect(app.text('Your saved settings could not be read.')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: shielded');
  await app.tap('Unblock work apps');
  await expect(app.text(/^Work apps are unblocked. That erased nothing/)).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: not shielded');

  await app.tap(/^Set up again/);
  await app.tap('Continue');
  await expect(app.text('Work Blocker cannot start')).toHaveCount(0);
  await expect.poll(async () => (await app.records())?.shifts).toHaveLength(1);
});

test('Settings shows the last check with the app closed, and the recent ones behind it', async ({
  app,
  page,
}) => {
  const wakes = [
    { at: march('02T17:01'), blocked: true, code: null },
    { at: march('02T09:02'), blocked: null, code: 'cannotRead' },
  ];
  await app.launchOnboarded(march('02T20:00'));
  await app.tab('Settings');
  await expect(app.button('Last checked with the app closed, Not yet')).toBeVisible();

  await app.setWakes(wakes);
  await page.reload();
  await app.tab('Settings');
  await app.tap('Last checked with the app closed, Tue 2 Mar 17:01');
  await expect(app.text('19 activities registered')).toBeVisible();
  await expect(app.text('Left as it was. The plan could not be read (cannotRead)')).toBeVisible();
});
