import type * as node from 'node:stream/web';

// dev/ sees backend code through the DOM's types, where a fetched body is not quite Node's stream.
declare global {
  interface ReadableStream<R> {
    getReader(options: { mode: 'byob' }): node.ReadableStreamBYOBReader;
    pipeThrough<T>(transform: node.ReadableWritablePair<T, R>): node.ReadableStream<T>;
  }
}
