// The ways through every screen and sheet, and the awkward data that they show.
import { allDay, march } from '../march';
import { expect } from './fixtures';

const SENTENCE = 'Quarterly disaster recovery rehearsal with the payments and the networking teams';
const ONE_WORD = 'Wm'.repeat(40);

export const calendars = [
  {
    id: 'work',
    title: SENTENCE,
    account: 'Exchange',
    events: [
      { title: SENTENCE, start: march('03T19:00'), end: march('03T19:30') },
      { title: `On call ${SENTENCE}`, start: march('05T18:00'), end: march('08T08:00') },
      { allDay: true, start: '2027-03-09' },
      { title: 'Vacation', allDay: true, start: '2027-03-10', end: '2027-03-12' },
      { title: 'Vacation', allDay: true, start: '2027-08-02', end: '2027-08-13' },
    ],
  },
  {
    id: 'feasts',
    title: 'Feasts',
    account: 'iCloud',
    events: [
      { title: ONE_WORD, allDay: true, start: '2027-03-02' },
      { title: 'Kite Day', allDay: true, start: '2027-06-01', notes: 'Observance' },
      { title: 'Kite Day', allDay: true, start: '2027-09-04', notes: 'Observance' },
    ],
  },
  { id: 'rota', title: 'Rota', account: 'Feeds', events: [allDay('Duty', '02'), allDay('Off', '03')] },
];

