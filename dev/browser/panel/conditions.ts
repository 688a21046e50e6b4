import { SECOND } from '@afterglow/core/time';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { DevState } from '../../backend/conditions';
import { browserNetwork, chosenConnection, switchNetwork } from '../phone/browserNetwork';
import { devApi, useDevRoute } from './useDevRoute';

export const useConnection = () => useSyncExternalStore(browserNetwork.onChange, chosenConnection);

export function useDevState() {
  const { data, dataUpdatedAt, refetch } = useDevRoute<DevState>('/state');
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: Partial<DevState>) => devApi.put('/state', change),
    onSuccess() {
      // A change of network is what makes the app ask again where it is and what time it is.
      switchNetwork();
      return refetch();
    },
  });
  return {
    state: data && { ...data, ...(isPending && variables) },
    now: (dataUpdatedAt || Date.now()) + (data?.clockOffsetSec ?? 0) * SECOND,
    change: mutate,
  };
}
