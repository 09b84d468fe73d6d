import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { march } from '../march';
import { iphone } from './iphone';
import { expoModules } from './nativeModules';
import { andWait, button, onboard, openTab, tap, turnWheel, wheelReading, wheels } from './user';

const flip = (time, blocked) => ({ at: march(time), blocked });
const handedOver = () => iphone.screenTime.system.transitions;

const type = (label, text) =>
  andWait(() => fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { text, eventCount: 1 } }));

async function openSchedule() {
  await onboard();
  await openTab('Schedule');
}

test('the wheels set a day’s hours', async () => {
  await openSchedule();
  await tap('Wednesday hours, 09:00 – 17:00');
  await tap('Start, 09:00');
  expect(wheelReading()).toMatch(/ 09:00$/);
  await turnWheel('00:30');
  await tap('End, 17:00');
  await turnWheel('23:45');
  await tap('Save');

  expect(button('Wednesday hours, 00:30 – 23:45')).toBeVisible();
  expect(handedOver()).toEqual(expect.arrayContaining([flip('03T00:30', false), flip('03T23:45', true)]));
});

test('the wheels and the keyboard set a shift, and take turns on the screen', async () => {
  await openSchedule();
  await tap('Add shift');
  await tap('Start, Tue 2 Mar 18:00');
  expect(wheelReading()).toBe('2027-03-02 18:00');
  await turnWheel('2027-03-05 20:00');
  await tap('End, Mon 8 Mar 09:00');
  expect(wheels()).toHaveLength(1);
  await turnWheel('2027-03-07 08:15');

  const keyboard = { endCoordinates: { screenX: 0, screenY: 516, width: 393, height: 336 } };
  await andWait(() => DeviceEventEmitter.emit('keyboardWillShow', keyboard));
  expect(wheels()).toHaveLength(0);
  await type('Note (optional)', 'Release');
  await tap('Save');

  expect(button('Edit Release, Fri 5 Mar 20:00 – Sun 7 Mar 08:15')).toBeVisible();
  expect(handedOver()).toEqual(expect.arrayContaining([flip('05T20:00', false), flip('07T08:15', true)]));
});

test('typing in a sheet never writes the old text back, which would move the cursor', async () => {
  const overwrite = jest.spyOn(Commands, 'setTextAndSelection').mockClear();
  await openSchedule();
  await tap('Add shift');
  await type('Note (optional)', 'R');
  expect(screen.getByLabelText('Note (optional)')).toHaveProp('text', 'R');
  expect(overwrite.mock.calls.map(([, , text]) => text)).toEqual([]);
});

test('VoiceOver’s Delete action removes a manual shift, and the shield returns', async () => {
  await openSchedule();
  await tap('Add shift');
  await tap('Save');
  expect(iphone.screenTime.system.shieldedIds).toEqual([]);

  const edit = button(/^Edit On-call shift/);
  const { name: actionName } = edit.props.accessibilityActions.find(({ label }) => label === 'Delete');
  await andWait(() => fireEvent(edit, 'accessibilityAction', { nativeEvent: { actionName } }));
  expect(screen.getByText('No shifts yet')).toBeVisible();
  expect(iphone.screenTime.system.shieldedIds).toHaveLength(3);
});

test('Delete tapped again during a slow save still leaves an Undo that works', async () => {
  await openSchedule();
  await tap('Add shift');
  await tap('Save');
  await tap(/^Edit On-call shift/);
  await andWait(() => {
    fireEvent.press(screen.getByLabelText('Delete'));
    fireEvent.press(screen.getByLabelText('Delete'));
  });
  await tap('Undo');
  expect(button(/^Edit On-call shift/)).toBeVisible();
});

test('dates follow the iPhone’s region', async () => {
  iphone.region = 'US';
  await openSchedule();
  await tap('Add day off');
  expect(button('Date, Wed, Mar 3')).toBeVisible();
});

test('times follow the iPhone’s 12-hour setting, also when it changes', async () => {
  iphone.uses24Hours = false;
  await onboard();
  expect(screen.getByText('Wed 9:00 AM')).toBeVisible();
  await openTab('Schedule');
  await tap('Monday hours, 9:00 AM – 5:00 PM');
  expect(button('End, 5:00 PM')).toBeVisible();

  iphone.uses24Hours = true;
  await andWait(() => expoModules.ExpoLocalization.emit('onCalendarSettingsChanged'));
  expect(button('End, 17:00')).toBeVisible();
});
