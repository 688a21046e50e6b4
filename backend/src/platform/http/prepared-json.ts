import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** An answer that is the same for everyone, serialised and compressed once. */
export class PreparedJson {
  private constructor(
    readonly gzipped: Buffer,
    private readonly etag: string,
  ) {}

  static async of(value: unknown) {
    const gzipped = await promisify(gzip)(JSON.stringify(value));
    return new PreparedJson(gzipped, `W/"${hash('sha1', gzipped, 'base64url')}"`);
  }

  async send(request: Request, response: Response) {
    response.set({ ETag: this.etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding');
    if (request.fresh) return void response.status(304).end();
    response.type('json');
    if (request.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(this.gzipped);
    else response.send(await promisify(gunzip)(this.gzipped));
  }
}
