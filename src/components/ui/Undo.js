import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { ActionButton, IconAction } from './Buttons';
import { useToastsAbove } from './Toasts';
import { announce, useIsScreenReaderOn } from './voiceOver';
import { Words } from './Words';

const OfferContext = createContext(null);

/** Gives `run(action, message, detail)`, which runs an action whose result has `undo`, says the message, and offers Undo. */
export function useUndoable() {
  const setOffer = use(OfferContext);
  return async (action, message, detail) => {
    const result = await action();
    if (result.ok) {
      setOffer((old) => ({ key: (old?.key ?? 0) + 1, message, detail, undo: result.undo }));
      announce([message, detail, strings.common.undoOffered].filter(Boolean).join('. '));
    }
    return result;
  };
}

/** The same for a deletion, with the name of what went. */
export function useRemoveWithUndo() {
  const run = useUndoable();
  return (action, name) => run(action, strings.common.deleted(name));
}

/** Shows the latest offer over `children`. It is no toast, since VoiceOver cannot reach a button inside one. */
export function UndoHost({ bottom, children }) {
  const [offer, setOffer] = useState(null);
  const withdraw = () => setOffer(null);
  // Reaching the bar with a screen reader takes longer than any timeout.
  const stays = useIsScreenReaderOn();
  useToastsAbove(offer !== null);

  /** After a failure the offer begins anew, unless a later one has replaced it. */
  async function undo() {
    const { ok } = await offer.undo();
    const next = ok ? null : { ...offer, key: offer.key + 1 };
    setOffer((latest) => (latest === null || latest === offer ? next : latest));
  }

  return (
    <OfferContext value={setOffer}>
      {children}
      {offer && (
        <Snackbar
          visible
          key={`${offer.key} ${stays}`}
          duration={stays ? Infinity : Snackbar.DURATION_LONG}
          onDismiss={withdraw}
          wrapperStyle={{ bottom }}
          style={styles.bar}
          contentStyle={styles.content}
        >
          <View style={styles.line}>
            <View style={styles.message}>
              <Words color="inverseOnSurface" numberOfLines={3}>
                {offer.message}
              </Words>
              {offer.detail && (
                <Words kind="caption" color="inverseOnSurface">
                  {offer.detail}
                </Words>
              )}
            </View>
            <ActionButton tone="plain" color="inversePrimary" label={strings.common.undo} onPress={undo} />
            {stays && (
              <IconAction
                icon="close"
                color="inverseOnSurface"
                label={strings.common.dismiss}
                onPress={withdraw}
              />
            )}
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
  message: { flex: 1, marginVertical: space.xs },
});
