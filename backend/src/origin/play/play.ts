import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import type { Lineup } from '../../channels/lineup';
import type { Admission } from '../../context/admission';
import type { Platform } from '../../platform/feature';
import { orNotFound, Refusal } from '../../platform/refusal';
import { FeedFault } from '../feed/client';
import type { Grants } from '../grants';
import type { Broadcasts } from './broadcasts';
import { createChannelFiles, noSignal } from './channel-files';
import { allowedChannel } from './rights';
import { sendRefusal } from './send';
import { serveStoredFile } from './stored-files';

export const isPlayRequest = ({ method, url }: IncomingMessage) =>
  (method === 'GET' || method === 'HEAD') && url?.startsWith('/play/');

const refuseGrant = (why: string) => new Refusal('grant_refused', `This address ${why}`);

/** Answers `/play/{grant}/…` on plain node:http, judging every request from memory. */
export function createPlayListener(
  { clock, log, media }: Platform,
  lineup: Lineup,
  admission: Admission,
  grants: Grants,
  broadcasts: Broadcasts,
): RequestListener {
  const serveChannelFile = createChannelFiles(clock, broadcasts);

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const address = /^\/play\/([^/?]+)\/([^?]+)(.*)/.exec(request.url ?? '');
    const [, token = '', path = '', query = ''] = orNotFound(address, 'file');
    const grant = grants.open(token);
    if (!grant) throw refuseGrant('is not valid');
    if (grant.expiresAt <= clock.now()) throw refuseGrant('has expired');
    const viewer = admission.readmit(request, grant);
    if (!viewer) throw refuseGrant('has been withdrawn');

    if (grant.kind === 'stored') {
      if (viewer.householdId === null) throw refuseGrant('works only at home');
      return serveStoredFile(media, grant.subject, path, request, response);
    }
    if (!path.startsWith(`${grant.subject}/`)) throw refuseGrant('is for another channel');
    const channel = allowedChannel(lineup, grant.subject, viewer);
    return serveChannelFile(channel, path.slice(channel.id.length + 1) + query, request, response);
  }

  function asRefusal(err: unknown) {
    if (err instanceof Refusal) return err;
    if (err instanceof FeedFault) return noSignal();
    // Players hang up in the middle of a file all the time.
    const hungUp = (err as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hungUp) log.error({ err }, 'could not serve media');
    return new Refusal('unavailable', 'The media cannot be read right now');
  }

  return (request, response) => {
    serve(request, response).catch((error: unknown) => sendRefusal(response, asRefusal(error)));
  };
}
