const { bundleId, appleTeamId, buildNumber } = require('./identity.json');
const { version } = require('./package.json');

module.exports = {
  name: 'Work Blocker',
  slug: 'work-blocker',
  version,
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: appleTeamId || undefined,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    // AsyncStorage keeps itself out of backups unless told, and a new phone would lose the settings.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    entitlements: {
      'com.apple.developer.family-controls': true,
      // AppGroup.swift derives the same name from the bundle id.
      'com.apple.security.application-groups': [`group.${bundleId}`],
    },
    // Our own code needs none of these; React Native, AsyncStorage and SQLite do.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: 'CA92.1',
        FileTimestamp: 'C617.1',
        SystemBootTime: '35F9.1',
        DiskSpace: 'E174.1',
      }).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Mods run last to first, so this one finds the target that the next one creates.
    './plugins/withSharedSwift',
    '@bacons/apple-targets',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Work Blocker looks for on-call shifts, vacations, holidays and meetings. It sends them nowhere. Your iPhone’s backup keeps the calendars’ names, the times that they open or block, and the titles of events that you hide or unhide.',
        remindersPermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#1565C0',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
};
