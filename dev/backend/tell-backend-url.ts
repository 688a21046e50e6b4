import type { IncomingMessage, ServerResponse } from 'node:http';

/** Middleware for whatever serves the browser pages, telling them where the backend is. */
export const tellBackendUrl =
  (url: string) => (request: IncomingMessage, response: ServerResponse, next: () => void) => {
    if (request.url === '/backend.json') response.end(JSON.stringify({ url }));
    else next();
  };
