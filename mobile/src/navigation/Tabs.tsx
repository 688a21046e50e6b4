import { SECOND } from '@afterglow/core/time';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { LiveScreen } from '../screens/live/LiveScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** By now Live TV has its picture. */
const PREPARE_GUIDE_MS = 3 * SECOND;

interface LayoutProps {
  navigation: NavigationHelpers<TabRoutes>;
  children: ReactNode;
}

/** Builds the guide unseen, so that it opens at once. */
function PreparingGuide({ navigation, children }: LayoutProps) {
  useEffect(() => {
    const timer = setTimeout(() => navigation.preload('Guide'), PREPARE_GUIDE_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  return children;
}

export function Tabs() {
  return (
    <Tab.Navigator
      layout={(props) => <PreparingGuide {...props} />}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="Menu" component={MenuScreen} />
    </Tab.Navigator>
  );
}
