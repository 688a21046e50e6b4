import type { TitleDetail } from '@afterglow/core/catalogue/contract';
import { priceOf, RENTAL_HOURS } from '@afterglow/core/catalogue/entitlements';
import {
  SALE_TYPES,
  type Entitlement,
  type SaleType,
} from '@afterglow/core/catalogue/sales-contract';
import { DAY } from '@afterglow/core/time';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { entitlementFor, useLibrary } from '../../../api/entitlements';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { InlineNotice } from '../../../components/InlineNotice';
import { Column, Row } from '../../../components/layout';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatEpisode } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePosition } from '../../../store/positions';
import { colors, space } from '../../../theme';
import { DownloadButton } from '../../downloads/DownloadButton';
import { OfferButton } from '../sale/OfferButton';
import { TimeLeft } from '../TimeLeft';
import { formatRentalEnd } from '../wording';

/** For this long after a rental, the page explains why it no longer plays. */
const MENTION_ENDED_RENTAL_MS = 7 * DAY;

function PlayButton({ title, disabled }: { title: TitleDetail; disabled?: boolean }) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  const position = usePosition(title.id);
  const first = title.seasons[0]?.episodes[0] ?? title;
  const episode = formatEpisode(position?.title ?? first);
  const play = episode ? t('playEpisode', { episode }) : t('play');
  return (
    <Button
      icon={Play}
      look={disabled ? 'secondary' : 'primary'}
      label={
        position?.positionSec && !disabled
          ? t('resume', { ns: 'titlePlayer', episode }).trim()
          : play
      }
      disabled={disabled}
      onPress={() => navigate('TitlePlayer', { titleId: position?.titleId ?? first.id })}
    />
  );
}

/** Play, and a second action: under it on a phone, and beside it on a wide screen. */
function WithPlayButton({ title, children }: { title: TitleDetail; children: ReactNode }) {
  return (
    <Row wrap style={styles.offers}>
      <View style={styles.action}>
        <PlayButton title={title} />
      </View>
      {!!children && <View style={styles.action}>{children}</View>}
    </Row>
  );
}

const isOffered = (title: TitleDetail, type: SaleType) => priceOf(title, type) !== null;

function Offer({ title, type, leads }: { title: TitleDetail; type: SaleType; leads?: boolean }) {
  const { t } = useTranslation('catalogue');
  return (
    <Column gap={6} style={styles.offer}>
      <OfferButton title={title} type={type} look={leads ? 'primary' : 'secondary'} />
      <Text variant="caption" color={colors.muted} centered>
        {t(`terms.${type}`, { hours: RENTAL_HOURS })}
      </Text>
    </Column>
  );
}

function ForSale({ title, now }: { title: TitleDetail; now: number }) {
  const { t } = useTranslation('catalogue');
  const offered = SALE_TYPES.filter((type) => isOffered(title, type));
  const ended = Date.parse(title.lastRentalEnd ?? '');
  return (
    <>
      {ended <= now && now - ended < MENTION_ENDED_RENTAL_MS && (
        <>
          <InlineNotice tone="info" message={t('rentalEnded', { end: formatRentalEnd(ended) })} />
          <PlayButton title={title} disabled />
        </>
      )}
      {offered.length === 0 ? (
        <InlineNotice tone="info" message={t('notOnOffer')} />
      ) : (
        <Row wrap style={styles.offers}>
          {offered.map((type, index) => (
            <Offer key={type} title={title} type={type} leads={index === 0} />
          ))}
        </Row>
      )}
    </>
  );
}

function Held({ title, held, now }: { title: TitleDetail; held: Entitlement; now: number }) {
  const { t } = useTranslation('catalogue');
  if (held.expiresAt === null) {
    return (
      <>
        <Row>
          <Badge tone="success" icon={Check} label={t('purchased')} />
        </Row>
        <WithPlayButton title={title}>
          {title.kind === 'movie' && <DownloadButton title={title} entitlement={held} />}
        </WithPlayButton>
      </>
    );
  }
  return (
    <>
      <Row wrap>
        <TimeLeft rental={held} now={now} />
        <Text variant="detail" color={colors.dim}>
          {t('rentedUntil', { end: formatRentalEnd(held.expiresAt) })}
        </Text>
      </Row>
      <WithPlayButton title={title}>
        {isOffered(title, 'buy') && <Offer title={title} type="buy" />}
      </WithPlayButton>
    </>
  );
}

export function TitleActions({ title }: { title: TitleDetail }) {
  const { query, library, now } = useLibrary();
  const held = entitlementFor(library, title);
  if (query.isLoading) return <SkeletonRows count={1} />;
  return (
    <Column gap={space.md}>
      {held ? <Held title={title} held={held} now={now} /> : <ForSale title={title} now={now} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  offers: { alignItems: 'flex-start' },
  offer: { flexGrow: 1 },
  action: { flexGrow: 1, flexBasis: 260 },
});
