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

const PREFIX = '/play/';

export const isPlayRequest = ({ method, url }: IncomingMessage) =>
  (method === 'GET' || method === 'HEAD') && url?.startsWith(PREFIX);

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

  /** Gives a promise only if it must wait, since most answers are at hand. */
  function serve(request: IncomingMessage, response: ServerResponse) {
    const { url = '' } = request;
    const grantEnd = url.indexOf('/', PREFIX.length);
    const address = orNotFound(grantEnd < 0 ? null : url.slice(grantEnd + 1), 'file');
    const grant = grants.open(url.slice(PREFIX.length, grantEnd));
    if (!grant) throw refuseGrant('is not valid');
    if (grant.expiresAt <= clock.now()) throw refuseGrant('has expired');
    const viewer = admission.readmit(request, grant);
    if (!viewer) throw refuseGrant('has been withdrawn');

    if (grant.kind === 'stored') {
      if (viewer.householdId === null) throw refuseGrant('works only at home');
      return serveStoredFile(media, grant.subject, address.replace(/\?.*/, ''), request, response);
    }
    if (!address.startsWith(`${grant.subject}/`)) throw refuseGrant('is for another channel');
    const channel = allowedChannel(lineup, grant.subject, viewer);
    return serveChannelFile(channel, address, request, response);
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
    const refuse = (error: unknown) => sendRefusal(response, asRefusal(error));
    try {
      serve(request, response)?.catch(refuse);
    } catch (error) {
      refuse(error);
    }
  };
}
