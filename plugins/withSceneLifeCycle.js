const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Main', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  },
};

// Expo's scene delegate asks the app delegate for the factory, then makes the window and starts React Native itself.
const APP_DELEGATE_EDITS = [
  [/(?<=class AppDelegate: ExpoAppDelegate)(?= \{)/, ', ExpoReactNativeFactoryProvider'],
  [/#if os\(iOS\).*\n\s*window = UIWindow[^#]*startReactNative[^#]*#endif\n\n/, ''],
];

function edit(source, [pattern, replacement]) {
  if (!pattern.test(source)) {
    throw new Error('AppDelegate.swift is not that of Expo SDK 57. From SDK 58, remove withSceneLifeCycle.');
  }
  return source.replace(pattern, replacement);
}

// Built with Xcode 27, an app without scenes is stopped at launch on iOS 27. SDK 57's template has none.
module.exports = (appConfig) => {
  const withManifest = withInfoPlist(appConfig, (config) => {
    config.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return config;
  });
  return withAppDelegate(withManifest, (config) => {
    config.modResults.contents = APP_DELEGATE_EDITS.reduce(edit, config.modResults.contents);
    return config;
  });
};
