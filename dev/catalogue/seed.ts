import { readFile } from 'node:fs/promises';
import {
  allDrafts,
  BLANK_DRAFT,
  saveTitles,
  type TitleDraft,
} from '@afterglow/backend/catalogue/editing';
import { storeWebp } from '@afterglow/backend/platform/images';
import type { Storage } from '@afterglow/backend/platform/storage';
import type { ClipName } from '../clips/clips';
import { cycle, seededRandom, shuffled, type Random } from '../random';
import { artFile, SAMPLE_TITLES, STILLS, type Art, type SampleTitle } from './sample-titles';
import { sampleVideoId, storeSampleVideo } from './sample-video';

/** Titles share a few clips, so that seeding stays quick. */
const CLIP_BY_CATEGORY: Record<string, ClipName> = {
  'Sci-Fi': 'space',
  Action: 'city',
  Crime: 'city',
  Thriller: 'city',
  Comedy: 'balloons',
  Family: 'balloons',
  Romance: 'balloons',
};

const CLIP_BY_TITLE: Record<string, ClipName> = {
  'night-train-to-narvik': 'train',
  'the-midnight-mail': 'train',
  'the-white-wall': 'train',
  'the-amber-road': 'desert',
  'dust-county': 'desert',
};

const clipFor = ({ id, categories: [first = ''] }: SampleTitle) =>
  CLIP_BY_TITLE[id] ?? CLIP_BY_CATEGORY[first] ?? 'lighthouse';

const FIRST_NAMES =
  'Alma Anders Ayo Birk Clara Dario Edda Farid Greta Hugo Ines Joakim Kaia Leon Mei Nils Oona Pavel Ronja Samir Tuva Viggo';
const LAST_NAMES =
  'Aldervik Brandell Castellane Dahlmoor Elvebakk Farrowby Grenvold Haldane Isakova Jarnell Kovanen Lindqvale Marchetto Nordhagen Okanlade Pellerin Ravnstad Sorabi Tindlund Vestergren';

function credits(random: Random) {
  const lastNames = shuffled(LAST_NAMES.split(' '), random);
  const people = shuffled(FIRST_NAMES.split(' '), random).map(
    (firstName, index) => `${firstName} ${cycle(lastNames, index)}`,
  );
  return { directors: people.slice(0, 1), cast: people.slice(1, 4) };
}

function prices({ year, seasons }: SampleTitle) {
  if (seasons) return { rentPrice: 7900, buyPrice: 9900 + 8000 * seasons.length };
  if (year >= 2026) return { rentPrice: 5900, buyPrice: 16900 };
  return year >= 2023 ? { rentPrice: 4900, buyPrice: 12900 } : { rentPrice: 3900, buyPrice: 8900 };
}

/** A film, or a series followed by its episodes. */
async function draftsOf({ media }: Storage, sample: SampleTitle): Promise<TitleDraft[]> {
  const { minutes, seasons, ...facts } = sample;
  const random = seededRandom(sample.id);
  const store = async (art: Art) => storeWebp(media, await readFile(artFile(sample.id, art)));
  const title = {
    ...BLANK_DRAFT,
    ...facts,
    ...credits(random),
    ...prices(sample),
    currency: 'NOK',
    poster: await store('poster'),
    backdrop: await store('backdrop'),
  };
  const videoId = sampleVideoId(clipFor(sample));
  if (!seasons) return [{ ...title, kind: 'movie', videoId, durationMin: minutes }];

  const stills = await Promise.all(STILLS.map(store));
  const episodes = seasons.flatMap((synopses, seasonIndex) =>
    Object.entries(synopses).map(([name, synopsis = ''], index): TitleDraft => ({
      ...BLANK_DRAFT,
      id: `${title.id}-s${seasonIndex + 1}e${index + 1}`,
      kind: 'episode',
      name,
      synopsis,
      currency: title.currency,
      seriesId: title.id,
      season: seasonIndex + 1,
      episode: index + 1,
      backdrop: cycle(stills, seasonIndex + index),
      videoId,
      durationMin: Math.round(minutes * random(0.92, 1.08)),
    })),
  );
  return [{ ...title, kind: 'series' }, ...episodes];
}

/** Adds the sample titles that are missing. What an operator command has changed stays changed. */
export async function seedCatalogue(storage: Storage) {
  const present = new Set((await allDrafts(storage.db)).map(({ id }) => id));
  const missing = SAMPLE_TITLES.filter(({ id }) => !present.has(id));
  if (missing.length === 0) return;

  const clips = [...new Set(missing.map(clipFor))];
  await Promise.all(clips.map((clip) => storeSampleVideo(storage, clip)));
  // The store shows the latest arrival first.
  const drafts = missing.toReversed().map((sample) => draftsOf(storage, sample));
  await saveTitles(storage.db, (await Promise.all(drafts)).flat());
}
