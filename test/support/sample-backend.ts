import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { startDevBackend } from '../../dev/backend/dev-backend';
import { CHANNELS } from '../../dev/schedule/channels';

/** The backend of `npm run dev`, with its sample data, on a scratch database and folder. */
export async function startSampleBackend({ env }, { port = 0, startState } = {}) {
  const { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, TOKEN_SECRET: secret } = env;
  const backend = await startDevBackend({ databaseUrl, mediaDir, secret, port, startState });
  // A copied channel works while nobody watches, and all the more after each jump of the clock.
  for (const { id } of CHANNELS.filter(({ copied }) => copied)) {
    await changeChannel(backend.platform, id, { feedMode: 'relay' });
  }
  return backend;
}
