import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { listen } from '@afterglow/backend/platform/http/listen';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { tellBackendUrl } from '../../dev/backend/tell-backend-url';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Oslo',
};

// The headless shell is Chromium without its windows, and starts quicker.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = BROWSERS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return found;
}

export const launchChromium = (...args) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      ...args,
    ],
  });

/** Puts a value in a phone's storage before the app first starts. */
export const storeBeforeStart = (page, key, value) =>
  page.addInitScript(
    ([key, text]) => location.protocol === 'http:' && (localStorage[key] ??= text),
    [key, JSON.stringify(value)],
  );

/** Serves the built browser pages, pointed at the given backend. */
export function servePages(backendUrl) {
  const files = sirv(`${import.meta.dirname}/../../dev/.cache/site`, { dev: true });
  const server = createServer((request, response) =>
    tellBackendUrl(backendUrl)(request, response, () => files(request, response)),
  );
  return listen(server, 0, '127.0.0.1');
}
