import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { space } from '../../constants/theme';
import { strings } from '../../i18n/strings';
import { ActionButton } from './Buttons';

/** A row that a swipe opens on a Delete button, which VoiceOver calls `name`. */
export function SwipeToDelete({ name, onDelete, children }) {
  const [open, setOpen] = useState(false);
  const [buttonWidth, setButtonWidth] = useState(0);
  const button = () => (
    <View style={styles.action} onLayout={({ nativeEvent }) => setButtonWidth(nativeEvent.layout.width)}>
      <ActionButton tone="danger" label={strings.common.delete} aria-label={name} onPress={onDelete} />
    </View>
  );
  return (
    <Swipeable
      renderRightActions={button}
      overshootRight={false}
      // With native animations, React Native misplaces a tap on the button until the spring has come to rest.
      useNativeAnimations={false}
      onSwipeableWillOpen={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
      containerStyle={styles.swipe}
      // The open row narrows by as much as it has moved, so that its name stays in view.
      childrenContainerStyle={open && { paddingLeft: buttonWidth }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Or the card's shadow is cut off.
  swipe: { overflow: 'visible' },
  action: { justifyContent: 'center', paddingLeft: space.sm, paddingRight: 1, paddingBottom: space.sm },
});
