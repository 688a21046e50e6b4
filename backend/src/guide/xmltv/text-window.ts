/** The part of a streamed text that is still needed, addressed by position in the whole. */
export class TextWindow {
  private text = '';
  private offset = 0;
  private line = 1;
  private countedTo = 0;

  get length() {
    return this.text.length;
  }

  slice(start: number, end: number) {
    return this.text.slice(start - this.offset, end - this.offset);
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
    this.text = this.text.slice(neededFrom - this.offset) + chunk;
    this.offset = neededFrom;
  }
}
