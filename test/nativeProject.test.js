import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import packageJson from '../package.json';

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const swiftIn = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.swift'));
const SHIPPED = ['modules', 'targets'].flatMap((folder) =>
  swiftIn(folder).map((name) => path.join(folder, name)),
);

const REVEALING = [
  /\bLabel\s*[({<]|labelStyle|localizedDisplayName|ShieldConfiguration|DeviceActivityReport|FamilyActivityData/,
  /(?<!Bundle\.main)\.bundleIdentifier|\.domain\b/,
  /(?<!\.shield)\.(applications|categories|webDomains)\b/,
  /\b(print|debugPrint|dump|NSLog|os_log|Logger|Mirror)\(|String\((describing|reflecting):|localizedDescription/,
];

test.each(SHIPPED)('%s has no way to learn what was picked', (file) => {
  expect(REVEALING.flatMap((pattern) => read(file).match(pattern) ?? [])).toEqual([]);
});

// Apple's required-reason API: defaults, file dates, boot time, disk space and keyboards.
const NEEDS_A_REASON =
  /UserDefaults|AppStorage|(creation|modification)Date|attributesOf|resourceValues|\b[fl]?stat(at|v?fs)?\(|getattrlist|systemUptime|mach_absolute_time|activeInputModes/i;

test("our Swift uses no API that needs a reason, as the extension's privacy manifest says", () => {
  expect(SHIPPED.filter((file) => NEEDS_A_REASON.test(read(file)))).toEqual([]);
  expect(read('targets/monitor/PrivacyInfo.xcprivacy')).toMatch(/APITypes<\/key>\s*<array\/>/);
});

// Unlike the checked-in values, so that a copy of one elsewhere shows.
const IDENTITY = { bundleId: 'org.sample.quiet', appleTeamId: 'A1B2C3D4E5', buildNumber: 42 };
const VERSION = '3.4.5';

let root, app, monitor;

const generated = (...parts) => read(root, 'ios', ...parts);
const settingsOf = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings);
const filesOf = (phase) => phase.props.files.map(({ props }) => path.basename(props.fileRef.props.path));
const keysOf = (plist) => [...plist.matchAll(/<key>(.*)<\/key>/g)].map(([, key]) => key);
const stringsOf = (plist) => [...plist.matchAll(/<string>(.*)<\/string>/g)].map(([, text]) => text);
const valueOf = (plist, key) => plist.match(new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`))?.[1];

beforeAll(() => {
  root = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.js', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(name, path.join(root, name), { recursive: true });
  }
  writeFileSync(path.join(root, 'identity.json'), JSON.stringify(IDENTITY));
  writeFileSync(path.join(root, 'package.json'), JSON.stringify({ ...packageJson, version: VERSION }));
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
  execFileSync(path.resolve('scripts/expo-offline'), ['prebuild', '-p', 'ios', '--no-install'], {
    cwd: root,
    stdio: 'pipe',
  });

  const { targets } = XcodeProject.open(path.join(root, 'ios/WorkBlocker.xcodeproj/project.pbxproj'))
    .rootObject.props;
  [app, monitor] = ['WorkBlocker', 'ActivityMonitor'].map((name) =>
    targets.find(({ props }) => props.name === name),
  );
});

afterAll(() => rmSync(root, { recursive: true }));

test('the app embeds the extension, which compiles the shared Swift', () => {
  const embedding = app.props.buildPhases.filter(({ props }) => props.dstSubfolderSpec === 13);
  expect(embedding.flatMap(filesOf)).toEqual(['ActivityMonitor.appex']);
  expect(filesOf(monitor.getSourcesBuildPhase())).toEqual(swiftIn('modules/screen-time/ios/Shared'));
  expect(monitor.props.fileSystemSynchronizedGroups.map(({ props }) => props.path)).toContain('monitor');
  expect(read(root, 'targets/monitor/Info.plist')).toContain('com.apple.deviceactivity.monitor-extension');
});

test('both of our modules are linked into the app', () => {
  const found = execFileSync('node_modules/.bin/expo-modules-autolinking', [
    'resolve',
    '-p',
    'apple',
    '--json',
  ]);
  expect(JSON.parse(found).modules.flatMap(({ modules }) => modules.map((module) => module.class))).toEqual(
    expect.arrayContaining(['ScreenTimeModule', 'CalendarExtrasModule']),
  );
});

test('the extension compiles nothing that only the app runs', () => {
  const appOnly = /AuthorizationCenter|\.activities\b|DispatchQueue|NotificationCenter|Answer</;
  const compiled = filesOf(monitor.getSourcesBuildPhase());
  const sources = SHIPPED.filter((file) => compiled.includes(path.basename(file)));
  expect(sources).toHaveLength(compiled.length);
  expect(sources.filter((file) => appOnly.test(read(file)))).toEqual([]);
});

test('the settings are included in backups, which AsyncStorage leaves out unless told', () => {
  const key = 'RCTAsyncStorageExcludeFromBackup';
  expect(read('node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm')).toContain(
    key,
  );
  expect(generated('WorkBlocker/Info.plist')).toMatch(new RegExp(`<key>${key}</key>\\s*<false/>`));
});

test('both targets take their bundle id and team from identity.json, in Debug and Release', () => {
  for (const [target, bundleId] of [
    [app, 'org.sample.quiet'],
    [monitor, 'org.sample.quiet.monitor'],
  ]) {
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      DEVELOPMENT_TEAM: IDENTITY.appleTeamId,
      IPHONEOS_DEPLOYMENT_TARGET: 16.4,
      TARGETED_DEVICE_FAMILY: 1,
    };
    expect(settingsOf(target)).toMatchObject([expected, expected]);
  }
});

test('both targets have the same version and build number', () => {
  const info = generated('WorkBlocker/Info.plist');
  expect(valueOf(info, 'CFBundleShortVersionString')).toBe(VERSION);
  expect(valueOf(info, 'CFBundleVersion')).toBe('42');
  const expected = { MARKETING_VERSION: VERSION, CURRENT_PROJECT_VERSION: IDENTITY.buildNumber };
  expect(settingsOf(monitor)).toMatchObject([expected, expected]);
});

test('both targets are entitled to Family Controls and one App Group, and nothing else', () => {
  for (const settings of [app, monitor].flatMap(settingsOf)) {
    const entitlements = generated(settings.CODE_SIGN_ENTITLEMENTS);
    expect(keysOf(entitlements).sort()).toEqual([
      'com.apple.developer.family-controls',
      'com.apple.security.application-groups',
    ]);
    expect(entitlements).toMatch(/family-controls<\/key>\s*<true/);
    expect(stringsOf(entitlements)).toEqual(['group.org.sample.quiet']);
  }
});

test('the app asks for calendars only, has no background mode, and keeps the local network to Debug', () => {
  const info = generated('WorkBlocker/Info.plist');
  expect(keysOf(info).filter((key) => /UsageDescription|Background|^BG/.test(key))).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(valueOf(info, 'NSCalendarsFullAccessUsageDescription')).toContain('on-call shifts');
  expect(valueOf(info, 'NSCalendarsUsageDescription')).toMatch(/on-call shifts.*backup keeps/);
  expect(app.props.buildPhases.map(({ props }) => props.name)).toContain(
    '[Expo Dev Launcher] Strip Local Network Keys for Release',
  );
});

test("the app's privacy manifest gives its libraries' reasons, and no tracking or collection", () => {
  const manifest = generated('WorkBlocker/PrivacyInfo.xcprivacy');
  expect(filesOf(app.getResourcesBuildPhase())).toContain('PrivacyInfo.xcprivacy');
  expect(stringsOf(manifest).join(' ').replaceAll('NSPrivacyAccessedAPICategory', '')).toBe(
    'UserDefaults CA92.1 FileTimestamp C617.1 SystemBootTime 35F9.1 DiskSpace E174.1',
  );
  expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test("Expo's scene delegate starts the app, and the app delegate does not start it a second time", () => {
  const sceneDelegate = valueOf(generated('WorkBlocker/Info.plist'), 'UISceneDelegateClassName');
  expect(read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${sceneDelegate})`,
  );
  const appDelegate = generated('WorkBlocker/AppDelegate.swift');
  expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  expect(appDelegate).toContain('reactNativeFactory = factory');
  expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
});

test('the icon is 1024 pixels square with no alpha channel, and the splash shows the logo', () => {
  const icon = readFileSync(
    path.join(root, 'ios/WorkBlocker/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
  );
  // A PNG's header holds width, height and colour type at these offsets. Type 2 is plain RGB.
  expect([icon.readUInt32BE(16), icon.readUInt32BE(20), icon[25]]).toEqual([1024, 1024, 2]);
  expect(generated('WorkBlocker/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
});
