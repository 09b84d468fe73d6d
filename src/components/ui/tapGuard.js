import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TOUCH_TARGET } from '../../constants/theme';

// A double tap's halves are up to 500 ms apart, and fall on one fingertip's worth of screen.
const DOUBLE_TAP_MS = 550;
const REACH = TOUCH_TARGET / 2;

const useLastTap = create(() => ({ tap: null }));
const forgetTap = () => useLastTap.setState({ tap: null });

/** Calls `listener` before each guarded tap acts. Returns the function that stops this. */
export const onEachTap = (listener) => useLastTap.subscribe(({ tap }) => tap && listener());

/** A keyboard's press has no place. The time is the touch's own, counted from start-up and not by the clock. */
function tapOf(event) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x || y ? { x, y, at: timestamp ?? timeStamp } : null;
}

function isSecondHalf(tap) {
  const last = useLastTap.getState().tap;
  if (!tap || !last) return false;
  const distance = Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y));
  return distance < REACH && tap.at - last.at < DOUBLE_TAP_MS;
}

/**
 * Makes a double tap count once, whatever lies under the finger by its second half.
 * Each tap on a `repeatable` control, such as a stepper, counts.
 */
export const guardTap = (onPress, repeatable) =>
  onPress &&
  ((event) => {
    const tap = tapOf(event);
    if (isSecondHalf(tap)) return;
    useLastTap.setState({ tap: repeatable ? null : tap });
    onPress();
  });

/**
 * An unseen patch over the last tap, rendered above everything else. It keeps the second half from what `guardTap`
 * does not wrap: a tab, a text field or a date wheel that has just arrived.
 */
export function TapCover() {
  const tap = useLastTap((state) => state.tap);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      testID="tap-cover"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // A timer on iOS runs late if the clock is set back.
      onResponderGrant={(event) => void (isSecondHalf(tapOf(event)) || forgetTap())}
      style={[styles.cover, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    // In a browser, a tap's place is measured from the window, of which the app fills only a part.
    position: Platform.OS === 'web' ? 'fixed' : 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    // Above the toasts.
    zIndex: 10_000,
  },
});
