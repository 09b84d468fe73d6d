// Cuts the icon font down to the names in assets/fonts/icons.json, and draws the app icon and splash image.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { launchChromium } from './chromium';

const VENDOR = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const allCodePoints = readJson(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const names = Object.keys(readJson('assets/fonts/icons.json')).sort();
const unknown = names.filter((name) => !(name in allCodePoints));
if (unknown.length > 0) throw new Error(`No such Material Community icon: ${unknown.join(', ')}`);

const codePoints = Object.fromEntries(names.map((name) => [name, allCodePoints[name]]));
const wholeFont = readFileSync(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(codePoints, null, 2)}\n`);
writeFileSync(
  'assets/fonts/icons.ttf',
  await subsetFont(wholeFont, String.fromCodePoint(...Object.values(codePoints))),
);

const browser = await launchChromium();
for (const [name, size, background] of [
  ['icon', 1024, '#1565C0'],
  ['splash', 480, 'transparent'],
]) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0; background: ${background}">${readFileSync('assets/logo.svg')}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
