import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Menu from 'lucide-react-native/icons/menu';
import Tv from 'lucide-react-native/icons/tv';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { NoticeFloor } from '../components/NoticeFloor';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsLowScreen } from '../hooks/useIsLowScreen';
import { colors, fonts, space, TOUCH_TARGET } from '../theme';
import type { TabRoutes } from './routes';

const ICONS = { Live: Tv, Guide: CalendarRange, Catalogue: Clapperboard, Menu };

const TabFace = memo(function TabFace({
  name,
  active,
  low,
}: {
  name: keyof TabRoutes;
  active: boolean;
  low: boolean;
}) {
  const { t } = useTranslation();
  const Glyph = ICONS[name];
  return (
    <>
      {active && <View style={styles.marker} />}
      <Glyph size={22} color={active ? colors.ember : colors.muted} />
      <Text
        variant="caption"
        color={active ? colors.text : colors.muted}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        centered
        style={[styles.label, !low && styles.widerThanTab]}
      >
        {t(`tabs.${name}`)}
      </Text>
    </>
  );
});

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const low = useIsLowScreen();
  const { bottom, left, right } = insets;
  const { tabBarStyle } = descriptors[state.routes[state.index]?.key ?? '']?.options ?? {};
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        tabBarStyle as ViewStyle,
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        function open() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active) navigation.navigate(name);
        }
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={open}
            style={[styles.tab, low && styles.lowTab]}
          >
            <TabFace name={name} active={active} low={low} />
          </Touchable>
        );
      })}
      <NoticeFloor />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  lowTab: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: space.sm },
  label: { fontSize: 10, fontFamily: fonts.semibold },
  // The longest name borrows room from its short neighbours.
  widerThanTab: { minWidth: '120%' },
  marker: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.ember,
  },
});
