import { allDay, march } from '../march';
import { expect, test } from './fixtures';

const holiday = (title, start, notes) => ({ title, allDay: true, start, notes });

/** Gives the review's checkboxes. */
async function openReview(app, page, events) {
  await app.launchOnboarded(march('02T20:00'), { calendars: [{ id: 'feasts', title: 'Feasts', events }] });
  await app.grantCalendars();
  await app.tap(/^Holidays calendar/);
  await page.getByRole('radio', { name: 'Feasts' }).click();
  return page.getByRole('checkbox');
}

/** Waits until the tap has been taken, and a second one on the same spot would be no double tap. */
async function toggle(page, box) {
  const wasTicked = await box.isChecked();
  await box.click();
  await expect(box).toBeChecked({ checked: !wasTicked });
  await page.waitForTimeout(600);
}

async function expectReasonOn(app, page, date, reason) {
  await page.clock.setSystemTime(new Date(`${date}T10:00Z`));
  await page.reload();
  await app.tab('Calendars');
  // The day's holiday is listed once the calendar has been read.
  await app.tap('Review holidays');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await app.tap('Done');
  await app.tab('Home');
  await expect(app.text(reason)).toBeVisible();
}

test('choosing a holidays calendar leads to its review, which can be opened again', async ({ app, page }) => {
  const boxes = await openReview(app, page, [
    allDay('Bank Holiday', '03'),
    allDay('Kite Day', '04', { notes: 'Observance' }),
    allDay('Bank Holiday', '08'),
  ]);
  const ticks = () => boxes.evaluateAll((all) => all.map((box) => box.ariaChecked));
  await expect(boxes).toHaveText([
    /Bank HolidayWed 3 Mar/,
    /Kite DayThu 4 Mar · Not a public holiday/,
    /Mon 8 Mar/,
  ]);
  expect(await ticks()).toEqual(['true', 'false', 'true']);
  await boxes.nth(0).click();
  await boxes.nth(1).click();
  await expect.poll(ticks).toEqual(['false', 'true', 'true']);

  await page.reload();
  await expect(app.text('Wed 09:00')).toBeVisible();
  await app.tab('Calendars');
  await app.tap('Review holidays');
  await expect.poll(ticks).toEqual(['false', 'true', 'true']);
  await app.tap('Done');
  await expect(app.text('Your calendars')).toBeVisible();
});

const BIRTHDAYS = [
  holiday('King’s Birthday', '2027-06-14'),
  holiday('King’s Birthday', '2027-10-04', 'Public holiday in Queensland'),
  holiday('King’s Birthday', '2028-06-12'),
  holiday('King’s Birthday', '2028-10-02', 'Public holiday in Queensland'),
];

for (const [which, index] of Object.entries({ national: 0, regional: 1 })) {
  test(`two taps on the ${which} King’s Birthday leave next year as it was`, async ({ app, page }) => {
    const boxes = await openReview(app, page, BIRTHDAYS);
    await toggle(page, boxes.nth(index));
    await toggle(page, boxes.nth(index));
    await expectReasonOn(app, page, '2028-06-12', 'Holiday: King’s Birthday');
    await expectReasonOn(app, page, '2028-10-02', 'Work hours');
  });
}

test('a row says “This year only” while it differs from its namesake', async ({ app, page }) => {
  const boxes = await openReview(app, page, [allDay('Bank Holiday', '03'), allDay('Bank Holiday', '08')]);
  await toggle(page, boxes.nth(0));
  await expect(boxes).toHaveText([/Wed 3 Mar · This year only$/, /Mon 8 Mar$/]);
  await toggle(page, boxes.nth(1));
  await expect(boxes).toHaveText([/Wed 3 Mar$/, /Mon 8 Mar$/]);
});

test('a holiday on a Saturday can be unticked, and then leaves next year’s Monday open', async ({
  app,
  page,
}) => {
  const boxes = await openReview(app, page, [
    holiday('May Day', '2027-05-01'),
    holiday('May Day', '2028-05-01'),
  ]);
  await expect(boxes).toHaveText([/May DaySat 1 May/]);
  await toggle(page, boxes.first());
  await expectReasonOn(app, page, '2028-05-01', 'Work hours');
});
