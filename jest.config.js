const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED = 'p-limit|yocto-queue';
const [expoPackages, ...neverTransformed] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      roots: ['test'],
      testMatch: ['<rootDir>/test/*.test.js'],
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
    },
    {
      displayName: 'ios',
      preset: 'jest-expo',
      roots: ['test/ios'],
      testMatch: ['**/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup', './test/ios/setup.js'],
      // As in metro.config.js, every icon family is our own small one.
      moduleNameMapper: {
        '^(@expo/vector-icons|@?react-native-vector-icons)/(?!createIconSet$)':
          '<rootDir>/src/components/ui/Glyph',
      },
      transformIgnorePatterns: [
        expoPackages.replace('(?!(', `(?!(${UNTRANSPILED}|toastify-react-native|`),
        ...neverTransformed,
      ],
    },
  ],
};
