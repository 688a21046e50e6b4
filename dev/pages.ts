import { createServer } from 'vite';
import { tellBackendUrl } from './backend/tell-backend-url';

const ENTRIES = ['/desk/main.tsx', '/phone/main.ts', '/watch/main.tsx'];

/** Serves the browser pages with hot reload, and resolves once they are ready to open. */
export async function startPages(port: number, backendUrl: string) {
  const pages = await createServer({
    configFile: `${import.meta.dirname}/vite.config.ts`,
    logLevel: 'warn',
    server: { host: '127.0.0.1', port, strictPort: true },
    plugins: [
      {
        name: 'backend-url',
        configureServer: (server) => void server.middlewares.use(tellBackendUrl(backendUrl)),
      },
    ],
  });
  await pages.listen();

  // The first visit would otherwise stay blank while Vite prepares the app and its libraries.
  const { client } = pages.environments;
  await Promise.all(ENTRIES.map((entry) => client.warmupRequest(entry)));
  await client.waitForRequestsIdle();
  await Promise.all(
    client.depsOptimizer?.metadata.depInfoList.map((library) => library.processing) ?? [],
  );
  return pages;
}
