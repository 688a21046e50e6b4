/** The part of a streamed text that is still needed, addressed by position in the whole. */
export class TextWindow {
  private chunk = '';
  private chunkStart = 0;
  /** What is needed of earlier chunks. Kept apart, since joining would copy every chunk. */
  private carried = '';
  private line = 1;
  private countedTo = 0;

  get carriedLength() {
    return this.carried.length;
  }

  slice(start: number, end: number) {
    const from = start - this.chunkStart;
    const to = end - this.chunkStart;
    if (from >= 0) return this.chunk.substring(from, Math.max(from, to));
    return to < 0
      ? this.carried.slice(from, to)
      : this.carried.slice(from) + this.chunk.slice(0, to);
  }

  /** Positions must be asked for in order. */
  lineAt(position: number) {
    const passed = this.slice(this.countedTo, position);
    for (let at = passed.indexOf('\n'); at >= 0; at = passed.indexOf('\n', at + 1)) this.line++;
    this.countedTo += passed.length;
    return this.line;
  }

  advance(chunk: string, neededFrom: number) {
    this.lineAt(neededFrom);
    this.carried = this.slice(neededFrom, Infinity);
    this.chunkStart += this.chunk.length;
    this.chunk = chunk;
  }
}
