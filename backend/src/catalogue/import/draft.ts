import { Refusal } from '../../platform/refusal';
import { BLANK_DRAFT, type TitleDraft } from '../editing';
import { parsePrice } from './price';
import type { Entry } from './sheet';

function demand(condition: unknown, problem: string): asserts condition {
  if (!condition) throw new Refusal('invalid_request', problem);
}

function placeInSeries(entry: Entry, known: Map<string, TitleDraft>) {
  const current = known.get(entry.id);
  const seriesId = entry.series ?? current?.seriesId;
  demand(seriesId, 'An episode needs the id of its series');
  const series = known.get(seriesId);
  demand(series?.kind === 'series', `There is no series with the id ${seriesId}`);
  demand(!current || current.seriesId === seriesId, 'An episode cannot move to another series');
  demand(
    !entry.rentPrice && !entry.buyPrice,
    'An episode has no price: it is sold with its series',
  );
  const episode = entry.episode ?? current?.episode;
  demand(episode != null, 'An episode needs its number');
  const season = entry.season ?? current?.season ?? 1;
  return { seriesId, season, episode, currency: series.currency };
}

function prices(entry: Entry, current: TitleDraft | undefined) {
  const currency = entry.currency ?? current?.currency;
  demand(currency, 'A film or series needs a currency');
  const price = (column: 'rentPrice' | 'buyPrice') => {
    const typed = entry[column];
    if (typed !== undefined) return typed === null ? null : parsePrice(typed, currency);
    const kept = current?.[column] ?? null;
    demand(kept === null || current?.currency === currency, 'A new currency needs new prices');
    return kept;
  };
  const offer = { rentPrice: price('rentPrice'), buyPrice: price('buyPrice'), currency };
  demand((offer.rentPrice ?? offer.buyPrice) !== null, 'Give a rent price, a buy price or both');
  return offer;
}

/** The title as the entry leaves it, except for its files. Refuses an entry that makes no sense. */
export function draftFrom(entry: Entry, known: Map<string, TitleDraft>): TitleDraft {
  const { series, season, episode, rentPrice, buyPrice, video, poster, backdrop, ...facts } = entry;
  const current = known.get(entry.id);
  const kind = entry.kind ?? current?.kind ?? (series ? 'episode' : 'movie');
  const name = entry.name ?? current?.name;
  demand(name, 'A new title needs a name');
  demand(
    kind === (current?.kind ?? kind),
    `This id is taken by a title of the kind ${current?.kind}`,
  );
  if (kind === 'series') demand(!video, 'A series has no video: its episodes do');
  else demand(video ?? current, 'A film or episode needs a video');

  const draft = { kind, name, ...BLANK_DRAFT, ...current, ...facts };
  if (kind === 'episode') return Object.assign(draft, placeInSeries(entry, known));
  demand(!series && !season && !episode, 'Only an episode has a series, a season and a number');
  return Object.assign(draft, prices(entry, current));
}
