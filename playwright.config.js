const { spawnSync } = require('node:child_process');

// Empty without Chromium, since the linter reads this file before the tests install it.
const executablePath = spawnSync('scripts/find-chromium', { encoding: 'utf8' }).stdout.trim();
const port = process.env.TEST_PORT ?? '8790';
const url = `http://127.0.0.1:${port}`;

module.exports = {
  testDir: 'test/browser',
  reporter: 'list',
  fullyParallel: true,
  // The tests mostly wait for animations.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: url,
    actionTimeout: 10_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    viewport: { width: 800, height: 667 },
    launchOptions: { executablePath },
  },
  webServer: { command: `node test/browser/serve.js ${port}`, url },
};
