import type { Title } from '@afterglow/core/catalogue/contract';
import { clamp } from '@afterglow/core/numbers';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { entitlementFor, useLibrary } from '../../api/entitlements';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Shade } from '../../components/Shade';
import { Text } from '../../components/Text';
import { joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors, radius, space } from '../../theme';
import { Backdrop } from './Backdrop';
import { OfferButton } from './sale/OfferButton';
import { TitleName } from './TitleName';
import { lengthOf } from './wording';

/** What the bars, the search field and the chips take of the screen's height. */
const AROUND_HERO = 230;

/** On a low card the words reach above the backdrop's own fade. */
const BEHIND_WORDS = [
  { offset: 0, opacity: 0 },
  { offset: 0.3, opacity: 0.45 },
];

export function useHeroHeight() {
  const { height, fontScale } = useWindowDimensions();
  const wanted = Math.min(height * 0.46, 460) * clamp(fontScale, 1, 1.4);
  return Math.round(Math.min(wanted, height - AROUND_HERO));
}

function HeroCard({ title }: { title: Title }) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useAppNavigation();
  const held = entitlementFor(useLibrary().library, title);
  const openDetails = () => navigate('Title', { titleId: title.id });
  return (
    <View
      role="group"
      aria-label={title.name}
      style={[styles.card, { minHeight: useHeroHeight() }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={openDetails} style={StyleSheet.absoluteFill}>
        <Backdrop title={title} style={StyleSheet.absoluteFill} />
      </Pressable>
      <View style={styles.caption}>
        <Shade stops={BEHIND_WORDS} />
        <Column gap={space.md} style={[styles.caption, styles.inset]}>
          <Column gap={space.xs} style={styles.words}>
            <TitleName name={title.name} numberOfLines={2} />
            <Text variant="detail" color={colors.soft}>
              {joinDetails(t(`kind.${title.kind}`), title.category[0], title.year, lengthOf(title))}
            </Text>
          </Column>
          <Row wrap>
            {!held && (
              <OfferButton
                compact
                look="light"
                title={title}
                type={title.rentPrice ? 'rent' : 'buy'}
              />
            )}
            {held && title.kind === 'movie' && (
              <Button
                compact
                look="light"
                icon={Play}
                label={t('play')}
                onPress={() => navigate('TitlePlayer', { titleId: title.id })}
              />
            )}
            <Button
              compact
              look="secondary"
              icon={Info}
              label={t('details')}
              aria-label={t('detailsOf', { name: title.name })}
              onPress={openDetails}
            />
          </Row>
        </Column>
      </View>
    </View>
  );
}

/** The featured titles, one to a page. They move only when swiped. */
export function Hero({ titles }: { titles: Title[] }) {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const [page, setPage] = useState(0);
  return (
    <Column gap={space.md}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {titles.map((title) => (
          <View key={title.id} style={{ width }}>
            <HeroCard title={title} />
          </View>
        ))}
      </ScrollView>
      {titles.length > 1 && (
        <Row aria-hidden gap={6} style={styles.dots}>
          {titles.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === page && styles.currentDot]} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginHorizontal: space.gutter,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  caption: { pointerEvents: 'box-none' },
  inset: { padding: space.gutter, paddingTop: space.xl },
  words: { pointerEvents: 'none' },
  dots: { justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.outlineStrong },
  currentDot: { width: 18, backgroundColor: colors.ember },
});
