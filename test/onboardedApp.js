import { createScreenTimeStandIn } from '../modules/screen-time/standIn';
import { PICKER_ITEMS } from '../simulator/browser/sampleData';
import { createAppHost } from '../simulator/phone/appHost';
import { setZone } from '../simulator/phone/zone';
import { screenOf } from '../simulator/runner/runScenario';
import { march } from './march';

/** The app on the stand-ins, not yet opened, on Tuesday 2 March at 16:00 in Zurich. */
export function installed() {
  setZone('Europe/Zurich');
  const clock = { now: march('02T16:00') };
  const standIn = createScreenTimeStandIn({ prompts: { authorize: () => true, pick: () => PICKER_ITEMS } });
  const app = createAppHost({ screenTime: standIn.screenTime, now: () => clock.now });
  return { app, standIn, clock, screen: () => screenOf(app.state()) };
}

/** Onboarded, with both calendars chosen and meetings on. */
export async function onboarded(workEvents = [], holidays = []) {
  const { app, ...rest } = installed();
  app.calendar.system.calendars = [
    { id: 'work', title: 'Work', events: workEvents },
    { id: 'feasts', title: 'Feasts', events: holidays },
  ];
  await app.open();
  for (const action of ['grantScreenTime', 'pickApps', 'finishOnboarding', 'grantCalendar']) {
    await app.act(action);
  }
  await app.act('changeCalendarSettings', {
    workCalendarId: 'work',
    holidayCalendarId: 'feasts',
    meetingsOpen: true,
  });
  return { app, ...rest };
}
