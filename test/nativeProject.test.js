import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { bundleId } from '../identity.json';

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

test('prebuild embeds the extension with its sources, entitlements and App Group', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of [
    'app.config.js',
    'identity.json',
    'package.json',
    'assets',
    'modules',
    'plugins',
    'targets',
  ]) {
    cpSync(name, path.join(root, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
  execFileSync(path.resolve('scripts/expo-offline'), ['prebuild', '-p', 'ios', '--no-install'], {
    cwd: root,
    stdio: 'pipe',
  });

  const { targets } = XcodeProject.open(path.join(root, 'ios/WorkBlocker.xcodeproj/project.pbxproj'))
    .rootObject.props;
  const [app, monitor] = ['WorkBlocker', 'ActivityMonitor'].map((name) =>
    targets.find(({ props }) => props.name === name),
  );
  const settingsOf = (target) => target.getDefaultConfiguration().props.buildSettings;
  const filesOf = (phase) => phase.props.files.map(({ props }) => path.basename(props.fileRef.props.path));

  expect(app.props.buildPhases.filter(({ props }) => props.dstSubfolderSpec === 13).flatMap(filesOf)).toEqual(
    ['ActivityMonitor.appex'],
  );
  expect(filesOf(monitor.getSourcesBuildPhase())).toEqual(swiftIn('modules/screen-time/ios/Shared'));
  expect(monitor.props.fileSystemSynchronizedGroups.map(({ props }) => props.path)).toContain('monitor');
  expect(settingsOf(monitor).PRODUCT_BUNDLE_IDENTIFIER).toBe(`${bundleId}.monitor`);
  expect(read(root, 'targets/monitor/Info.plist')).toContain('com.apple.deviceactivity.monitor-extension');
  for (const target of [app, monitor]) {
    const entitlements = read(root, 'ios', settingsOf(target).CODE_SIGN_ENTITLEMENTS);
    expect(entitlements).toMatch(/com\.apple\.developer\.family-controls<\/key>\s*<true/);
    expect(entitlements).toContain(`<string>group.${bundleId}</string>`);
  }
  rmSync(root, { recursive: true });
});
