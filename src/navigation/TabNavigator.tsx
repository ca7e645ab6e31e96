import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {LibraryScreen} from '@/screens/LibraryScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {WebScreen} from '@/screens/WebScreen';
import type {TabRoutes} from '@/types/navigation';
import {PillTabBar} from './PillTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderPillTabBar(props: BottomTabBarProps): ReactElement {
  return <PillTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderPillTabBar}
      screenOptions={{headerShown: false, animation: 'fade'}}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Web" component={WebScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
