import { HOUR, MINUTE } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { addPrograms } from '../../../test/support/listings';
import { runOperator } from '../../../test/support/operator';
import { changeDecoder, removeDecoder, revokeDecoder } from '../../src/decoders/registry';
import { program, useHousehold } from './household';
import { eventually } from './support';

const { backend, home, viewer, install } = useHousehold();

const operator = (...words) => runOperator(backend.scratch.env, ...words);

test('the operator adds a decoder, and is told why it did not record', async () => {
  backend.clock.set(Date.now() - 2 * HOUR);
  const added = JSON.parse(
    (await operator('decoders', 'add', home.reference, 'Loft', '--json')).stdout,
  );
  expect(added).toMatchObject({ name: 'Loft', tuners: 2, credential: expect.any(String) });
  const [quiz] = await addPrograms(backend, {
    title: 'Quiz',
    channelId: 'one',
    start: backend.clock.now() + MINUTE,
  });
  await viewer.record(added, quiz);
  backend.clock.advance(HOUR);
  await eventually(viewer.verdicts).toEqual(['decoder_unreachable']);

  const { stdout } = await operator('households', 'show', home.reference);
  expect(stdout).toMatch(/Loft.*never connected.*Quiz.*failed.*out of reach/s);
});

test('the operator takes a tuner away, and can remove a decoder only once it is revoked', async () => {
  const decoder = await install(2);
  const pair = await addPrograms(
    backend,
    program('A', 'one', '20:00'),
    program('B', 'two', '20:10'),
  );
  for (const next of pair) await viewer.record(decoder, next);
  await expect(changeDecoder(backend.platform, decoder.id, { tuners: 0 })).rejects.toThrow(
    '1 to 16',
  );
  await changeDecoder(backend.platform, decoder.id, { tuners: 1 });
  await eventually(viewer.verdicts).toEqual(['scheduled', 'conflict']);

  await expect(removeDecoder(backend.platform, decoder.id)).rejects.toThrow('in use');
  await revokeDecoder(backend.platform, decoder.id);
  await removeDecoder(backend.platform, decoder.id);
  expect(await viewer.list()).toEqual([]);
});
