import { NativeModules } from 'react-native';
import { iphone } from './iphone';
import { expoModules, RNCAsyncStorage } from './nativeModules';

// jest-expo's own stubs answer `undefined`, so ours go before them.
const core = jest.requireMock('expo-modules-core');
for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireStub = core[name];
  core[name] = (moduleName) => expoModules[moduleName] ?? requireStub(moduleName);
}

NativeModules.RNCAsyncStorage = RNCAsyncStorage;
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.expo.reloadAppAsync = async () => void (iphone.restarts += 1);

// In development it would open a socket to the bundler.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

// The preset's mock leaves out how React Native keeps the native text in step with `value`.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
