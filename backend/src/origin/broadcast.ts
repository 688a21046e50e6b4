import type { Run, Timeline } from './timeline/runs';

export interface MediaFile {
  /** The same on every node, and never the same for different bytes. */
  id: string;
  /** Null if the file has gone. */
  read(): Promise<Buffer | null>;
}

export interface Track<R extends Run = Run> {
  /** Waits a moment for `expecting`, a segment that another node may have listed already. */
  timeline(expecting?: number): Promise<Timeline<R>>;
  file(run: R, sequence: number | 'init'): MediaFile;
}

/** A channel as viewers get it, whether it is copied or relayed. It does nothing until asked. */
export type Broadcast = () => Promise<{ master: string; tracks: Map<string, Track> }>;
