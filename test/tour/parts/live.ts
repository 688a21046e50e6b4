import { openProgram, programsOn } from '../programs';

const PICTURE_SHOWS = "document.querySelector('video[data-standby=false]')?.readyState > 2";

export async function live({ phone, get, tap, see, pinControls, answer, stop }) {
  await phone.waitForFunction(PICTURE_SHOWS);
  await see('live:next');
  await pinControls();
  await stop('watching');

  await tap('live:restart');
  await see('live:behind');
  await phone.waitForFunction(PICTURE_SHOWS);
  await tap('player:pause');
  await stop('rewound');

  await tap('player:tracks');
  await stop('tracks');
  await tap('close');

  const [{ id: channelId }] = await get('/channels');
  const json = { channelId, live: false, held: null, gaps: [] };
  await answer([`/channels/${channelId}/signal`], { json });
  await phone.reload();
  await see('live:noSignal');
  await stop('no-signal');
}

export async function away(tour) {
  const { world, phone, tap, see, openFromMenu, stop } = tour;
  await world.backend.changeState({ network: 'away' });
  await phone.reload();
  await see('live:next');
  await stop('live');

  const [airing] = await programsOn(tour, 1);
  await openProgram(tour, airing);
  await tap('guide:goToChannel');
  await see('account:rights.outsideHome');
  await stop('program');
  await tap('close');

  await openFromMenu('Recordings');
  await see('recordings:empty.signInTitle');
  await stop('recordings');
  await tap('back');

  await openFromMenu('Library');
  await see('catalogue:library.signedOut');
  await stop('library');
  await tap('back');

  await tour.openTab('Live');
  await phone.context().setOffline(true);
  await see('downloads:offline');
  await tap('back');
  await phone.getByRole('status').getByText(tour.words('offline')).waitFor();
  await stop('offline');
}
