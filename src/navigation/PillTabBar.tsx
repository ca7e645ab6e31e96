import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Icon, type GlyphName} from '@/components/ui/Icon';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useTheme} from '@/theme/ThemeContext';
import {animations, radii, sizes, spacing} from '@/theme/tokens';

const TAB_ICONS: Record<string, GlyphName> = {
  Library: 'music',
  Web: 'globe',
  Settings: 'settings',
};
const INDICATOR_WIDTH = 56;
const INDICATOR_HEIGHT = 32;

export function PillTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {colors} = useTheme();

  function selectTab({key, name}: (typeof state.routes)[number]): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.strongFill,
        },
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({name, isSelected, onPress}: TabButtonProps): ReactElement {
  const {colors} = useTheme();
  const contentColor = isSelected ? 'text' : 'secondaryText';
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, animations.fade),
    width: withTiming(
      isSelected ? INDICATOR_WIDTH : INDICATOR_HEIGHT,
      animations.fade,
    ),
  }));
  return (
    <SpringPressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.iconArea}>
        <Animated.View
          style={[
            styles.indicator,
            {backgroundColor: colors.strongFill},
            indicatorStyle,
          ]}
        />
        <Icon name={TAB_ICONS[name]} color={contentColor} />
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={contentColor}
        isCompact>
        {name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth},
  tab: {
    flex: 1,
    minHeight: sizes.rowHeight,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  iconArea: {
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    height: INDICATOR_HEIGHT,
    borderRadius: radii.pill,
  },
});
