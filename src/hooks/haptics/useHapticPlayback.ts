import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {HapticTimeline} from '@/haptics/HapticTimeline';
import type {MediaClock} from '@/haptics/MediaClock';
import {useAppStores} from '@/hooks/useAppStores';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useSetting} from '@/hooks/useSetting';
import {usePlatform} from '@/platform/PlatformContext';
import {HapticController} from '@/services/haptics/HapticController';
import {useHapticReadouts, type HapticReadouts} from './useHapticReadouts';

interface HapticPlaybackOptions {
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

export interface HapticPlayback extends HapticReadouts {
  /** True while this playback drives the engine, quiet passages included. */
  isRunning: boolean;
  /** Applies one step of a drag without a render. The released value arrives through `mix`. */
  setLiveMix(mix: number): void;
}

/** Plays `timeline` on the haptic engine whenever `clock` runs and the app is in the foreground. */
export function useHapticPlayback({
  timeline,
  clock,
  mix,
  isEnabled,
  followsOutputRoute,
  followsMuteSetting = true,
  followsTapFilter = true,
}: HapticPlaybackOptions): HapticPlayback {
  const platform = usePlatform();
  const {settings} = useAppStores();
  const [keepAwake] = useSetting('keepAwake');
  const publisher = useHapticReadouts();
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<HapticController | null>(null);
  const getMix = useEffectEvent(() => mix);

  useKeepAwake(keepAwake && isRunning);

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
      onRunningChange: isNowRunning => {
        publisher.flushText();
        setIsRunning(isNowRunning);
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
  ]);

  useEffect(() => controllerRef.current?.commitMix(mix), [mix]);

  const setLiveMix = useCallback(
    (liveMix: number) => controllerRef.current?.setLiveMix(liveMix),
    [],
  );

  return useMemo(
    () => ({...publisher.readouts, isRunning, setLiveMix}),
    [publisher, isRunning, setLiveMix],
  );
}
