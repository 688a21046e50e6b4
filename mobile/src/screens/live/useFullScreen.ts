import { SECOND } from '@afterglow/core/time';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';
import { useIsPhone } from '../../hooks/useIsPhone';
import type { RootRoutes, TabRoutes } from '../../navigation/routes';

/** Time to turn the phone upright before it follows the hand again. */
const UPRIGHT_LOCK_MS = 3 * SECOND;

const LOCKS = { full: 'landscape', inline: 'portrait_up' } as const;

/** Full screen follows a phone's rotation, and the button overrides that by turning the screen. */
export function useFullScreen(available: boolean) {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const { width, height } = useWindowDimensions();
  const [asked, ask] = useState<keyof typeof LOCKS | null>(null);
  const landscape = width > height;
  // A tablet has room for the channels beside the video, and is never locked.
  const isPhone = useIsPhone();
  const fullScreen = available && (asked ? asked === 'full' : landscape && isPhone);
  const orientation = available && isPhone && asked ? LOCKS[asked] : 'default';

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: fullScreen ? 'none' : 'flex' } });
    navigation.getParent<NativeStackNavigationProp<RootRoutes>>().setOptions({
      orientation,
      navigationBarHidden: fullScreen,
      autoHideHomeIndicator: fullScreen,
    });
  }, [navigation, fullScreen, orientation]);

  useEffect(() => {
    if (asked !== 'inline' || landscape) return;
    const timer = setTimeout(() => ask(null), UPRIGHT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [asked, landscape]);

  useEffect(() => {
    if (!fullScreen || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation.isFocused()) ask('inline');
      return navigation.isFocused();
    });
    return () => back.remove();
  }, [navigation, fullScreen]);

  return { fullScreen, landscape, isPhone, toggle: () => ask(fullScreen ? 'inline' : 'full') };
}
