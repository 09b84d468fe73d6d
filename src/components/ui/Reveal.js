import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../constants/theme';

const RevealContext = createContext(null);

/** A scroll view that brings a `Revealed` inside it into view. */
export function RevealingScrollView({ children, ...props }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const viewHeight = useRef(0);

  // As little as shows all of it. If it is too tall for that, its top shows.
  const reveal = useCallback(
    (view) =>
      view.measureLayout(scroller.current.getInnerViewRef(), (_x, top, _width, height) => {
        const showingBottom = Math.max(offset.current, top + height + space.sm - viewHeight.current);
        scroller.current?.scrollTo({ y: Math.min(showingBottom, top - space.sm) });
      }),
    [],
  );

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewHeight.current = nativeEvent.layout.height)}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Comes into view each time that `cue` takes a new value other than null. */
export function Revealed({ cue, children }) {
  const reveal = use(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (cue !== null) reveal(view.current);
  }, [cue, reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
