import {useCallback, useEffect, useEffectEvent, useMemo, useRef} from 'react';
import type {HapticTimeline} from '@/haptics/HapticTimeline';
import type {MediaClock} from '@/haptics/MediaClock';
import {useAppStores} from '@/hooks/useAppStores';
import {usePlatform} from '@/platform/PlatformContext';
import {HapticController} from '@/services/haptics/HapticController';
import {useHapticReadouts, type HapticReadouts} from './useHapticReadouts';

export interface HapticOptions {
  timeline: HapticTimeline | null;
  clock: MediaClock;
  /** 0 (bass layer only) to 100 (main layer only). */
  mix: number;
  isEnabled: boolean;
  /** Whether the sound plays on this phone, so that the Bluetooth offset applies. */
  followsOutputRoute: boolean;
  /** False for sound that the app's mute setting does not silence, such as a web page's. */
  followsMuteSetting?: boolean;
  /** False for a demonstration, which needs its taps even when the user has switched taps off. */
  followsTapFilter?: boolean;
}

export interface HapticControls extends HapticReadouts {
  /** Applies one step of a drag without a render. The released value arrives through `mix`. */
  setLiveMix(mix: number): void;
}

/**
 * Plays `timeline` on the haptic engine whenever `clock` runs and the app is in the foreground.
 * It never re-renders the calling component. Pass a stable `onRunningChange`.
 */
export function useHapticController(
  {
    timeline,
    clock,
    mix,
    isEnabled,
    followsOutputRoute,
    followsMuteSetting = true,
    followsTapFilter = true,
  }: HapticOptions,
  onRunningChange?: (isRunning: boolean) => void,
): HapticControls {
  const platform = usePlatform();
  const {settings} = useAppStores();
  const publisher = useHapticReadouts();
  const controllerRef = useRef<HapticController | null>(null);
  const getMix = useEffectEvent(() => mix);

  useEffect(() => {
    if (!timeline || !isEnabled || !platform.hapticEngine.supportsHaptics()) {
      return;
    }
    const controller = new HapticController({
      platform,
      settings,
      timeline,
      clock,
      mix: getMix(),
      followsOutputRoute,
      followsMuteSetting,
      followsTapFilter,
      onLevels: publisher.publishLevels,
      onDiagnostics: publisher.publishDiagnostics,
      onRunningChange: isRunning => {
        publisher.flushText();
        onRunningChange?.(isRunning);
      },
    });
    controllerRef.current = controller;
    return () => {
      controllerRef.current = null;
      controller.dispose();
    };
  }, [
    platform,
    settings,
    publisher,
    timeline,
    clock,
    isEnabled,
    followsOutputRoute,
    followsMuteSetting,
    followsTapFilter,
    onRunningChange,
  ]);

  useEffect(() => controllerRef.current?.commitMix(mix), [mix]);

  const setLiveMix = useCallback(
    (liveMix: number) => controllerRef.current?.setLiveMix(liveMix),
    [],
  );

  return useMemo(
    () => ({...publisher.readouts, setLiveMix}),
    [publisher, setLiveMix],
  );
}
