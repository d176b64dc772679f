// The keyboard and the notch, by the events and measures that React Native gives on a phone.
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { launchSignedIn, user } from './support/app.js';

const moveKeyboard = (move, screenY) =>
  act(() => {
    for (const moment of ['Will', 'Did']) DeviceEventEmitter.emit(`keyboard${moment}${move}`, { endCoordinates: { screenY } });
  });

/** The padding on one side of everything around an element. */
const paddingAround = (element, side) =>
  element
    ? paddingAround(element.parent, side) +
      ((typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[side]) || 0)
    : 0;

test('content clears a keyboard that was up before it opened, and follows it', () => {
  // 640 high, under a header of 100.
  View.prototype.measure.mockImplementation((report) => report(0, 0, 400, 640, 0, 100));
  moveKeyboard('Show', 500);
  render(
    <AboveKeyboard>
      <View testID="content" />
    </AboveKeyboard>,
  );
  const gap = () => paddingAround(screen.getByTestId('content'), 'paddingBottom');
  expect(gap()).toBe(240);
  moveKeyboard('Show', 450);
  expect(gap()).toBe(290);
  moveKeyboard('Hide', 800);
  expect(gap()).toBe(0);
  View.prototype.measure.mockReset();
});

test('in landscape a screen and a dialog stay clear of the notch', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 21, left: 59, right: 59 });
  await launchSignedIn();
  await user.openTab('Settings');
  const onScreen = await user.see('Plan and limits');
  await user.tap('Sign out');
  for (const element of [onScreen, await user.see('Sign out?')])
    for (const side of ['paddingLeft', 'paddingRight']) expect(paddingAround(element, side)).toBeGreaterThanOrEqual(59);
});
