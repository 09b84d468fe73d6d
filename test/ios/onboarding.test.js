import { screen } from '@testing-library/react-native';
import { iphone } from './iphone';
import {
  andWait,
  button,
  comeToForeground,
  launch,
  onboard,
  openTab,
  relaunch,
  tap,
  turnWheel,
} from './user';

const heading = (name) => screen.queryByRole('heading', { name });

async function turnAccessOnInSettings() {
  iphone.screenTime.approve();
  await andWait(comeToForeground);
}

test('onboarding resumes where it was left, and Back still leads to the earlier steps', async () => {
  await launch();
  await tap('Grant Screen Time');
  await relaunch();
  await tap('Choose work apps');
  await tap('Continue');
  await tap('Saturday', 'switch');
  await relaunch();
  expect(button('Saturday hours, 09:00 – 17:00')).toBeVisible();
  await tap('Back');
  expect(screen.getByText('2 apps, 1 website')).toBeVisible();
  await tap('Continue');
  await tap('Start blocking');
  expect(heading('Blocked')).toBeVisible();
});

test('the access explainer leaves by itself once access is on, and Back does not return to it', async () => {
  iphone.grantsAccess = false;
  await launch();
  await tap('Grant Screen Time');
  await tap('Try again');
  expect(heading('Nothing can be blocked yet')).toBeVisible();
  await turnAccessOnInSettings();
  expect(heading('Pick Apps')).toBeVisible();
  await tap('Back');
  expect(button('Grant Screen Time')).toBeVisible();
});

test('after access was lost, the explainer leads to Pick Apps, which says why it is empty', async () => {
  await onboard();
  iphone.grantsAccess = false;
  iphone.screenTime.revoke();
  await andWait(comeToForeground, 4000);
  await tap('Re-grant Screen Time');
  await turnAccessOnInSettings();
  expect(screen.getByText('Nothing chosen')).toBeVisible();
  expect(screen.getByText(/earlier choice/)).toBeVisible();
  await tap('Choose work apps');
  expect(screen.queryByText(/earlier choice/)).toBeNull();
  await tap('Done');
  expect(heading('Blocked')).toBeVisible();
});

test('Pick Apps keeps its Done button after an empty pick', async () => {
  await onboard();
  await openTab('Settings');
  await tap(/^Re-pick apps/);
  iphone.picks = [];
  await tap('Change work apps');
  await tap('Done');
  expect(button('Re-pick apps, Nothing chosen')).toBeVisible();
});

test('after the database is lost, Work Hours says so and can lift the shield', async () => {
  await onboard();
  await relaunch(() => iphone.databases.clear());
  expect(
    screen.getByText(/keywords were lost\. Confirm the hours below. If work apps are blocked/),
  ).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toHaveLength(3);
  await tap('Unblock work apps');
  expect(screen.getByText(/Work apps are unblocked/)).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toEqual([]);
  await tap('Start blocking');
  expect(iphone.screenTime.system.shieldedIds).toHaveLength(3);
});

test('a slow reset shows that it is working, and offers no Cancel', async () => {
  await onboard();
  await openTab('Settings');
  await tap(/^Reset all data/);
  const { screenTime } = iphone.screenTime;
  const { clear } = screenTime;
  screenTime.clear = () => new Promise((resolve) => setTimeout(resolve, 1500)).then(clear);
  await tap('Reset');
  expect(button('Resetting…')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  await andWait(() => {}, 2000);
  await andWait(() => {});
  expect(button('Grant Screen Time')).toBeVisible();
});

test('the intro says that a new shift or meeting counts once the app has been opened', async () => {
  await launch();
  expect(screen.getByText(/Open this app whenever your calendar gets a new one/)).toBeVisible();
});

test('hours across midnight are refused with a way on that can be reached', async () => {
  async function tryANight() {
    await tap('Monday hours, 09:00 – 17:00');
    await tap('End, 17:00');
    await turnWheel('06:00');
    await tap('Save');
  }
  await launch();
  for (const name of ['Grant Screen Time', 'Choose work apps', 'Continue']) await tap(name);
  await tryANight();
  expect(screen.getByText(/at midnight for now. After Start blocking, add your nights/)).toBeVisible();
  for (const name of ['Cancel', 'Start blocking']) await tap(name);
  await openTab('Schedule');
  await tryANight();
  expect(screen.getByText(/add an on-call shift or choose an on-call calendar/)).toBeVisible();
});
