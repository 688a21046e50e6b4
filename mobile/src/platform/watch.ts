/** The paired watch. Each message is one JSON text in the relay protocol. */
export interface WatchLink {
  /** Call it as the bundle starts: a request may be what woke the app. */
  answerWith(answer: (request: string) => Promise<string>): void;
}
