module.exports = {
  roots: ['test'],
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!p-limit|p-timeout|yocto-queue)'],
  testTimeout: 300_000,
};