export const TOURS = {
  async 'onboarding and empty lists'(app, page, inspect) {
    await inspect('intro', 'Set your hours once');
    await app.tap('Grant Screen Time');
    await app.tap('Don’t allow');
    await inspect('access denied', 'Nothing can be blocked yet');
    await app.tap('Try again');
    await app.tap('Allow');
    await inspect('pick apps, empty', 'Nothing chosen');
    await app.tap('Choose work apps');
    await app.pick('Quokka Mail');
    await inspect('pick apps', '1 app');
    await app.tap('Continue');
    await inspect('work hours', 'Start blocking');
    await inspect('work hours, way out', /^If an app is blocked when you need it/);
    await app.tap('Start blocking');
    await inspect('home, available', 'Available');
    await expect(app.button('Block now')).toBeInViewport({ ratio: 0.99 });
    await app.tab('Schedule');
    await inspect('schedule, hours', /A day that is off is blocked all day/);
    await inspect('schedule, shifts', /^A shift keeps work apps open/);
    await app.button('Add day off').scrollIntoViewIfNeeded();
    await inspect('schedule, empty', 'No days off yet');
    await app.tab('Calendars');
    await inspect('calendars, not granted', 'Grant calendar access');
    await app.grantCalendars();
    await inspect('calendars', 'Holidays calendar');
    await inspect('meetings, off', /^Private events/);
    await inspect('preview, empty', 'Choose a calendar to see its events');
    await app.tab('Settings');
    await inspect('settings', 'Re-pick apps');
    await inspect('settings, reset', /Do this before deleting the app/);
    await app.tap(/^Reset all data/);
    await inspect('reset sheet', 'Reset all data?');
    await app.tap('Cancel');
    await app.tap(/^Re-pick apps/);
    await app.tap('Change work apps');
    await page.getByLabel('Quokka Mail').uncheck();
    await app.sheet.getByRole('button', { name: 'Done' }).click();
    await app.tap('Back');
    await app.tab('Home');
    await inspect('home, nothing chosen', 'Pick apps');
    await app.loseDatabase();
    await inspect('work hours, lost', 'Unblock work apps');
    await page.evaluate(() => localStorage.setItem('work-blocker.settings', '{'));
    await page.reload();
    await inspect('failure', 'Try again');
  },

  async 'sheets and full lists'(app, page, inspect) {
    await app.onboard();
    await app.tab('Schedule');
    await app.submit('Add shift', { 'Note (optional)': ONE_WORD });
    await app.submit('Add day off', {
      'Several days': true,
      'Last day': '2028-01-02',
      'Label (optional)': SENTENCE,
    });
    for (const [name, opener, title] of [
      ['hours', /^Wednesday hours/, 'Wednesday hours'],
      ['shift', /^Edit Wm/, 'Edit shift'],
      ['day off', /^Edit Q/, 'Edit day off'],
    ]) {
      await app.tap(opener);
      await inspect(`${name} sheet`, title);
      await app.tap('Cancel');
    }
    await app.swipeLeft(SENTENCE);
    await inspect('swiped row', 'Delete');
    await app.tap(/^Delete Q/);
    await inspect('undo', 'Undo');
    await app.tap('Undo');
    await app.grantCalendars();
    await app.tap(/^Work calendar/);
    await inspect('calendar sheet', 'Exchange');
    await app.tap('Cancel');
    await app.chooseCalendar('Work', 'Quarterly');
    await app.chooseCalendar('Holidays', 'Feasts');
    await app.submit('Add on-call keyword', { 'Word or phrase': ONE_WORD.slice(40) }, 'Add');
    await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
    await inspect('calendars, full', 'Your calendars');
    await app.text('Next 14 days').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await inspect('meetings', '5 min before the start');
    await app.scrollDownTo(app.text('No title'));
    await inspect('preview', 'No title');
    await app.tab('Schedule');
    await app.tap(/^Hide On call/);
    await app.tap('Show 1 hidden, On-call shifts');
    await inspect('shifts', 'Hidden');
    await app.scrollDownTo(app.text('Vacation'));
    await inspect('days off', 'Vacation');
    await app.tab('Home');
    await inspect('home, blocked', 'Blocked');
    await app.tap('Allow for 1 hour');
    await inspect('home, override', 'Allowed for 1 hour');
    await app.tap('Turn calendars off');
    await app.waitUntil(march('12T10:00'));
    await inspect('home, banners', /^Open regularly/);
    await app.tab('Calendars');
    await inspect('calendars, denied', 'Open Settings');
    await app.tab('Home');
    await app.tap('Revoke Screen Time');
    await inspect('home, not active', 'Not active');
    await app.tab('Schedule');
    await app.tap('Add shift');
    await app.fill({ End: '2027-03-01T08:00' });
    await app.tap('Save');
    await inspect('refused shift', 'Add shift');
    await app.tap('Cancel');
    await app.tap('Turn calendars on');
    await app.tab('Calendars');
    await app.tap('Add vacation keyword');
    await app.tap('Add');
    await inspect('refused keyword', 'Add vacation keyword');
    await app.tap('Cancel');
    await app.tab('Home');
    await app.tap('Re-grant Screen Time');
    await app.tap('Allow');
    await inspect('pick apps, lost', /earlier choice/);
  },

  async 'overrides and forms'(app, page, inspect, isLargeText) {
    async function inspectHome(name, sign, lastWords) {
      await inspect(name, sign);
      if (!isLargeText) await expect(app.text(lastWords)).toBeInViewport({ ratio: 0.99 });
    }
    await app.onboard();
    await app.grantCalendars();
    await app.chooseCalendar('Work', 'Quarterly');
    await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
    await app.tab('Home');
    await app.waitUntil(march('03T19:20'));
    await inspectHome('home, meeting ends', 'Available', 'Would allow 1 hour from now');
    await app.tap(/^Keep open/);
    await app.waitUntil(march('03T20:00'));
    await inspectHome('home, hour ends', 'Available', /^Would block work apps until Thu/);
    await inspect('home, both quiet buttons', /^Would block work apps until Thu/);
    await app.waitUntil(march('06T08:00'));
    await inspectHome('home, on call', 'Available', /even while you are on call$/);
    await app.tab('Schedule');
    await app.tap('Add day off');
    await inspect('day off in a shift', /An on-call shift falls/);
    await app.tap('Cancel');
    await app.tap('Add shift');
    await inspect('new shift', 'Lasts 2 days 1 hour.');
    await app.tap('Cancel');
    await app.tab('Home');
    await app.waitUntil(march('09T16:00'));
    await app.tap('Block now');
    await app.waitUntil(march('10T10:00'));
    await inspectHome('home, block over a vacation', 'Blocked', /^Work apps would stay blocked/);
  },

  async 'a rota by date, and a failed read'(app, page, inspect) {
    await app.onboard();
    await app.grantCalendars();
    await app.chooseCalendar('On-call', 'Rota');
    await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
    await inspect('meetings, no calendar', /^This needs a Work calendar/);
    await app.scrollDownTo(app.text(/Rest day/));
    await inspect('preview, rota', /Rest day/);
    await app.tab('Home');
    await app.tap(/^Hide Duty/);
    await inspect('hidden shift', /^This event no longer counts/);
    await app.tap('Undo');
    await inspect('home, duty', 'On call until Wed 09:00');
    await app.relaunchWithEmptyListing();
    await inspect('home, unread', /^A calendar could not be read/);
    await app.tab('Schedule');
    await inspect('schedule, unread', /could not be read/);
  },

  async 'the plan, hiding and trouble'(app, page, inspect) {
    await app.onboard();
    await app.grantCalendars();
    await app.chooseCalendar('Work', 'Quarterly');
    await app.tap(/^Holidays calendar/);
    await page.getByRole('radio', { name: 'Feasts' }).click();
    await inspect('holiday review', 'Your Holidays');
    await page.getByRole('checkbox', { name: /^Kite Day, Tue 1 Jun/ }).click();
    await inspect('holiday review, this year', /This year only$/);
    await app.tap('Done');
    await app.tab('Home');
    await inspect('home, holiday', 'Blocked');
    await expect(app.button('Allow for 1 hour')).toBeInViewport({ ratio: 0.99 });
    await page.getByRole('radio', { name: /^Fri 5 Mar/ }).click();
    await inspect('the plan', '18:00–24:00 Available, on call');
    await page.getByRole('radio', { name: /^Thu 11 Mar/ }).click();
    await app.tap(/^I’m working, hide Vacation/);
    await inspect('hide question', 'This one');
    await app.tap(/^This one/);
    await inspect('hidden', 'Hid “Vacation”');
    await app.tab('Calendars');
    await app.tap('Hidden events');
    await inspect('hidden events', 'Hidden Events');
    await app.tap('Back');
    await app.tab('Home');
    await app.tap('Remove the calendar account');
    await app.tap('Revoke Screen Time');
    await app.tap('Turn Screen Time on');
    await inspect('home, not confirmed', 'Not confirmed');
    await inspect('calendar gone', /^Your work calendar/);
    await app.setWakes([
      { at: march('02T09:01'), blocked: false, code: null },
      { at: march('02T06:00'), blocked: true, code: 'tooManyActivities' },
    ]);
    await page.reload();
    await app.tab('Settings');
    await inspect('settings, checked', 'Last checked with the app closed');
    await app.tap(/^Last checked/);
    await inspect('recent checks', 'Recent Checks');
    await page.evaluate(() => localStorage.setItem('work-blocker.settings', '{'));
    await page.reload();
    await app.tap('Unblock work apps');
    await inspect('failure, unblocked', /^Work apps are unblocked/);
    await app.tap(/^Set up again/);
    await inspect('discard sheet', 'Set up again?');
  },
};
