import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where segments, films and images are kept. Keys are slash-separated paths. */
export interface MediaStore {
  /** Readers see the whole object or none of it. */
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Null when there is no such object. */
  read(key: string): Promise<Buffer | null>;
  /** Null when there is no such object. */
  size(key: string): Promise<number | null>;
  stream(key: string, range?: ByteRange): Promise<Readable>;
  /** Removes every object under `folder/`. */
  removeFolder(folder: string): Promise<void>;
  /** Null when there is no disk to measure. */
  space(): Promise<{ freeBytes: number; sizeBytes: number } | null>;
}
