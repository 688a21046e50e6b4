import { launchChromium, PHONE, servePages } from './browser';
import { apiClient } from './http';
import { startSampleBackend } from './sample-backend';
import { createScratch } from './scratch';

/** Playwright's own routing would also turn off the cache, which makes every start slower. */
const NO_LIVE_PICTURE = `XMLHttpRequest = class extends XMLHttpRequest {
  open(method, url) {
    if (url.match('/play/[^/]+/[^/]+/master')) this.send = () => {};
    super.open(method, url);
  }
}`;

/** What `npm run dev` runs, on a database and ports of its own, with a browser to drive it. */
export async function startWorld(everyPhone = {}, startState) {
  const scratch = await createScratch();
  const launching = launchChromium();
  let backend = await startSampleBackend(scratch, { startState });
  const browser = await launching;
  const pages = await servePages(backend.url);
  const pageErrors = [];

  return {
    pagesUrl: pages.url,
    pageErrors,
    scratch,
    get backend() {
      return backend;
    },
    api: (as) => apiClient(backend.url, as),

    /**
     * A newly installed phone. `prepare` sees the page before the app starts.
     * Journeys that are not about live TV spare the decoding with `livePicture: false`.
     */
    async openPhone(options) {
      const {
        path = '/phone.html',
        prepare,
        livePicture = true,
        ...device
      } = { ...everyPhone, ...options };
      const context = await browser.newContext({ ...PHONE, ...device });
      context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
      const page = await context.newPage();
      if (!livePicture) await page.addInitScript(NO_LIVE_PICTURE);
      await prepare?.(page);
      await page.goto(pages.url + path);
      return page;
    },
    closePhones: () => Promise.all(browser.contexts().map((context) => context.close())),

    async restartBackend(whileDown) {
      const { body: state } = await apiClient(backend.url).get('/dev/state');
      await backend.stop();
      await whileDown?.();
      const port = Number(new URL(backend.url).port);
      backend = await startSampleBackend(scratch, { port, startState: state });
    },
    async stop() {
      await browser.close();
      await Promise.all([pages.close(), backend.stop()]);
      await scratch.remove();
    },
  };
}
