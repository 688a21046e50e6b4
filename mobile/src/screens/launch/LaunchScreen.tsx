import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { BrandMark } from '../../components/BrandMark';
import { Glow } from '../../components/Glow';
import { Column } from '../../components/layout';
import { OpenDownloadsButton } from '../../components/OpenDownloadsButton';
import { Screen, usePageEndPadding } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';

const TRACK_WIDTH = 160;
const SPARK_WIDTH = 56;

export function LaunchScreen() {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const sweeping = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    offset.set(withRepeat(withTiming(TRACK_WIDTH - SPARK_WIDTH, { duration: 900 }), -1, true));
  }, [offset]);

  return (
    <Screen>
      <Glow top="40%" />
      <Column grow gap={space.md} style={styles.centre}>
        <BrandMark size={96} />
        <Text role="heading" variant="display">
          {t('appName')}
        </Text>
        <View role="progressbar" aria-label={t('loading')} style={styles.track}>
          <Animated.View style={[styles.spark, sweeping]} />
        </View>
      </Column>
      <View style={[styles.centre, { paddingBottom: usePageEndPadding() }]}>
        <OpenDownloadsButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  track: { width: TRACK_WIDTH, marginTop: space.md, backgroundColor: colors.outline },
  spark: {
    width: SPARK_WIDTH,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.ember,
  },
});
