import { groupBy } from '@afterglow/core/collections';
import { phaseOf } from '@afterglow/core/guide/listings';
import { isOpen } from '@afterglow/core/recordings/booking';
import type { Recording, SeriesRule } from '@afterglow/core/recordings/contract';

const SECTIONS = ['underWay', 'problems', 'scheduled', 'series', 'completed'] as const;

type Section = (typeof SECTIONS)[number];

export type ListItem =
  | { type: 'heading'; id: Section }
  | { type: 'recording'; id: string; recording: Recording }
  | { type: 'rule'; id: string; rule: SeriesRule; episodes: Recording[] };

function sectionOf(recording: Recording, now: number): Section | null {
  const ended = phaseOf(recording, now) === 'ended';
  switch (recording.state) {
    case 'recording':
      return 'underWay';
    case 'scheduled':
      return recording.ruleId ? 'series' : 'scheduled';
    case 'done':
      return 'completed';
    case 'failed':
      return ended ? 'completed' : 'problems';
    case 'cancelled':
      // An episode that the viewer gave up stays under its rule, to be restored.
      return ended || isOpen(recording) ? null : 'series';
  }
}

/** One decoder's recordings and rules as a list with headings. Empty sections are left out. */
export function listItems(recordings: Recording[], rules: SeriesRule[], now: number): ListItem[] {
  const bySection = groupBy(recordings, (recording) => sectionOf(recording, now));
  bySection.get('completed')?.reverse();

  function itemsIn(section: Section): ListItem[] {
    const members = bySection.get(section) ?? [];
    if (section !== 'series')
      return members.map((recording) => ({ type: 'recording', id: recording.id, recording }));
    const byRule = groupBy(members, ({ ruleId }) => ruleId);
    return rules.map((rule) => ({
      type: 'rule',
      id: rule.id,
      rule,
      episodes: byRule.get(rule.id) ?? [],
    }));
  }

  return SECTIONS.flatMap((section): ListItem[] => {
    const items = itemsIn(section);
    return items.length > 0 ? [{ type: 'heading', id: section }, ...items] : [];
  });
}
