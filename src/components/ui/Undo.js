import { createContext, use, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { ActionButton } from './Buttons';
import { Words } from './Words';

const OfferContext = createContext(null);

/** Gives `remove(action, name)`, which runs a deleting action, says what went, and offers Undo. */
export function useRemoveWithUndo() {
  const setOffer = use(OfferContext);
  return async (action, name) => {
    const result = await action();
    if (result.ok) {
      const message = strings.common.deleted(name);
      setOffer((old) => ({ key: (old?.key ?? 0) + 1, message, undo: result.undo }));
      AccessibilityInfo.announceForAccessibility(message);
    }
    return result;
  };
}

/** Shows the latest deletion over `children`. It is no toast, since VoiceOver cannot reach a button inside one. */
export function UndoHost({ bottom, children }) {
  const [offer, setOffer] = useState(null);
  const withdraw = () => setOffer(null);

  function undo() {
    withdraw();
    offer.undo();
  }

  return (
    <OfferContext value={setOffer}>
      {children}
      {offer && (
        <Snackbar
          visible
          key={offer.key}
          duration={Snackbar.DURATION_LONG}
          onDismiss={withdraw}
          wrapperStyle={{ bottom }}
          style={styles.bar}
          contentStyle={styles.content}
        >
          <View style={styles.line}>
            <Words color="inverseOnSurface" style={styles.message}>
              {offer.message}
            </Words>
            <ActionButton tone="plain" color="inversePrimary" label={strings.common.undo} onPress={undo} />
          </View>
        </Snackbar>
      )}
    </OfferContext>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.banner, marginHorizontal: space.md },
  content: { marginVertical: space.xs, marginRight: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingVertical: space.xs },
});
