import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../theme';
import { Column } from './layout';

export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[styles.block, style]} />;
}

export function SkeletonRows({ count = 5, height = 72 }: { count?: number; height?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} style={{ height, opacity: 1 - index / (count + 1) }} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colors.skeleton },
});
