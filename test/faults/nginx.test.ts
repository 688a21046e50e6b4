import { expect, test } from 'vitest';
import { tuneIn } from '../support/hls';
import { addHousehold } from '../support/households';
import { addTitle } from '../support/titles';
import { addLiveChannel, numberedSegment } from './support/live-feed';
import { startNginx } from './support/nginx';
import { startSingleNode } from './support/service';

const STRANGER = '127.0.0.9';

test('nginx fetches a segment once for all viewers, lets the backend judge each, and logs no secret', async () => {
  const node = await startSingleNode();
  const nginx = await startNginx(node.scratch, [node]);
  const first = await addHousehold(node, { address: '127.0.0.1' });
  const second = await addHousehold(node, { address: '127.0.0.2' });
  const api = nginx.api({ token: first.token });
  const { stream } = await addLiveChannel(node, second.api);
  const [{ file }] = await stream.media();
  first.url = (await tuneIn(api, 'live')).urlOf(file);
  second.url = stream.urlOf(file).replace(node.url, nginx.url);
  const fetchAs = ({ address, url }, headers) => nginx.getFrom(address, url, headers);
  const refusal = (status, code) => ({ status, body: expect.stringContaining(`"code":"${code}"`) });

  const whole = { status: 200, body: String(numberedSegment(0)) };
  const viewers = [first, second, first, second, first, second];
  expect(await Promise.all(viewers.map((viewer) => fetchAs(viewer)))).toEqual(
    viewers.map(() => whole),
  );
  await expect
    .poll(async () => (await nginx.logs()).match(/cache=[A-Z]+/g).sort())
    .toEqual([...Array(5).fill('cache=HIT'), 'cache=MISS']);
  expect(await fetchAs(first, { range: 'bytes=0-1' })).toEqual({ status: 206, body: 'G0' });

  const elsewhere = { ...first, address: STRANGER };
  expect(await fetchAs(elsewhere)).toEqual(refusal(403, 'channel_not_allowed'));
  expect(await fetchAs(elsewhere, { 'x-forwarded-for': first.address })).toEqual(
    refusal(403, 'channel_not_allowed'),
  );
  const withUrl = (from, to) => ({ ...first, url: first.url.replace(from, to) });
  expect(await fetchAs(withUrl('/play/', '/play/x'))).toEqual(refusal(403, 'grant_refused'));
  expect(await fetchAs(withUrl(/\d+\.ts$/, '99999.ts'))).toEqual(refusal(404, 'not_found'));
  await second.signOut();
  expect(await fetchAs(second)).toEqual(refusal(403, 'grant_refused'));
  expect((await api.get('/metrics')).status).toBe(404);

  const title = await addTitle(node, { id: 'film' });
  const bought = await api.post(`/titles/${title.id}/buy`, { pin: first.pin });
  const download = (await api.post(`/downloads/${bought.body.id}/license`, {})).body;
  expect(await fetchAs({ ...first, ...download }, { range: 'bytes=0-3' })).toEqual({
    status: 206,
    body: 'film',
  });

  // With no backend to ask, the cache gives nothing, and nginx has errors to report.
  await node.stop('SIGKILL');
  expect((await fetchAs(first)).status).toBe(502);
  expect((await fetchAs(withUrl(/\d+\.ts$/, 'index.m3u8'))).status).toBe(502);
  expect((await api.get('/context')).status).toBe(502);
  await expect.poll(nginx.logs).toContain('"/context" 502');
  const grants = [first, second, download].map(({ url }) => url.split('/')[4]);
  for (const secret of [...grants, first.token]) expect(await nginx.logs()).not.toContain(secret);
});
