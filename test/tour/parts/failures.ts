import { FAILURE } from './states';

const refusal = (status, code) => ({ status, json: { code, message: code } });

const STREAM_FAILURES = [
  { obstacle: 'unreachable', response: FAILURE, wayOut: 'back' },
  {
    obstacle: 'notEntitled',
    response: refusal(403, 'not_entitled'),
    wayOut: 'titlePlayer:rentOrBuy',
  },
];

/** Waiting and failing on Live TV, and on the screens that open from another. */
export async function failures(tour) {
  const { phone, get, control, tap, tapNamed, see, search, openTab, answer, stop } = tour;

  async function waitThenFail(name, path, open) {
    await answer([path]);
    await open();
    await control('progressbar', 'loading').first().waitFor();
    await stop(`${name}-loading`);
    await answer([path], FAILURE);
    await control('heading', 'loadFailed').first().waitFor();
    await stop(`${name}-error`);
  }

  await answer(['/channels'], FAILURE);
  await phone.reload();
  await see('loadFailed');
  await waitThenFail('live', '/channels', tour.retry);

  await openTab('Guide');
  await tap('guide:search');
  const [program] = await get('/guide/search?q=news');
  await answer([`/programs/${program.id}`], refusal(404, 'not_found'));
  await search('news');
  await tapNamed(program.title);
  await see('guide:programGone');
  await stop('program-gone');
  await tap('close');
  await waitThenFail('guide-search', '/guide/search', () => search('film'));
  await tap('back');

  const title = (await get('/storefront')).hero[0];
  const path = `/titles/${title.id}`;
  const { householdId, serverTime: acquiredAt } = await get('/context');
  const purchase = { id: 'bought', titleId: title.id, type: 'buy', expiresAt: null };
  await answer(['/entitlements'], { json: [{ ...purchase, acquiredAt, householdId, title }] });
  await openTab('Catalogue');
  await waitThenFail('title', path, () => control('button', 'catalogue:details').first().click());
  await answer([path], { json: await get(path) });
  await tour.retry();

  for (const { obstacle, response, wayOut } of STREAM_FAILURES) {
    await answer([`${path}/stream`], response);
    await tap('catalogue:play');
    await see(`titlePlayer:${obstacle}.title`);
    await stop(`player-${obstacle}`);
    await tap(wayOut);
  }

  // On a phone that cannot format numbers, the first price throws.
  await phone.reload();
  await phone.evaluate('Number.prototype.toLocaleString = null');
  await openTab('Catalogue');
  await see('crash.hint');
  await stop('crash');
  await tap('crash.wayBack');
  await see('tabs.Live');
}
