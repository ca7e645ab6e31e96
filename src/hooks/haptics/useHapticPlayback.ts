import {useMemo, useState} from 'react';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useSetting} from '@/hooks/useSetting';
import {
  useHapticController,
  type HapticControls,
  type HapticOptions,
} from './useHapticController';

export interface HapticPlayback extends HapticControls {
  /** True while this playback drives the engine, quiet passages included. */
  isRunning: boolean;
}

/** `useHapticController` for a component that renders on each start and stop. It also keeps the screen awake. */
export function useHapticPlayback(options: HapticOptions): HapticPlayback {
  const [keepAwake] = useSetting('keepAwake');
  const [isRunning, setIsRunning] = useState(false);
  const controls = useHapticController(options, setIsRunning);
  useKeepAwake(keepAwake && isRunning);
  return useMemo(() => ({...controls, isRunning}), [controls, isRunning]);
}
