import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { ChannelScheduleScreen } from '../screens/guide/ChannelScheduleScreen';
import { GuideSearchScreen } from '../screens/guide/GuideSearchScreen';
import { ProgramSheet } from '../screens/program/ProgramSheet';
import { colors } from '../theme';
import { navigator } from './navigator';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.ember, background: colors.page },
};

const PAGE: NativeStackNavigationOptions = { headerShown: false, animation: 'slide_from_right' };

const SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
};

export function RootNavigator() {
  return (
    <NavigationContainer ref={navigator} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={PAGE}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ChannelSchedule" component={ChannelScheduleScreen} />
        <Stack.Screen name="GuideSearch" component={GuideSearchScreen} />
        <Stack.Group screenOptions={SHEET}>
          <Stack.Screen name="Program" component={ProgramSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
