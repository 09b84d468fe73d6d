/**
 * Stands for iOS's larger text sizes, which react-native-web lacks: text is scaled, and the app is told so.
 * As on an iPhone, icons and the tab bar keep their size.
 */
export async function enlargeText(page, scale) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    if (!source.includes('fontScale:1,')) throw new Error('The bundle has no font scale to replace');
    await route.fulfill({ response, body: source.replaceAll('fontScale:1,', `fontScale:${scale},`) });
  });
  await page.addInitScript((zoom) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`.phone [dir="auto"]:not([style*="icons"], [role="tab"] *) { zoom: ${zoom} }`);
    document.adoptedStyleSheets.push(sheet);
  }, scale);
}
