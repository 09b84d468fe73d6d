import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { ButtonRow } from './Buttons';
import { RevealingScrollView } from './Reveal';
import { useToastsAbove } from './Toasts';
import { announce } from './voiceOver';
import { Words } from './Words';

/**
 * The only use of react-native-modal. `confirm` is the button beside Cancel; while it is `busy`, there is no Cancel.
 * The backdrop takes no tap, so a slip of the thumb loses nothing typed.
 */
export function Sheet({ title, visible, onClose, confirm, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cancel = { label: strings.common.cancel, tone: 'outlined', onPress: onClose };
  useToastsAbove(visible);
  const buttons = [!confirm?.busy && cancel, confirm].filter(Boolean);
  const look = {
    backgroundColor: colors.sheet,
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.md,
    // On its way out, its buttons pass under the finger.
    pointerEvents: visible ? 'auto' : 'none',
  };
  return (
    <Portal>
      <Modal
        isVisible={visible}
        coverScreen={false}
        backdropOpacity={0.5}
        onModalShow={() => announce(title)}
        style={styles.modal}
        customBackdrop={<View style={styles.backdrop} />}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.bottom}>
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            onAccessibilityEscape={confirm?.busy ? undefined : onClose}
            style={[styles.sheet, look]}
          >
            <Words kind="sheetTitle" role="heading" centered>
              {title}
            </Words>
            <RevealingScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
              {children}
            </RevealingScrollView>
            <ButtonRow buttons={buttons} />
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

/** A sheet for a `useForm`. */
export const FormSheet = ({ form, saveLabel = strings.common.save, ...props }) => (
  <Sheet confirm={{ label: saveLabel, onPress: form.submit }} {...props} />
);

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    padding: space.md,
    gap: space.md,
    borderTopLeftRadius: radius.prominent,
    borderTopRightRadius: radius.prominent,
  },
  fields: { gap: space.md, paddingTop: space.xs },
});
