import Slider from '@react-native-community/slider';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {opacities, radii, sizes} from '@/theme/tokens';
import {clampValue} from '@/utils/clampValue';
import {GradientFill} from './GradientFill';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 4;
// Android's seek bar keeps the centre of its thumb 16 from each end.
const TRACK_INSET = Platform.OS === 'android' ? 16 - THUMB_SIZE / 2 : 0;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface SliderValueProps {
  value: number;
  /** Called at each step of a drag, for a live effect. */
  onChange?(value: number): void;
  /** Called on release, with the value to store. */
  onCommit(value: number): void;
  isDisabled?: boolean;
}

interface ValueSliderProps extends SliderValueProps {
  label: string;
  minimum: number;
  maximum: number;
  step?: number;
  /** The change made by one screen-reader adjustment. */
  adjustStep: number;
  formatValue(value: number): string;
  /** Draws the labels above the track. They follow the thumb during a drag. */
  renderHeader(value: number): ReactNode;
  /** Replaces the filled and unfilled parts of the track with one gradient. */
  trackColors?: readonly string[];
}

/** An integer slider. It holds the dragged value itself, so a drag does not re-render its parent. */
export function ValueSlider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  adjustStep,
  formatValue,
  renderHeader,
  trackColors,
  onChange,
  onCommit,
  isDisabled = false,
}: ValueSliderProps): ReactElement {
  const {colors} = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;
  const filledPercent = (100 * (shownValue - minimum)) / (maximum - minimum);

  // The library treats the value 0 as absent, so it receives step numbers that count from 1.
  function getStepNumber(sliderValue: number): number {
    return (sliderValue - minimum) / step + 1;
  }

  function getStepValue(stepNumber: number): number {
    return minimum + Math.round(stepNumber - 1) * step;
  }

  function changeValue(nextValue: number): void {
    setDraggedValue(nextValue === value ? null : nextValue);
    onChange?.(nextValue);
  }

  function commitValue(nextValue: number): void {
    setDraggedValue(null);
    onCommit(nextValue);
  }

  function adjustValue({nativeEvent}: AccessibilityActionEvent): void {
    const change =
      nativeEvent.actionName === 'increment' ? adjustStep : -adjustStep;
    commitValue(clampValue(value + change, minimum, maximum));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={shownValue}
      aria-valuetext={formatValue(shownValue)}
      accessibilityActions={isDisabled ? undefined : ADJUST_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : adjustValue}
      style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.header}>
        {renderHeader(shownValue)}
      </View>
      <View aria-hidden>
        <View style={[styles.track, {backgroundColor: colors.strongFill}]}>
          {trackColors ? (
            <GradientFill colors={trackColors} direction="horizontal" />
          ) : (
            <View
              style={[
                styles.filledTrack,
                {width: `${filledPercent}%`, backgroundColor: colors.accent},
              ]}
            />
          )}
        </View>
        <Slider
          value={getStepNumber(value)}
          minimumValue={getStepNumber(minimum)}
          maximumValue={getStepNumber(maximum)}
          step={1}
          onValueChange={stepNumber => changeValue(getStepValue(stepNumber))}
          onSlidingComplete={stepNumber =>
            commitValue(getStepValue(stepNumber))
          }
          disabled={isDisabled}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.accent}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: opacities.disabled},
  // The labels overlap the upper part of the touch target.
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -10,
  },
  // In a row, Android's seek bar stretches to the full height of the touch target.
  slider: {
    height: sizes.touchTarget,
    flexDirection: Platform.OS === 'android' ? 'row' : 'column',
  },
  track: {
    position: 'absolute',
    top: (sizes.touchTarget - TRACK_HEIGHT) / 2,
    left: TRACK_INSET,
    right: TRACK_INSET,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  filledTrack: {height: TRACK_HEIGHT},
});
