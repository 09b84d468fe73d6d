import { screen } from '@testing-library/react-native';
import { setZone } from '../../simulator/phone/zone';
import { march } from '../march';
import { iphone } from './iphone';
import {
  andWait,
  button,
  comeToForeground,
  connectScene,
  launch,
  onboard,
  relaunch,
  tap,
  waitMinutes,
} from './user';

const heading = (name) => screen.getByRole('heading', { name });

test('onboarding leads to Home and a shield, and a second launch goes straight there', async () => {
  await launch();
  expect(iphone.splashVisible).toBe(false);
  await tap('Grant Screen Time');
  await tap('Choose work apps');
  expect(screen.getByText('2 apps, 1 website')).toBeVisible();

  iphone.picks = null;
  await tap('Change work apps');
  expect(screen.getByText('2 apps, 1 website')).toBeVisible();

  await tap('Continue');
  await tap('Start blocking');
  expect(heading('Blocked')).toBeVisible();
  expect(screen.getByText('Wed 09:00')).toBeVisible();
  const { shieldedIds, transitions } = iphone.screenTime.system;
  expect(shieldedIds).toEqual(['chat', 'mail', 'wiki']);
  expect(transitions).toContainEqual({ at: march('03T09:00'), blocked: false });

  screen.unmount();
  await launch();
  expect(heading('Blocked')).toBeVisible();
});

test('unreadable storage gives up the splash for the failure screen, whose reset starts over', async () => {
  await onboard();
  screen.unmount();
  iphone.splashVisible = true;
  iphone.databases.get('/Documents/SQLite/work-blocker.db').exec('DROP TABLE shifts');

  await launch();
  expect(iphone.splashVisible).toBe(false);
  expect(heading('Work Blocker cannot start')).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toHaveLength(3);

  await tap(/^Reset all data/);
  await tap('Reset');
  // Access is still on, so onboarding resumes after that step.
  expect(button('Choose work apps')).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toEqual([]);
});

test('after iOS has reconnected the scene, no earlier plan puts the shield up', async () => {
  await onboard();
  await tap('Allow for 1 hour');
  screen.unmount();
  await connectScene();
  await waitMinutes(30);
  await tap('Keep open until 19:30');
  await waitMinutes(35);
  expect(heading('Available')).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toEqual([]);
});

test('a launch starts from what is stored, with nothing from the last one', async () => {
  await onboard();
  await relaunch(() => iphone.storedValues.clear());
  expect(screen.queryByText('Next change')).toBeNull();
  expect(button('Choose work apps')).toBeVisible();
});

// Last in its file, since only a new runtime ends a restart.
test('a new zone restarts the app once, and the old runtime plans no more', async () => {
  await onboard();
  await andWait(comeToForeground);
  expect(iphone.restarts).toBe(0);

  setZone('America/New_York');
  iphone.screenTime.calls.length = 0;
  await andWait(iphone.screenTime.announceSystemChange);
  await andWait(comeToForeground);
  expect(iphone.restarts).toBe(1);
  expect(iphone.screenTime.calls).toEqual([]);
});
