import {useEffect, useState} from 'react';
import type {MediaClock} from '@/haptics/MediaClock';
import {subscribeToPosition} from '@/services/playback/subscribeToPosition';

const POLL_INTERVAL_MS = 50;

/** Re-renders only when the result of `selectValue` changes. Pass a stable function. */
export function usePositionSelector<Value extends string | number>(
  clock: MediaClock,
  selectValue: (positionMs: number) => Value,
): Value {
  const [value, setValue] = useState(() => selectValue(clock.getPositionMs()));
  useEffect(() => {
    let latestValue: Value | undefined;
    return subscribeToPosition(clock, POLL_INTERVAL_MS, positionMs => {
      const nextValue = selectValue(positionMs);
      // React can render once more before it discards an unchanged state.
      if (nextValue !== latestValue) {
        latestValue = nextValue;
        setValue(nextValue);
      }
    });
  }, [clock, selectValue]);
  return value;
}

function getWholeSeconds(positionMs: number): number {
  return Math.floor(Math.max(0, positionMs) / 1000);
}

export function useElapsedSeconds(clock: MediaClock): number {
  return usePositionSelector(clock, getWholeSeconds);
}
