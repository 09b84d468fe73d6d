import { test as base, expect } from '@playwright/test';
import { driveApp } from './appDriver';

/** Gives the check that the page has thrown nothing, and requested nothing but the app's own files. */
function watch(page, baseURL) {
  const [addresses, errors] = [[], []];
  page.context().on('request', (request) => addresses.push(request.url()));
  page.on('websocket', (socket) => addresses.push(socket.url()));
  page.on('pageerror', (error) => errors.push(error.message));
  return () => {
    expect(addresses).toContain(`${baseURL}/`);
    expect(addresses.filter((url) => !url.startsWith(`${baseURL}/`) && !url.startsWith('data:'))).toEqual([]);
    expect(errors).toEqual([]);
  };
}

export const test = base.extend({
  async app({ page, baseURL }, run) {
    const check = watch(page, baseURL);
    await run(driveApp(page));
    check();
  },

  /** For a test that compares runs: each call gives `{ app, page }` on a phone of its own. */
  async newApp({ browser, baseURL }, run) {
    const checks = [];
    await run(async () => {
      const page = await browser.newPage();
      checks.push(watch(page, baseURL));
      return { app: driveApp(page), page };
    });
    checks.forEach((check) => check());
  },
});

export { expect };
