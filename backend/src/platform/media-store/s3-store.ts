import type { Readable } from 'node:stream';
import { SECOND } from '@afterglow/core/time';
import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { S3Settings } from '../settings';
import type { MediaStore } from './media-store';

/** Well inside a proxy's timeout, after which it would take the whole node for dead. */
const READ_PATIENCE_MS = 8 * SECOND;

/** The client's own timeouts are for one attempt, and it makes three. */
async function inTime<Result>(ask: (options: { abortSignal: AbortSignal }) => Promise<Result>) {
  const call = new AbortController();
  const timer = setTimeout(() => call.abort(), READ_PATIENCE_MS);
  try {
    return await ask({ abortSignal: call.signal });
  } catch (error) {
    if (!call.signal.aborted) throw error;
    throw Object.assign(new Error('S3 did not answer in time'), { code: 'ETIMEDOUT' });
  } finally {
    clearTimeout(timer);
  }
}

function nullIfMissing(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null;
  throw error;
}

export function createS3Store(settings: S3Settings): MediaStore {
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Several servers other than Amazon's reject its newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5 * SECOND,
      socketTimeout: 30 * SECOND,
      // Each download to a slow phone holds a socket, and must not make live segments queue.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body } }).done();
    },
    read: (Key) =>
      inTime(async (options) => {
        const object = await client.getObject({ Bucket, Key }, options).catch(nullIfMissing);
        return object?.Body ? Buffer.from(await object.Body.transformToByteArray()) : null;
      }),
    size: (Key) =>
      inTime(async (options) => {
        const object = await client.headObject({ Bucket, Key }, options).catch(nullIfMissing);
        return object?.ContentLength ?? null;
      }),
    stream: (Key, range) =>
      inTime(async (options) => {
        const Range = range && `bytes=${range.start}-${range.end}`;
        return (await client.getObject({ Bucket, Key, Range }, options)).Body as Readable;
      }),
    async removeFolder(folder) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      )) {
        const Objects = page.Contents?.map(({ Key }) => ({ Key }));
        if (!Objects?.length) continue;
        const { Errors } = await client.deleteObjects({ Bucket, Delete: { Objects, Quiet: true } });
        if (Errors?.[0]) throw new Error(`Could not remove ${Errors[0].Key}: ${Errors[0].Code}`);
      }
    },
    space: async () => null,
  };
}
