import { busyUser } from '../../simulator/lives/busyUser';
import { march } from '../march';
import { expect, test } from './fixtures';
import { enlargeText } from './largeText';

test('a swipe deletes a shift and a day off, for good', async ({ app, page }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Schedule');
  await app.submit('Add shift', { 'Note (optional)': 'Release night' });
  await app.submit('Add day off', { 'Label (optional)': 'Moving house' });
  for (const title of ['Release night', 'Moving house']) {
    await app.swipeLeft(title);
    await app.tap(new RegExp(`^Delete ${title}`));
    await expect(app.text(title)).toHaveCount(0);
  }
  await page.reload();
  await app.tab('Schedule');
  await expect(app.text('No shifts yet')).toBeVisible();
  await expect(app.text('No days off yet')).toBeVisible();
});

test('an edit changes the shift in place, and a start moved to another date takes the end along', async ({
  app,
}) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Schedule');
  await app.submit('Add shift', {});
  await app.submit(/^Edit On-call shift/, { Start: '2027-03-04T20:00' });
  await expect(app.text('Thu 4 Mar 20:00 – Fri 5 Mar 09:00')).toBeVisible();
  await expect(app.text('Tue 2 Mar 17:00 – Wed 3 Mar 09:00')).toHaveCount(0);
});

test('new hours and a day switched off reach Home', async ({ app, page }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Schedule');
  await app.submit(/^Wednesday hours/, { Start: '07:30', End: '00:00' });
  await expect(app.text('07:30 – 24:00')).toBeVisible();
  await page.getByRole('switch', { name: 'Tuesday' }).click();
  await app.tab('Home');
  await expect(app.text('Wed 07:30')).toBeVisible();
});

test('a holiday can be hidden, folded away and unhidden, but not edited', async ({ app }) => {
  const events = [{ title: 'Halloween', allDay: true, start: '2027-03-02' }];
  await app.launchOnboarded(march('02T10:00'), { calendars: [{ id: 'feasts', title: 'Feasts', events }] });
  await app.grantCalendars();
  await app.chooseCalendar('Holidays', 'Feasts');
  await app.tab('Schedule');
  await app.tap(/^Hide Halloween/);
  await expect(app.button(/^(Hide|Unhide) Halloween/)).toHaveCount(0);
  await app.tap('Show 1 hidden, Days off');
  await expect(app.text('Hidden')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: not shielded');
  await app.tap(/^Unhide Halloween/);
  await expect(app.shield).toHaveText('Picked apps: shielded');
  await expect(app.button(/^Edit Halloween/)).toHaveCount(0);
});

test('keywords come and go, and the lead time stops at its ends', async ({ app, page }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.grantCalendars();
  await app.submit('Add on-call keyword', { 'Word or phrase': ' Astreinte ' }, 'Add');
  await app.tap('Remove Pikett');
  await expect(app.button('Remove Astreinte')).toBeVisible();
  await expect(app.text('Pikett')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
  for (const [name, clickCount, minutes] of [
    ['One minute less', 5, 0],
    ['One minute more', 30, 30],
  ]) {
    await app.button(name).click({ clickCount });
    await expect(app.text(`${minutes} min before the start`)).toBeVisible();
    await expect(app.button(name)).toBeDisabled();
  }
});

const BAD_INPUT = [
  ['Schedule', 'Add shift', 'End', '2027-03-02T17:00', 'The end must be after the start.'],
  ['Schedule', 'Add shift', 'Note (optional)', 'n'.repeat(81), 'A note can have at most 80 characters.'],
  ['Schedule', 'Add day off', 'Last day', '2027-03-01', 'The last day cannot be before the first.'],
  ['Schedule', 'Add day off', 'Date', '2027-03-01', 'Those days are already over.'],
  ['Schedule', /^Monday hours/, 'End', '06:00', 'For work across midnight, add an on-call shift'],
  ['Calendars', 'Add on-call keyword', 'Word or phrase', '  ', 'Enter a word or phrase.'],
  [
    'Calendars',
    'Add on-call keyword',
    'Word or phrase',
    'ooo',
    'That keyword is already in one of the two lists.',
  ],
  [
    'Calendars',
    'Add vacation keyword',
    'Word or phrase',
    'k'.repeat(41),
    'A keyword can have at most 40 characters.',
  ],
];

for (const [tab, opener, field, typed, message] of BAD_INPUT) {
  test(`a refusal shows once, keeps the input, and goes when that changes: ${message}`, async ({
    app,
    page,
  }) => {
    await app.launchOnboarded(march('02T10:00'), { calendarStatus: 'granted' });
    await app.tab(tab);
    await app.tap(opener);
    await app.fill({ ...(field === 'Last day' && { 'Several days': true }), [field]: typed });
    await app.tap(/^(Save|Add)$/);
    await expect(app.sheet.getByRole('alert')).toContainText(message);
    await expect(app.sheet.getByLabel(field, { exact: true })).toHaveValue(typed);
    await expect(page.getByText(message)).toHaveCount(1);
    await app.fill({ [field]: '' });
    await expect(page.getByText(message)).toHaveCount(0);
  });
}

test('in large text, a sheet scrolls to its refusal, each time', async ({ app, page }) => {
  await enlargeText(page, 2);
  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Schedule');
  await app.tap('Add day off');
  await app.fill({ 'Several days': true, 'Label (optional)': 'n'.repeat(81) });
  for (let tries = 0; tries < 2; tries += 1) {
    await app.sheet.getByLabel('First day').evaluate((field) => field.scrollIntoView({ block: 'end' }));
    await expect(app.sheet.getByLabel('Label (optional)')).not.toBeInViewport({ ratio: 0.99 });
    await app.tap('Save');
    await expect(app.sheet.getByRole('alert')).toBeInViewport({ ratio: 0.99 });
  }
});

test('200 shifts and 5,000 events are drawn only near the screen', async ({ app, page }) => {
  const { shifts, calendars } = busyUser({ now: march('02T10:00'), shiftCount: 200, eventCount: 5000 });
  await app.launchOnboarded(march('02T10:00'), { calendars });
  await app.addShifts(shifts);
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');

  const rows = page.getByText(/^\w{3} \d+ \w{3} /).filter({ visible: true });
  for (const tab of ['Calendars', 'Schedule']) {
    await app.tab(tab);
    if (tab === 'Schedule') await app.tap(/^Show all \d+, On-call shifts/);
    const seen = new Set();
    await page.mouse.move(200, 300);
    while (seen.size < 60) {
      await page.mouse.wheel(0, 500);
      await page.waitForTimeout(100);
      const drawn = await rows.allTextContents();
      expect(drawn.length).toBeLessThan(35);
      drawn.forEach((row) => seen.add(row));
    }
  }
});
