module.exports = {
  presets: ['babel-preset-expo'],
  // Turns Paper's one big import into one per component, so that the rest stays out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
