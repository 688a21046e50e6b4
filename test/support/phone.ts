import { launchChromium, PHONE, servePages } from './browser';

/** A phone for a backend that has no dev entry. Prepare its page, then `open` the app. */
export async function preparePhoneAt(backendUrl, device) {
  const [browser, pages] = await Promise.all([launchChromium(), servePages(backendUrl)]);
  const phone = await browser.newPage({ ...PHONE, ...device });
  // The backend answers no other site's pages, so the browser is given them at its address.
  await phone.route(`${backendUrl}/{phone.html,backend.json,assets/*}`, async (route) => {
    const url = route.request().url().replace(backendUrl, pages.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  return {
    phone,
    open: () => phone.goto(`${backendUrl}/phone.html`),
    async stop() {
      await phone.unrouteAll({ behavior: 'ignoreErrors' });
      await Promise.all([browser.close(), pages.close()]);
    },
  };
}
