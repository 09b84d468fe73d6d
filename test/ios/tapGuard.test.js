import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR } from '../../src/engine';
import { andWait, button, onboard } from './user';

const touch = (timestamp, pageX = 200) => ({ nativeEvent: { pageX, pageY: 400, timestamp } });
// No time passes, as when JavaScript is busy and the touches queue up.
const press = (name, event) => andWait(() => fireEvent.press(button(name), event), 0);
const cover = () => screen.queryByTestId('tap-cover');

beforeEach(onboard);
afterEach(() => act(() => jest.advanceTimersByTimeAsync(1000)));

test('a second touch is judged by its own time and place, whatever the clock says', async () => {
  await press('Allow for 1 hour', touch(1000));
  jest.setSystemTime(Date.now() + 1000);
  await press('Block now', touch(1500, 210));
  expect(screen.getByText('Allowed for 1 hour')).toBeVisible();
  await press('Block now', touch(1600));
  expect(screen.getByText('Blocked early')).toBeVisible();
  await press('Allow for 1 hour', touch(1700, 240));
  expect(screen.getByText('Allowed for 1 hour')).toBeVisible();
});

test('a press that has no place is never held back', async () => {
  await press('Allow for 1 hour', touch(1000));
  await press('Block now', { nativeEvent: {} });
  expect(screen.getByText('Blocked early')).toBeVisible();
});

test('the cover goes by itself, or at a later touch if its timer is late', async () => {
  await press('Allow for 1 hour', touch(1000));
  await andWait(() => fireEvent(cover(), 'responderGrant', touch(1400)), 500);
  expect(cover()).not.toBeNull();
  await andWait(() => {}, 100);
  expect(cover()).toBeNull();

  await press('Block now', touch(2000));
  await andWait(() => fireEvent(cover(), 'responderGrant', touch(2000 + HOUR)), 0);
  expect(cover()).toBeNull();
});
