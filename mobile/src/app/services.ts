import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Alerts } from '../alerts/alerts';
import type { Api } from '../api/client';
import type { ServerClock } from '../api/serverClock';
import type { DownloadService } from '../downloads/startDownloads';
import type { Device } from '../platform/device';
import type { SessionService } from '../session/startSession';

/** What every feature builds on. It exists before any screen, so the watch can use it too. */
export interface Basics {
  device: Device;
  api: Api;
  queries: QueryClient;
  clock: ServerClock;
}

export interface Services extends Basics {
  session: SessionService;
  downloads: DownloadService;
  alerts: Alerts;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app');
  return services;
}
