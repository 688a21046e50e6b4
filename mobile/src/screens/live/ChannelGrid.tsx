import type { Channel } from '@afterglow/core/channels/contract';
import { MINUTE } from '@afterglow/core/time';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOnAir } from '../../api/guide';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Column, Row } from '../../components/layout';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { useIsPhone } from '../../hooks/useIsPhone';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../store/settings';
import { space } from '../../theme';
import { ChannelTile, TILE_MARGIN } from './ChannelTile';
import { SignInCard } from './SignInCard';

const NARROWEST_TILE = { phone: 112, tablet: 144 };
const EDGE = space.gutter - TILE_MARGIN;

interface Props {
  channels: Channel[];
  width: number;
  /** Scrolls away above the grid. */
  header: ReactNode;
}

/** All channels, the favourites, and each of the operator's groups, leaving out the empty. */
function useSelections(channels: Channel[]) {
  const { t } = useTranslation('live');
  const favouriteIds = useSettings((settings) => settings.favouriteChannelIds);
  return useMemo(() => {
    const select = (key: string, label: string, belongs: (channel: Channel) => boolean) => ({
      key,
      label,
      channels: channels.filter(belongs),
    });
    const groups = new Set(channels.flatMap(({ group }) => group ?? []));
    return [
      select('all', t('all'), () => true),
      select('favourites', t('favourites'), ({ id }) => favouriteIds.includes(id)),
      ...[...groups].map((name) => select(`group ${name}`, name, ({ group }) => group === name)),
    ].filter((selection) => selection.channels.length > 0);
  }, [channels, favouriteIds, t]);
}

export const ChannelGrid = memo(function ChannelGrid({ channels, width, header }: Props) {
  const { t } = useTranslation('live');
  const { fontScale } = useWindowDimensions();
  const now = useNow(MINUTE);
  const onAir = useOnAir(now);
  const selections = useSelections(channels);
  const [chosenKey, choose] = useState('all');
  const chosen = selections.find(({ key }) => key === chosenKey) ?? selections[0];
  const tileWidth = NARROWEST_TILE[useIsPhone() ? 'phone' : 'tablet'] * Math.max(1, fontScale);
  const columns = Math.floor((width - 2 * EDGE) / tileWidth);

  return (
    <List
      data={chosen?.channels}
      numColumns={Math.max(2, columns)}
      keyExtractor={(channel) => channel.id}
      renderItem={({ item }) => <ChannelTile channel={item} program={onAir(item.id)} now={now} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap={space.md} style={styles.header}>
          {header}
          <Column gap={space.xs}>
            <Row style={styles.gutters}>
              <Text role="heading" variant="heading">
                {t('onNow')}
              </Text>
              <Badge label={t('channelCount', { count: chosen?.channels.length ?? 0 })} />
            </Row>
            {selections.length > 1 && (
              <ChipRow role="radiogroup" aria-label={t('groups')}>
                {selections.map(({ key, label }) => (
                  <Chip
                    key={key}
                    label={label}
                    selected={key === chosen?.key}
                    onPress={() => choose(key)}
                  />
                ))}
              </ChipRow>
            )}
          </Column>
        </Column>
      }
      ListFooterComponent={SignInCard}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE, paddingBottom: space.gutter },
  header: { marginHorizontal: -EDGE, paddingTop: space.md },
  gutters: { paddingHorizontal: space.gutter },
});
