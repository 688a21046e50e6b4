import { expect, test } from 'vitest';
import { openTab, useWorld } from '../support/journey';

const world = useWorld();

test('the app opens on Live TV and has four tabs', async () => {
  const phone = await world.openPhone();
  const selected = phone.getByRole('tab', { selected: true });
  expect(await selected.innerText()).toBe('Live TV');
  for (const name of ['Guide', 'Film and Series', 'Menu']) {
    await openTab(phone, name);
    await expect.poll(() => selected.innerText()).toBe(name);
  }
});
