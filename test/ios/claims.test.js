// Each screen says only what Screen Time has confirmed.
import { screen } from '@testing-library/react-native';
import { march } from '../march';
import { iphone } from './iphone';
import { andWait, button, comeToForeground, iconsIn, onboard, openTab, relaunch, tap } from './user';

const refusal = (code) => () => Promise.reject(Object.assign(new Error('injected'), { code }));
const replaceCall = (name, call) => (iphone.screenTime.screenTime[name] = call);

beforeEach(async () => {
  for (const level of ['warn', 'error']) jest.spyOn(console, level).mockImplementation(() => {});
  await onboard();
});
afterEach(() => [console.warn, console.error].forEach((spy) => spy.mockRestore()));

async function crashAScreen() {
  iphone.screenTime.system.wakes = [null];
  await openTab('Settings');
  await tap(/^Last checked/);
  expect(screen.getByText('This screen cannot be shown')).toBeVisible();
}

test('the failure screen claims no schedule in force, which an earlier Unblock may have lifted', async () => {
  await relaunch(() => iphone.storedValues.set('work-blocker.settings', '{'));
  await tap('Unblock work apps');
  await relaunch();
  expect(screen.getByText('If work apps are blocked, you can open them here.')).toBeVisible();
  expect(screen.queryByText(/in force/)).toBeNull();
});

test('behind a crashed screen, Allow still lifts the shield, and says so only then', async () => {
  await crashAScreen();
  await tap('Allow for 1 hour');
  expect(iphone.screenTime.system.shieldedIds).toEqual([]);
  expect(screen.getByText('Work apps are allowed for 1 hour.')).toBeVisible();
  replaceCall('applyShield', refusal('failed'));
  await tap('Allow for 1 hour');
  expect(screen.getByText('Screen Time has not confirmed the hour.')).toBeVisible();
});

test('a reset from a crashed screen starts over', async () => {
  await crashAScreen();
  await tap(/^Reset all data/);
  await tap('Reset');
  expect(screen.queryByText('Something went wrong.')).toBeNull();
  expect(button(/^(Grant Screen Time|Choose work apps)$/)).toBeVisible();
});

test('Unblock after an unfinished reset says that the data will still go', async () => {
  replaceCall('clear', refusal('failed'));
  await openTab('Settings');
  await tap(/^Reset all data/);
  await tap('Reset');
  await tap('Unblock work apps');
  expect(
    screen.getByText('Work apps are unblocked. The reset will still erase all your data.'),
  ).toBeVisible();
});

test('after an empty pick, Home says that nothing is blocked only once that is confirmed', async () => {
  const { clear } = iphone.screenTime.screenTime;
  replaceCall('clear', () => new Promise(() => {}));
  iphone.picks = [];
  await openTab('Settings');
  for (const name of [/^Re-pick apps/, 'Change work apps', 'Done']) await tap(name);
  await openTab('Home');
  expect(screen.getByText('Checking that nothing is blocked…')).toBeVisible();
  await andWait(() => {}, 10_000);
  expect(screen.getByText('Apps that you chose earlier may still be blocked.')).toBeVisible();
  replaceCall('clear', clear);
  await tap('Try again');
  expect(screen.getByText(/^Nothing is blocked/)).toBeVisible();
});

test('a Re-grant that fails while access is on does not say that nothing can be blocked', async () => {
  replaceCall('requestAuthorization', refusal('noConnection'));
  await openTab('Settings');
  await tap(/^Re-grant Screen Time/);
  expect(screen.getByText('The request failed, but access is still on')).toBeVisible();
});

test('codes and the number of activities are only in Recent Checks, with words, and each check has its state', async () => {
  iphone.screenTime.system.wakes = [
    { at: march('02T17:01'), blocked: true, code: null },
    { at: march('02T09:02'), blocked: false, code: null },
  ];
  replaceCall('registerIntervals', refusal('tooManyActivities'));
  await andWait(comeToForeground);
  expect(screen.getByText(/^Screen Time refused part of the plan/)).toBeVisible();
  await openTab('Settings');
  expect(screen.queryByText(/activities/i, { includeHiddenElements: true })).toBeNull();

  await tap(/^Last checked/);
  expect(screen.getByText('iOS had no room for another activity (tooManyActivities)')).toBeVisible();
  expect(screen.getByText('19 activities registered')).toBeVisible();
  const [evening, morning] = screen.getAllByTestId('wake');
  expect([evening, morning].map(iconsIn)).toEqual([['lock'], ['lock-open-variant']]);
  expect(evening).toHaveTextContent(/17:01Blocked$/);
  expect(morning).toHaveTextContent(/09:02Available$/);
});
