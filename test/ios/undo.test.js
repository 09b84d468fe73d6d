import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { iphone } from './iphone';
import { andWait, button, onboard, openTab, tap } from './user';

async function deleteAShift() {
  await onboard();
  await openTab('Schedule');
  for (const name of ['Add shift', 'Save', /^Edit On-call shift/]) await tap(name);
  await andWait(() => fireEvent.press(screen.getByLabelText('Delete')));
}

test('Undo stays on offer if it fails', async () => {
  const log = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await deleteAShift();
  const database = iphone.databases.get('/Documents/SQLite/work-blocker.db');
  database.exec('PRAGMA query_only = ON');
  await tap('Undo');
  expect(screen.getByText(/^That could not be saved/)).toBeVisible();
  database.exec('PRAGMA query_only = OFF');
  await tap('Undo');
  expect(button(/^Edit On-call shift/)).toBeVisible();
  expect(screen.queryByText('Undo')).toBeNull();
  log.mockRestore();
});

test('the offer goes after 10 seconds', async () => {
  await deleteAShift();
  await andWait(() => {}, 10_000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('VoiceOver hears of the offer in a queued announcement, and it stays until it is dismissed', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await deleteAShift();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Deleted On-call shift, .*Undo is above the tabs$/),
    { queue: true },
  );
  await andWait(() => {}, 60_000);
  expect(button('Undo')).toBeOnTheScreen();
  await tap('Dismiss');
  expect(screen.queryByText('Undo')).toBeNull();
});
