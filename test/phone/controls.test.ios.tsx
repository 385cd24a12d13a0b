import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';

import { control, fill, openWithTruck, see, tap } from './support/driver';
import { settle } from './support/launch';

// Jest's native views do nothing, so these stand for what the system would do.
const { focus } = TextInput.prototype;
const { measureLayout } = View.prototype;
const { scrollTo } = ScrollView.prototype;
const { State: inputs } = TextInput;

const topmost = (nativeView) => screen.root.findAll(({ type }) => type === nativeView).at(-1);
const send = (nativeView, event, nativeEvent) =>
  settle(() => fireEvent(topmost(nativeView), event, { nativeEvent }));

beforeEach(async () => {
  await openWithTruck();
  [focus, scrollTo].forEach((call) => call.mockClear());
  await tap('Add fuel');
});

test('a swipe back from a changed form is held, and asks first', async () => {
  expect(topmost('RNSScreen')).not.toHaveProp('preventNativeDismiss', true);
  await fill('Gallons', '80');
  expect(topmost('RNSScreen')).toHaveProp('preventNativeDismiss', true);

  await send('RNSScreen', 'nativeDismissCancelled', { dismissCount: 1 });
  await tap('Discard');
  see('Quarter readiness');
});

test('a date from the system’s calendar counts only after Done', async () => {
  const timestamp = Date.parse('2026-12-03T23:30:00-06:00');
  await tap('Date: Dec 17, 2026');
  expect(topmost('RNDateTimePicker').props).toMatchObject({
    timeZoneName: 'America/Chicago',
    maximumDate: Date.parse('2026-12-17T23:59:00-06:00'),
  });
  await send('RNDateTimePicker', 'change', { timestamp });
  await tap('Close', 'Date: Dec 17, 2026');

  await send('RNDateTimePicker', 'change', { timestamp });
  await tap('Done');
  expect(control('Date: Dec 3, 2026')).toBeOnTheScreen();
});

describe('the keyboard', () => {
  const leaveRoomOf = (height) => send('RCTScrollView', 'layout', { layout: { height } });
  beforeEach(() => measureLayout.mockImplementation((_, found) => found(0, 400, 160, 48)));

  test('comes after the screen has, and a number pad has a key to go on', () => {
    expect(screen.getByLabelText('Gallons').props).toMatchObject({
      autoFocus: false,
      returnKeyType: 'next',
    });
    expect(screen.getByLabelText('Total cost')).toHaveProp('returnKeyType', 'done');
    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Gallons']);
  });

  test('doesn’t cover the field being typed in', async () => {
    jest.spyOn(inputs, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });
    await leaveRoomOf(540);
    await leaveRoomOf(250);
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 238 });
  });

  test('doesn’t hide the unanswered picker that stopped a save', async () => {
    await leaveRoomOf(250);
    await fill('Gallons', '100');
    await fill('Total cost', '389.90');
    await tap('Save');
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 238 });
  });
});
