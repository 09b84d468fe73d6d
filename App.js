import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Glyph from './src/components/ui/Glyph';
import { TapCover } from './src/components/ui/tapGuard';
import { showToast, Toasts } from './src/components/ui/Toasts';
import { themeFor } from './src/constants/theme';
import { BlockerContext, useBlocker } from './src/hooks/useBlocker';
import { DescriberProvider } from './src/hooks/useDescriber';
import { useSystemEvents } from './src/hooks/useSystemEvents';
import { RootNavigator } from './src/navigation/RootNavigator';
import { phone, PhoneFrame } from './src/phone';
import { Failure } from './src/screens/Failure';
import { createBlockerStore } from './src/store/createBlockerStore';

SplashScreen.preventAutoHideAsync();

// Icons only decorate: the control around each one has the name.
const PAPER_SETTINGS = { icon: ({ name, color, size }) => <Glyph aria-hidden {...{ name, color, size }} /> };

// eslint-disable-next-line no-console -- The one log, for development only. errorLog.js decides what it may hold.
const log = (text) => __DEV__ && console.warn(text);

function Content() {
  const [fontLoaded, fontError] = useFonts(Glyph.font);
  const loadProblem = useBlocker((state) => state.loadProblem);
  const hasRecords = useBlocker((state) => state.records !== null);
  const ready = Boolean((fontLoaded || fontError) && (hasRecords || loadProblem));
  useSystemEvents();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (loadProblem) return <Failure problem={loadProblem} />;
  return (
    <ErrorBoundary FallbackComponent={Failure}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

function Root({ context }) {
  const theme = themeFor(useColorScheme());
  return (
    <PhoneFrame>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <BlockerContext value={context}>
            <StatusBar />
            <DescriberProvider>
              <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                <Content />
              </PaperProvider>
            </DescriberProvider>
            <Toasts colors={theme.colors} />
            <TapCover />
          </BlockerContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PhoneFrame>
  );
}

/**
 * The composition root: the one place where the store meets the phone. It is called once for each runtime.
 * React starts again when iOS reconnects the scene, and a second store would enforce its plan against the first.
 */
export function createApp() {
  const store = createBlockerStore({ ...phone, newId: randomUUID, notify: showToast, log });
  const context = { store, phone, notify: showToast };
  return function App() {
    return <Root context={context} />;
  };
}
