import { VIEWER } from '../visitor';

export async function store(tour) {
  const { phone, get, tap, tapNamed, see, search, openTab, signIn, stop } = tour;
  async function enterPin(pin) {
    for (const name of pin) await phone.getByRole('button', { name, exact: true }).click();
  }
  await openTab('Catalogue');
  await see('catalogue:newReleases');
  await stop('front');

  await tap('catalogue:filter.movie');
  await phone.getByRole('button').nth(3).waitFor();
  await stop('browse');
  await tap('back');

  await tap('catalogue:search');
  await stop('search');
  await search('qqqq');
  await see('catalogue:noTitles');
  await stop('search-nothing');

  await search('Perihelion');
  await tapNamed((await get('/titles/perihelion')).name);
  await see('catalogue:terms.rent');
  await stop('film');

  await tap('catalogue:offer.rent');
  await signIn();
  await enterPin('0000');
  await see('catalogue:sale.wrongPin_other');
  await stop('wrong-pin');
  await enterPin(VIEWER.pin);
  await see('catalogue:rentedUntil');
  await stop('rented');
}

export async function playback(tour) {
  const { world, phone, get, control, tap, tapNamed, see, openFromMenu, stop } = tour;
  const api = world.api((await world.api().post('/auth/login', VIEWER)).body);
  for (const sale of ['ravensail/buy', 'the-amber-road/buy', 'neon-tide/rent']) {
    await api.post(`/titles/${sale}`, VIEWER);
  }
  await openFromMenu('Library');
  await see('catalogue:library.purchases');
  await stop('library');

  await tapNamed((await get('/titles/the-amber-road')).name);
  await tap('downloads:download');
  await tour.signIn();
  await see('downloads:done');
  await stop('purchased');
  await tap('back');

  await tapNamed((await get('/titles/ravensail')).name);
  await see('catalogue:purchased');
  await stop('series');
  await phone.route('**/standard.mp4', () => {});
  await tap('downloads:download');
  await stop('episodes');

  await control('button', 'catalogue:playEpisode').first().click();
  await tour.pinControls();
  await tap('player:pause');
  await stop('player');
  const scrubber = control('slider', 'titlePlayer:position');
  await scrubber.click({ position: { x: (await scrubber.boundingBox()).width - 16, y: 22 } });
  await tap('player:play');
  await see('titlePlayer:watchAgain');
  await stop('up-next');

  await phone.evaluate("localStorage['phone.connection'] = 'none'");
  await phone.reload();
  await see('downloads:offline');
  await stop('downloads-offline');
  await tap('downloads:delete');
  await see('downloads:confirmDelete.title');
  await stop('delete-download');
}
