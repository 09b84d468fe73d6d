import { useEffect } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { radius, shadows, space, textStyles, TOUCH_TARGET } from '../../constants/theme';
import { onEachTap } from './tapGuard';
import { announce } from './voiceOver';

// Room for a screen's header, and for its tab bar or last button.
const BAR_ROOM = TOUCH_TARGET + 2 * space.md;

let thingsAtFoot = 0;

/** A sheet or an offer of Undo takes the foot of the screen, so toasts then go under the header. */
export function useToastsAbove(isAtFoot) {
  useEffect(() => {
    if (!isAtFoot) return;
    thingsAtFoot += 1;
    return () => void (thingsAtFoot -= 1);
  }, [isAtFoot]);
}

export function showToast(message) {
  // Or it would hide the toast, or push a sheet's title under it.
  Keyboard.dismiss();
  Toast.show({
    type: 'info',
    text1: message,
    position: thingsAtFoot > 0 ? 'top' : 'bottom',
    // In proportion, since some messages run to three sentences.
    visibilityTime: 3000 + 40 * message.length,
  });
  announce(message);
}

/** Render it after PaperProvider, so that it lies above a sheet's backdrop. */
export function Toasts({ colors }) {
  const { top, bottom } = useSafeAreaInsets();
  // The next tap mends the trouble or meets it again, and the old message is wrong either way.
  useEffect(() => onEachTap(() => Toast.hide()), []);
  const info = ({ text1 }) => (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text style={[textStyles.body, { color: colors.inverseOnSurface }]}>{text1}</Text>
    </View>
  );
  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      topOffset={top + BAR_ROOM}
      bottomOffset={bottom + BAR_ROOM}
      config={{ info }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.prominent,
    alignSelf: 'stretch',
    marginHorizontal: space.md,
    padding: space.md,
    borderRadius: radius.banner,
  },
});
