import { test as base, expect } from '@playwright/test';
import { driveApp } from './appDriver';

/** Every test with `app` also shows that nothing is thrown, and nothing requested but the app's own files. */
export const test = base.extend({
  async app({ page, context, baseURL }, run) {
    const [addresses, errors] = [[], []];
    context.on('request', (request) => addresses.push(request.url()));
    page.on('websocket', (socket) => addresses.push(socket.url()));
    page.on('pageerror', (error) => errors.push(error.message));
    await run(driveApp(page));
    expect(addresses).toContain(`${baseURL}/`);
    expect(addresses.filter((url) => !url.startsWith(`${baseURL}/`) && !url.startsWith('data:'))).toEqual([]);
    expect(errors).toEqual([]);
  },
});

export { expect };
