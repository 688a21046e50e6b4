import type { IncomingMessage } from 'node:http';
import type { Clock } from '@afterglow/core/time';
import type { Announcements } from './announcements';
import type { RouteHandler } from './http/handler';
import type { JobHandler } from './jobs';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { RateCounts } from './rate-counts';
import type { Settings } from './settings';
import type { Storage } from './storage';

/** What an entry point hands to the backend. */
export interface Outside {
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** Null when no mail server is configured. */
  mailer: Mailer | null;
  /** The address of the viewer behind a request. */
  sourceAddress(request: IncomingMessage): string;
}

export interface Platform extends Outside, Storage {
  announcements: Announcements;
  rates: RateCounts;
}

/** What one feature folder adds to the running backend. */
export interface Feature {
  routes?: RouteHandler[];
  jobs?: JobHandler[];
  stop?(): Promise<void>;
}
