import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { NewPasswordScreen } from '../screens/account/NewPasswordScreen';
import { SetPinScreen } from '../screens/account/SetPinScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { BrowseScreen } from '../screens/catalogue/BrowseScreen';
import { LibraryScreen } from '../screens/catalogue/LibraryScreen';
import { SaleSheet } from '../screens/catalogue/sale/SaleSheet';
import { TitleScreen } from '../screens/catalogue/title/TitleScreen';
import { TitleSearchScreen } from '../screens/catalogue/TitleSearchScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { ChannelScheduleScreen } from '../screens/guide/ChannelScheduleScreen';
import { GuideSearchScreen } from '../screens/guide/GuideSearchScreen';
import { Entrance } from '../screens/launch/Entrance';
import { ProgramSheet } from '../screens/program/ProgramSheet';
import { CancelSheet } from '../screens/recordings/CancelSheet';
import { RecordingsScreen } from '../screens/recordings/RecordingsScreen';
import { RecordSheet } from '../screens/recordings/RecordSheet';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TitlePlayerScreen } from '../screens/titlePlayer/TitlePlayerScreen';
import { colors } from '../theme';
import { navigator } from './navigator';
import { openDownloadsWhenOffline } from './openDownloadsWhenOffline';
import { isSheet, type RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.ember, background: colors.page },
};

const SHEET: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
};

const THEATRE: NativeStackNavigationOptions = {
  animation: 'fade',
  orientation: 'landscape',
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  // The swipe back would fight the scrubber.
  gestureEnabled: false,
};

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  const page: NativeStackNavigationOptions = { headerShown: false, animation };
  useEffect(() => openDownloadsWhenOffline(), []);
  return (
    <NavigationContainer ref={navigator} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={({ route }) => (isSheet(route) ? SHEET : page)}>
        <Stack.Screen name="Tabs" component={Entrance} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="SetPin" component={SetPinScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="TitlePlayer" component={TitlePlayerScreen} options={THEATRE} />
        <Stack.Screen name="ChannelSchedule" component={ChannelScheduleScreen} />
        <Stack.Screen name="GuideSearch" component={GuideSearchScreen} />
        <Stack.Screen name="Recordings" component={RecordingsScreen} />
        <Stack.Screen name="Browse" component={BrowseScreen} />
        <Stack.Screen name="TitleSearch" component={TitleSearchScreen} />
        <Stack.Screen name="Title" component={TitleScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Program" component={ProgramSheet} />
        <Stack.Screen name="Record" component={RecordSheet} />
        <Stack.Screen name="CancelRecording" component={CancelSheet} />
        <Stack.Screen name="Sale" component={SaleSheet} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
