const { execFileSync } = require('node:child_process');

module.exports = {
  testDir: 'test/browser',
  reporter: 'list',
  fullyParallel: true,
  // The tests mostly wait for animations.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: 'http://127.0.0.1:8790',
    actionTimeout: 10_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    viewport: { width: 800, height: 667 },
    launchOptions: { executablePath: execFileSync('scripts/find-chromium', { encoding: 'utf8' }).trim() },
  },
  webServer: { command: 'node test/browser/serve.js', url: 'http://127.0.0.1:8790' },
};
