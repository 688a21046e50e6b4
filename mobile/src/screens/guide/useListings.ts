import type { Channel } from '@afterglow/core/channels/contract';
import { GUIDE_BLOCK_MS, guideBlockAt } from '@afterglow/core/guide/blocks';
import type { Program } from '@afterglow/core/guide/contract';
import { HOUR } from '@afterglow/core/time';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { guideTileQuery } from '../../api/guide';
import { useServices } from '../../app/services';
import { slotsOf, withPlaceholders, type Slot } from './slots';
import type { Span } from './timeAxis';

// Fetching by tile keeps the cost of a screenful the same, however long the line-up.
const ROWS_PER_TILE = 24;
const FETCH_AHEAD_MS = 2.5 * HOUR;

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const bandOf = (row: number) => Math.floor(Math.max(0, row) / ROWS_PER_TILE);

const idsInBand = (channels: Channel[], band: number) =>
  channels.slice(band * ROWS_PER_TILE, (band + 1) * ROWS_PER_TILE).map(({ id }) => id);

/** Fetches the guide for these rows, in and around `span`. */
export function useListings(
  channels: Channel[],
  rows: { first: number; last: number },
  span: Span,
) {
  const services = useServices();
  const firstBand = bandOf(rows.first);
  const lastBand = bandOf(Math.min(rows.last, channels.length - 1));
  const firstBlock = guideBlockAt(span.from - FETCH_AHEAD_MS);
  const lastBlock = guideBlockAt(span.to + FETCH_AHEAD_MS);

  const blocks = useMemo(() => range(firstBlock, lastBlock), [firstBlock, lastBlock]);
  const queries = useMemo(
    () =>
      range(firstBand, lastBand).flatMap((band) =>
        blocks.map((block) => guideTileQuery(services, block, idsInBand(channels, band))),
      ),
    [services, blocks, channels, firstBand, lastBand],
  );

  const combine = useCallback(
    (tiles: UseQueryResult<Map<string, Program[]>>[]) => {
      const laidOut: Slot[][] = [];
      const layOut = (row: number) =>
        slotsOf(
          blocks.map((block, column) => {
            const tile = tiles[(bandOf(row) - firstBand) * blocks.length + column]?.data;
            const programs = tile && (tile.get(channels[row]?.id ?? '') ?? []);
            return { from: block * GUIDE_BLOCK_MS, to: (block + 1) * GUIDE_BLOCK_MS, programs };
          }),
        );
      const failed = tiles.filter((tile) => tile.isLoadingError);
      return {
        slotsOfRow: (row: number) => (laidOut[row] ??= withPlaceholders(layOut(row), row)),
        failure: failed[0] && {
          error: failed[0].error,
          isFetching: false,
          refetch: () => Promise.all(failed.map((tile) => tile.refetch())),
        },
      };
    },
    [blocks, channels, firstBand],
  );

  return useQueries({ queries, combine });
}
