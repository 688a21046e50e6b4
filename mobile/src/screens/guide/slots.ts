import type { Program } from '@afterglow/core/guide/contract';
import { endOf, startOf } from '@afterglow/core/guide/listings';
import { TICK_MS, type Span } from './timeAxis';

/** One channel's programs for a stretch of time; undefined until they have arrived. */
export interface Listing extends Span {
  programs: readonly Program[] | undefined;
}

export interface Slot extends Span {
  content: Program | 'gap' | 'loading';
}

/** Joins consecutive listings into an unbroken row. A program that crosses two appears once. */
export function slotsOf(listings: Listing[]): Slot[] {
  const slots: Slot[] = [];
  const reached = () => slots.at(-1)?.to ?? listings[0]?.from ?? 0;

  function fill(content: 'gap' | 'loading', to: number) {
    const last = slots.at(-1);
    if (to <= reached()) return;
    if (last?.content === content) last.to = to;
    else slots.push({ content, from: reached(), to });
  }

  function place(program: Program) {
    const from = startOf(program);
    fill('gap', from);
    // Two listings may come from either side of a guide refresh; the later one wins.
    while ((slots.at(-1)?.from ?? -Infinity) >= from) slots.pop();
    const last = slots.at(-1);
    if (last) last.to = from;
    slots.push({ content: program, from, to: endOf(program) });
  }

  for (const { programs, to } of listings) {
    programs?.forEach(place);
    fill(programs ? 'gap' : 'loading', to);
  }
  return slots;
}

/** Of every six half hours, these begin a placeholder: one of 30, one of 60 and one of 90 minutes. */
const PLACEHOLDER_STARTS = [0, 1, 3];

/** Cuts what is loading into the shapes of programs, differently in each row. */
export const withPlaceholders = (slots: Slot[], row: number) =>
  slots.flatMap((slot) => {
    if (slot.content !== 'loading') return slot;
    const starts = [slot.from];
    for (let tick = Math.floor(slot.from / TICK_MS) + 1; tick * TICK_MS < slot.to; tick++) {
      if (PLACEHOLDER_STARTS.includes((tick + row) % 6)) starts.push(tick * TICK_MS);
    }
    return starts.map((from, index) => ({ ...slot, from, to: starts[index + 1] ?? slot.to }));
  });

export const slotsIn = (slots: Slot[], span: Span) =>
  slots.filter((slot) => slot.to > span.from && slot.from < span.to);
