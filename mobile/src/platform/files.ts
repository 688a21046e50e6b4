export interface FileFetch {
  url: string;
  headers?: Record<string, string>;
  signal: AbortSignal;
  /** With the bytes of this request alone. */
  onProgress(bytesReceived: number): void;
}

/** A private folder that is left out of backups. Files are named without any path. */
export interface Files {
  /** Null when the system cannot tell. */
  freeBytes(): Promise<number | null>;
  /** 0 for a file that is not there. */
  sizeOf(name: string): Promise<number>;
  sha256Of(name: string): Promise<string>;
  /** An address that pictures and the player can read without a network. */
  uriOf(name: string): Promise<string>;
  /** Replaces the file with the response's body, whatever the status. */
  fetchTo(
    name: string,
    request: FileFetch,
  ): Promise<{ status: number; contentRange: string | null }>;
  append(name: string, sourceName: string): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(name: string): Promise<void>;
}
