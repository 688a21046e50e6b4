import { HOUR } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { button, expectVisible, useWorld } from '../support/journey';

const world = useWorld({ livePicture: false });

test('the control panel changes the world, and the framed phone notices at once', async () => {
  const desk = await world.openPhone({
    path: '/',
    viewport: { width: 1440, height: 920 },
    // Without its periodic checks, the app asks again only if the panel makes it.
    prepare: (page) => page.addInitScript('if (parent !== window) setInterval = () => 0'),
  });
  await expectVisible(desk.frameLocator('iframe[title=Phone]').getByRole('tab', { name: 'Guide' }));

  let learnt = {};
  desk.on('response', async (response) => {
    if (response.url().endsWith('/context')) learnt = await response.json().catch(() => learnt);
  });
  await button(desk, '+48 h').click();
  await expect.poll(() => Date.parse(learnt.serverTime)).toBeGreaterThan(Date.now() + 47 * HOUR);
  await button(desk, 'Away').click();
  await expect.poll(() => learnt.context).toBe('away');

  await desk.getByLabel('Cut feed').selectOption('3');
  await button(desk, 'Slow').click();
  await expect
    .poll(async () => (await world.api().get('/dev/state')).body)
    .toMatchObject({ cutChannel: 3, delayMs: 2000 });

  await button(desk, 'Rotate').click();
  const { width, height } = await desk.getByTitle('Phone', { exact: true }).boundingBox();
  expect(width).toBeGreaterThan(height);
});

test('at phone size the same address is the app alone', async () => {
  const phone = await world.openPhone({ path: '/' });
  await expectVisible(phone.getByRole('tab', { name: 'Guide' }));
  expect(await phone.locator('iframe, aside').count()).toBe(0);
});
