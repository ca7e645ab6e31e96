import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {SpringPressable} from './SpringPressable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, {backgroundColor: colors.tonalFill}]} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {isSelected && (
              <View
                style={[styles.indicator, {backgroundColor: colors.accent}]}
              />
            )}
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'onAccent' : 'text'}
              isCompact
              numberOfLines={1}>
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

// The track is drawn 40 high inside touch targets of 48.
const styles = StyleSheet.create({
  group: {flexDirection: 'row', paddingHorizontal: 3},
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget + spacing.xs,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
});
