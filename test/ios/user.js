import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../../App';
import Glyph from '../../src/components/ui/Glyph';
import { MINUTE } from '../../src/engine';
import { march } from '../march';
import { eraseIphone, iphone } from './iphone';
import { sqliteEngine } from './nativeSqlite';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};

beforeAll(() => sqliteEngine);

// Every test starts on a new iPhone in Zurich, on Tuesday 2 March 2027 at 18:00.
beforeEach(() => {
  eraseIphone();
  jest.useFakeTimers({ now: march('02T18:00') });
});

/** iOS refuses text outside a Text, which the test renderer and a release build for the web let pass. */
const strayText = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.type !== 'Text')
    .flatMap((node) => node.children)
    .filter((child) => typeof child === 'string');

/** Does something to the app, then lets its saves and animations finish. */
export async function andWait(event, milliseconds = 1000) {
  await act(async () => event());
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  expect(strayText()).toEqual([]);
}

/** One at a time, since React draws only at the end of each wait. */
export async function waitMinutes(count) {
  for (let minute = 0; minute < count; minute += 1) await andWait(() => {}, MINUTE);
}

let App;

/** React starts, as it does again in the same runtime when iOS reconnects the scene. */
export async function connectScene() {
  render(<App />);
  const provider = screen.UNSAFE_getByType('RNCSafeAreaProvider');
  // Long enough for an undetermined Screen Time status to settle.
  await andWait(() => fireEvent(provider, 'insetsChange', { nativeEvent: SAFE_AREA }), 3000);
}

/** A new runtime, in which no timer or listener of the last one fires. */
export function launch() {
  jest.clearAllTimers();
  AppState.addEventListener.mockClear();
  App = createApp();
  return connectScene();
}

export const button = (name) => screen.getByRole('button', { name });

/** The names of the icons that are drawn in an element. */
export const iconsIn = (element) => element.findAllByType(Glyph).map(({ props }) => props.name);

export const tap = (name, role = 'button') =>
  andWait(() => fireEvent.press(screen.getByRole(role, { name })));

export const openTab = (name) => tap(new RegExp(`^${name}, tab`));

export async function onboard() {
  await launch();
  for (const name of ['Grant Screen Time', 'Choose work apps', 'Continue', 'Start blocking']) await tap(name);
}

export async function chooseWorkCalendar(events) {
  iphone.calendar.system.calendars = [{ id: 'work', title: 'Calendar', account: 'Exchange', events }];
  await onboard();
  await openTab('Calendars');
  await tap('Grant calendar access');
  await tap('Work calendar, None');
  await tap('Calendar, Exchange', 'radio');
}

export async function relaunch(whileClosed = () => {}) {
  screen.unmount();
  whileClosed();
  await launch();
}

export const comeToForeground = () =>
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener]) => event === 'change' && listener('active'),
  );

export const wheels = () => screen.UNSAFE_queryAllByType('RNDateTimePicker');

/** What the open wheel shows, as 'YYYY-MM-DD HH:mm'. Like UIDatePicker, it keeps a zone of its own if given one. */
export function wheelReading() {
  const [{ props }] = wheels();
  return new Date(props.date).toLocaleString('sv', { timeZone: props.timeZoneName }).slice(0, 16);
}

/** Turns the open wheel to 'HH:mm' or 'YYYY-MM-DD HH:mm'. */
export function turnWheel(to) {
  const [wheel] = wheels();
  const wanted = wheelReading().slice(0, -to.length) + to;
  const timestamp = Date.parse(wheel.props.timeZoneName === 'UTC' ? `${wanted}Z` : wanted);
  return andWait(() => fireEvent(wheel, 'change', { nativeEvent: { timestamp } }));
}
