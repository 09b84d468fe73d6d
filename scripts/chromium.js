import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import sirv from 'sirv';

export const launchChromium = () =>
  chromium.launch({ executablePath: execFileSync('scripts/find-chromium', { encoding: 'utf8' }).trim() });

/** Serves the web export for as long as the program has other work, and gives its address. */
export async function serveWebExport() {
  const server = createServer(sirv('dist/web')).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
