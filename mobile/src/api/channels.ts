import { listChannels, listGuideChannels } from '@afterglow/core/channels/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useServices } from '../app/services';
import type { Api } from './client';

export const allowedChannelsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['viewer', 'channels'],
    queryFn: () => api.call(listChannels, {}),
  });

export const allChannelsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['public', 'channels'],
    queryFn: () => api.call(listGuideChannels, {}),
  });

/** The channels that this viewer may watch here. */
export const useAllowedChannels = () => useQuery(allowedChannelsQuery(useServices().api));

export const useAllChannels = () => useQuery(allChannelsQuery(useServices().api));

export const useChannel = (id: string | null | undefined) =>
  useAllChannels().data?.find((channel) => channel.id === id);
