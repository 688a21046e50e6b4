import { openProgram, programsOn } from '../programs';

export async function guide(tour) {
  const { phone, tap, toggle, see, search, stop } = tour;
  const [airing, coming] = await programsOn(tour, 1);
  await openProgram(tour, airing);
  await stop('program-airing');
  await tap('close');

  await openProgram(tour, coming);
  await stop('program-coming');
  await tap('close');
  await stop('grid');

  await toggle('guide:favouritesOnly');
  await see('guide:noFavourites');
  await stop('no-favourites');

  await tap('guide:listView');
  await see('guide:live');
  await stop('schedule');
  await tap('back');

  await tap('guide:search');
  await see('guide:searchPrompt');
  await stop('search');
  await search('the');
  await phone.getByRole('button').nth(3).waitFor();
  await stop('search-results');
  await search('qqqq');
  await see('guide:noResults');
  await stop('search-nothing');
}
