import type { Title } from '@afterglow/core/catalogue/contract';
import { endOf, libraryAt, soldAs } from '@afterglow/core/catalogue/entitlements';
import {
  listEntitlements,
  SALE_ROUTES,
  type Entitlement,
  type Order,
  type SaleType,
} from '@afterglow/core/catalogue/sales-contract';
import { MINUTE, SECOND } from '@afterglow/core/time';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../app/services';
import { useNow } from '../hooks/useNow';
import { hasHousehold, useSession } from '../store/session';
import { refusalCodeOf } from './ApiError';
import type { Api } from './client';

const entitlementsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['household', 'entitlements'],
    queryFn: () => api.call(listEntitlements, {}),
    // The rest of the household rents and buys too.
    staleTime: 3 * SECOND,
    refetchInterval: MINUTE,
  });

/** What the household holds right now. A rental leaves `library` the second that it ends. */
export function useLibrary() {
  const { api, clock } = useServices();
  const query = useQuery({ ...entitlementsQuery(api), enabled: useSession(hasHousehold) });
  const nearAnEnd = query.data?.some((held) => Math.abs(endOf(held) - clock.now()) < 2 * MINUTE);
  const now = useNow(nearAnEnd ? SECOND : MINUTE);
  const library = useMemo(() => libraryAt(query.data ?? [], now), [query.data, now]);
  return { query, library, now };
}

/** The entitlement that lets a film, series or episode play, if the library has one. */
export const entitlementFor = (library: Entitlement[], title: Title) =>
  library.find(({ titleId }) => titleId === soldAs(title));

export function useSale(type: SaleType, titleId: string) {
  const { api, queries } = useServices();
  const { queryKey } = entitlementsQuery(api);
  return useMutation({
    mutationFn: (body: Order) => api.call(SALE_ROUTES[type], { params: { id: titleId }, body }),
    // The order holds the PIN, which should not linger in memory.
    gcTime: 0,
    onSuccess(entitlement) {
      queries.setQueryData(queryKey, (held = []) => [
        entitlement,
        ...held.filter(({ id }) => id !== entitlement.id),
      ]);
    },
    onSettled(_entitlement, error) {
      if (refusalCodeOf(error) === 'wrong_pin') return;
      // A call that timed out may have charged, and a refusal may mean that our prices are stale.
      void queries.invalidateQueries({ queryKey });
      void queries.invalidateQueries({ queryKey: ['viewer', 'title'] });
      if (error) void queries.invalidateQueries({ queryKey: ['public', 'titles'] });
    },
  });
}
