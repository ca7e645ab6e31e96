import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ImportRouteParams} from './media';

export type TabRoutes = {
  Library: undefined;
  Web: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  DeviceCheck: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Import: ImportRouteParams;
  Player: {mediaId: string; shouldAutoplay?: boolean};
  DesktopSession: undefined;
  TimingCheck: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
