import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {MediaClock} from '@/haptics/MediaClock';
import {subscribeToPosition} from '@/services/playback/subscribeToPosition';

const ANCHOR_INTERVAL_MS = 250;

/**
 * The position of `clock` in milliseconds, advanced every frame on the UI thread.
 * During playback it trails the clock by `delayMs`, to match delayed sound and vibration.
 */
export function usePositionValue(
  clock: MediaClock,
  delayMs = 0,
): SharedValue<number> {
  const position = useSharedValue(clock.getPositionMs());
  // Both threads share the origin of Date.now(), which performance.now() does not guarantee.
  const anchor = useSharedValue({positionMs: 0, epochMs: 0, rate: 0});

  const advancePosition = useCallback(() => {
    'worklet';
    const {positionMs, epochMs, rate} = anchor.get();
    position.set(positionMs + (Date.now() - epochMs) * rate);
  }, [anchor, position]);
  const frameCallback = useFrameCallback(advancePosition, false);

  useEffect(
    () =>
      subscribeToPosition(clock, ANCHOR_INTERVAL_MS, positionMs => {
        const isRunning = clock.isRunning();
        const rate = isRunning ? clock.getRate() : 0;
        anchor.set({positionMs, epochMs: Date.now() + delayMs, rate});
        if (frameCallback.isActive !== isRunning) {
          frameCallback.setActive(isRunning);
        }
        if (!isRunning) {
          position.set(positionMs);
        }
      }),
    [clock, delayMs, anchor, position, frameCallback],
  );

  return position;
}
