import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { radius, shadows, space, textStyles } from '../../constants/theme';

export function showToast(message) {
  // A timer in proportion, since some messages run to three sentences.
  Toast.show({ type: 'info', text1: message, visibilityTime: 3000 + 40 * message.length });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Render it after PaperProvider, so that it lies above an open sheet. */
export function Toasts({ colors }) {
  const { top } = useSafeAreaInsets();
  const info = ({ text1 }) => (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text style={[textStyles.body, { color: colors.inverseOnSurface }]}>{text1}</Text>
    </View>
  );
  return (
    <ToastManager useModal={false} showProgressBar={false} topOffset={top + space.sm} config={{ info }} />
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
