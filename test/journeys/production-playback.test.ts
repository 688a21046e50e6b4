import { createRequire } from 'node:module';
import { SECOND } from '@afterglow/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { FEED_WINDOW, readPictureTime, SEGMENT_MS, watchPixels } from '../support/encoder';
import { lacksFfmpeg } from '../support/ffmpeg';
import { button, expectVisible } from '../support/journey';
import { dragTimeline, expectPlaying } from '../support/live';
import { preparePhoneAt } from '../support/phone';
import { startLiveProduction } from '../support/production';

const HLS_JS = createRequire(import.meta.url).resolve('hls.js');

test.skipIf(lacksFfmpeg)(
  "on the built backend's copy of a live encode, hls.js plays, and the app rewinds, restarts and returns to the right frames",
  { timeout: 300 * SECOND },
  async () => {
    const { backend, channelId, program, stop } = await startLiveProduction();
    onTestFinished(stop);
    const { phone: page, open, stop: close } = await preparePhoneAt(backend.url);
    onTestFinished(close);
    await page.addInitScript(watchPixels);
    const shown = async () => readPictureTime(await page.evaluate('pixels()'));
    const landedOn = async () => readPictureTime(await page.evaluate('landedOn'));
    const get = async (what) => (await backend.api().get(`/channels/${channelId}/${what}`)).body;

    await page.route('**/stock.html', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<video autoplay></video>' }),
    );

    await page.goto(`${backend.url}/stock.html`);
    await page.addScriptTag({ path: HLS_JS });
    await page.evaluate(
      ({ url }) => {
        const hls = new window.Hls();
        hls.loadSource(url);
        hls.attachMedia(document.querySelector('video'));
      },
      await get('stream'),
    );
    const heldFrom = Date.parse((await get('signal')).held.from);
    await expect.poll(shown, { timeout: 120 * SECOND }).toBeGreaterThan(heldFrom + 22 * SECOND);

    await Promise.all([page.waitForResponse('**/signal'), open()]);
    await expectPlaying(page, 'Studio');
    const oldestInFeed = Date.now() - (FEED_WINDOW + 1) * SEGMENT_MS;
    await dragTimeline(page, 0);
    await expect.poll(landedOn).toBeLessThan(Math.min(oldestInFeed, heldFrom + 12 * SECOND));
    expect(await landedOn()).toBeGreaterThanOrEqual(heldFrom);
    await expectPlaying(page);

    await button(page, 'Restart').click();
    await expect
      .poll(async () => Math.abs((await landedOn()) - program.start))
      .toBeLessThan(SEGMENT_MS);
    await expectVisible(page.getByLabel(`Now: ${program.title},`));

    const askedAt = Date.now();
    await button(page, 'Go to live').click();
    await expect.poll(landedOn).toBeGreaterThan((askedAt + program.start) / 2);
    await expectPlaying(page);
    expect(await shown()).toBeLessThan(Date.now());
  },
);
