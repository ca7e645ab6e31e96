import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {ImportCoordinator} from '@/components/import/ImportCoordinator';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {DesktopSessionScreen} from '@/screens/DesktopSessionScreen';
import {DeviceCheckScreen} from '@/screens/DeviceCheckScreen';
import {ImportScreen} from '@/screens/ImportScreen';
import {PlayerScreen} from '@/screens/PlayerScreen';
import {TimingCheckScreen} from '@/screens/TimingCheckScreen';
import {useTheme} from '@/theme/ThemeContext';
import type {StackRoutes} from '@/types/navigation';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppNavigator(): ReactElement {
  const {colors, isDark} = useTheme();
  const {isNoticeVisible} = useDeviceCheck();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          statusBarStyle: isDark ? 'light' : 'dark',
          // From iOS 26 a swipe anywhere goes back by default, which conflicts with sliders.
          fullScreenGestureEnabled: false,
        }}>
        {isNoticeVisible ? (
          <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Import"
              component={ImportScreen}
              options={{animation: 'fade'}}
            />
            <Stack.Screen
              name="Player"
              component={PlayerScreen}
              // A palm that grips the phone would trigger the edge swipe.
              options={{animation: 'slide_from_bottom', gestureEnabled: false}}
            />
            <Stack.Screen
              name="DesktopSession"
              component={DesktopSessionScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="TimingCheck" component={TimingCheckScreen} />
          </>
        )}
      </Stack.Navigator>
      <ImportCoordinator />
    </NavigationContainer>
  );
}
