import { groupBy, only } from '@afterglow/core/collections';
import { foldText } from '@afterglow/core/text';
import type { ChannelRow } from '../../channels/tables';
import type { GuideFile } from './guide-file';

/** "Canal+" is not "Canal", nor "Sport +1" "Sport 1", but "TV 2" is "TV2". */
const nameKey = (name: string) => foldText(name.replaceAll('+', 'plus')).replaceAll(' ', '');

/**
 * Our channels, by the guide's channel that lists them: the one with their guide id, or else the
 * only one with their name. Those that the guide lacks are under `undefined`.
 */
export function mapChannels(ours: ChannelRow[], { declared, idsWithPrograms }: GuideFile) {
  const ids = new Set([...declared.keys(), ...idsWithPrograms]);
  const byLowerCase = groupBy(ids, (id) => id.toLowerCase());
  const byName = groupBy(
    idsWithPrograms.flatMap((id) =>
      [...new Set([id, ...(declared.get(id)?.names ?? [])].map(nameKey))].map((key) => ({
        id,
        key,
      })),
    ),
    ({ key }) => key,
  );
  byName.delete('');

  return groupBy(ours, ({ guideId, name, listedName, pinned }) => {
    const byId =
      guideId && (ids.has(guideId) ? guideId : only(byLowerCase.get(guideId.toLowerCase())));
    if (byId) return byId;
    if (guideId && pinned.includes('guideId')) return undefined;
    return (only(byName.get(nameKey(name))) ?? only(byName.get(nameKey(listedName ?? ''))))?.id;
  });
}
