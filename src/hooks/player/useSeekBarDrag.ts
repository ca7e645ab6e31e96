import {useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clampValue} from '@/utils/clampValue';

const DRAG_THRESHOLD = 3;
const MAX_TAP_DISTANCE = 16;
// A finger can rest on the bar while the user reads the time bubble.
const MAX_TAP_DURATION_MS = 5000;

interface SeekGestureOptions {
  barWidth: number;
  durationMs: number;
  onDrag?(): void;
  onSeek(positionMs: number): void;
}

interface SeekBarDrag {
  gesture: ComposedGesture;
  /** The position under the finger, 0 to 1. Null between drags. */
  dragFraction: SharedValue<number | null>;
  /** The same position in whole seconds, for text. */
  dragSeconds: number | null;
}

/** Follows a touch along the seek bar, and seeks on release. */
export function useSeekBarDrag({
  barWidth,
  durationMs,
  onDrag,
  onSeek,
}: SeekGestureOptions): SeekBarDrag {
  const dragFraction = useSharedValue<number | null>(null);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);

  function reportDrag(fraction: number): void {
    setDragSeconds(Math.floor((fraction * durationMs) / 1000));
    onDrag?.();
  }

  function seekToFraction(fraction: number): void {
    onSeek(fraction * durationMs);
  }

  // This runs after the seek, so the fill does not jump back to the old position in between.
  function endDrag(): void {
    dragFraction.set(null);
    setDragSeconds(null);
  }

  function getFraction(x: number): number {
    'worklet';
    return clampValue(x / barWidth, 0, 1);
  }

  function followTouch({x}: {x: number}): void {
    'worklet';
    dragFraction.set(getFraction(x));
    scheduleOnRN(reportDrag, getFraction(x));
  }

  function seekToTouch({x, canceled}: {x: number; canceled: boolean}): void {
    'worklet';
    if (!canceled) {
      scheduleOnRN(seekToFraction, getFraction(x));
    }
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: followTouch,
    onUpdate: followTouch,
    onDeactivate: seekToTouch,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(endDrag);
    },
  });
  const tapGesture = useTapGesture({
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onDeactivate: seekToTouch,
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return {gesture, dragFraction, dragSeconds};
}
