import {useEffect, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {createStore} from 'zustand/vanilla';
import {SILENT_LEVELS, type MeterLevels} from '@/haptics/meterLevels';
import type {PerChannel} from '@/haptics/mixing';
import type {HapticDiagnostics} from '@/services/haptics/HapticController';
import type {ReadonlyStore} from '@/types/subscription';
import {createThrottle} from '@/utils/createThrottle';

// Digits that change faster cannot be read, on the screen or on a braille display.
const TEXT_INTERVAL_MS = 250;

const INITIAL_DIAGNOSTICS: HapticDiagnostics = {
  reportedLatencyMs: 0,
  scheduleShiftMs: 0,
  driftMs: 0,
  rescheduleCount: 0,
  droppedEventCount: 0,
};

export interface HapticReadouts {
  /** 0 to 1. Set on every scheduler tick, for animation on the UI thread. */
  levels: PerChannel<SharedValue<number>>;
  /** The same levels four times a second, for text. */
  sampledLevels: ReadonlyStore<MeterLevels>;
  /** Updated four times a second. */
  diagnostics: ReadonlyStore<HapticDiagnostics>;
}

interface ReadoutPublisher {
  readouts: HapticReadouts;
  publishLevels(levels: MeterLevels): void;
  publishDiagnostics(diagnostics: HapticDiagnostics): void;
  /** Writes the latest values to the stores now, and leaves no timer running. */
  flushText(): void;
}

function createPublisher(levels: HapticReadouts['levels']): ReadoutPublisher {
  const sampledLevels = createStore(() => SILENT_LEVELS);
  const diagnostics = createStore(() => INITIAL_DIAGNOSTICS);
  let latestLevels = SILENT_LEVELS;
  let latestDiagnostics = INITIAL_DIAGNOSTICS;
  const textUpdate = createThrottle(() => {
    sampledLevels.setState(latestLevels, true);
    diagnostics.setState(latestDiagnostics, true);
  }, TEXT_INTERVAL_MS);

  return {
    readouts: {levels, sampledLevels, diagnostics},
    publishLevels: nextLevels => {
      levels.bass.set(nextLevels.bass);
      levels.taps.set(nextLevels.taps);
      levels.main.set(nextLevels.main);
      latestLevels = nextLevels;
      textUpdate.requestRun();
    },
    publishDiagnostics: nextDiagnostics => {
      latestDiagnostics = nextDiagnostics;
      textUpdate.requestRun();
    },
    flushText: () => {
      textUpdate.flush();
      textUpdate.cancel();
    },
  };
}

/** Carries the scheduler's output to the interface without re-rendering the calling component. */
export function useHapticReadouts(): ReadoutPublisher {
  const bass = useSharedValue(0);
  const taps = useSharedValue(0);
  const main = useSharedValue(0);
  const [publisher] = useState(() => createPublisher({bass, taps, main}));
  useEffect(() => publisher.flushText, [publisher]);
  return publisher;
}
