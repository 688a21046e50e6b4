/** The screens that load something: the way there, the call, and the words for an empty answer. */
const SCREENS = {
  guide: { tab: 'Guide', path: '/guide', empty: 'guide:noData' },
  store: {
    tab: 'Catalogue',
    path: '/storefront',
    nothing: { hero: [], categories: [], rows: [] },
    empty: 'catalogue:emptyStore',
  },
  library: { row: 'Library', path: '/entitlements', empty: 'catalogue:library.empty' },
  recordings: { row: 'Recordings', path: '/decoders', empty: 'recordings:empty.noDecoderTitle' },
  reminders: { row: 'Reminders', path: '/reminders', empty: 'reminders:empty.title' },
};

export const FAILURE = { status: 500, json: { code: 'internal', message: 'Out of order' } };

export async function states(tour) {
  const { phone, control, tap, see, openTab, openFromMenu, answer, stop } = tour;
  await answer(Object.values(SCREENS).map(({ path }) => path));
  await answer(['/channels'], { json: [] });
  await phone.reload();
  await see('live:noChannels');
  await stop('live-empty');

  for (const [name, { tab, row, path, nothing = [], empty }] of Object.entries(SCREENS)) {
    await (tab ? openTab(tab) : openFromMenu(row));
    await control('progressbar', 'loading').or(control('button', 'guide:now')).first().waitFor();
    await stop(`${name}-loading`);

    await answer([path], FAILURE);
    await see('retry');
    await stop(`${name}-error`);

    await answer([path], { json: nothing });
    await tour.retry();
    await see(empty);
    await stop(`${name}-empty`);
    if (row) await tap('back');
  }

  await phone.context().setOffline(true);
  await see('downloads:empty.title');
  await stop('downloads-empty');
  await tap('back');
  await stop('menu-offline');
  await openTab('Guide');
  await tap('guide:search');
  await tour.search('film');
  await see('offlineHint');
  await stop('offline');
}
