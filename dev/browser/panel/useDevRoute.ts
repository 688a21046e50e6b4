import { SECOND } from '@afterglow/core/time';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { backendUrl } from '../backend-url';

/** The routes that only the dev backend has. */
export const devApi = axios.create({ baseURL: `${backendUrl}/dev` });

/** Polls one of them, since scripts and the stand-ins change things behind the panel's back. */
export const useDevRoute = <Body>(path: string) =>
  useQuery({
    queryKey: [path],
    queryFn: async () => (await devApi.get<Body>(path)).data,
    refetchInterval: SECOND,
    retry: false,
  });
