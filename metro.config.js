const { getDefaultConfig } = require('expo/metro-config');

// Paper and toastify ask for a dozen whole icon fonts. All of them get our small one.
const ICON_FAMILY = /^(@expo\/vector-icons|@?react-native-vector-icons)\/(?!createIconSet$)/;
const GLYPH = require.resolve('./src/components/ui/Glyph');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, /\/simulator\/swift\//].flat();
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ICON_FAMILY.test(name) ? GLYPH : name, platform);

module.exports = config;
