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
  /** The same levels four times a second, for screen readers. */
  sampledLevels: ReadonlyStore<MeterLevels>;
  /** The highest levels since the last sample, so never below `levels`. */
  peakLevels: SharedValue<MeterLevels>;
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

function createPublisher(
  levels: HapticReadouts['levels'],
  peakLevels: HapticReadouts['peakLevels'],
): ReadoutPublisher {
  const sampledLevels = createStore(() => SILENT_LEVELS);
  const diagnostics = createStore(() => INITIAL_DIAGNOSTICS);
  let latestLevels = SILENT_LEVELS;
  let latestDiagnostics = INITIAL_DIAGNOSTICS;
  // Reading the shared value would block until the UI thread responds.
  let latestPeaks = SILENT_LEVELS;

  function publishPeaks(peaks: MeterLevels): void {
    latestPeaks = peaks;
    peakLevels.set(peaks);
  }

  const textUpdate = createThrottle(() => {
    publishPeaks(latestLevels);
    sampledLevels.setState(latestLevels, true);
    diagnostics.setState(latestDiagnostics, true);
  }, TEXT_INTERVAL_MS);

  return {
    readouts: {levels, sampledLevels, peakLevels, diagnostics},
    publishLevels: nextLevels => {
      levels.bass.set(nextLevels.bass);
      levels.taps.set(nextLevels.taps);
      levels.main.set(nextLevels.main);
      publishPeaks({
        bass: Math.max(latestPeaks.bass, nextLevels.bass),
        taps: Math.max(latestPeaks.taps, nextLevels.taps),
        main: Math.max(latestPeaks.main, nextLevels.main),
      });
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
  const peakLevels = useSharedValue(SILENT_LEVELS);
  const [publisher] = useState(() =>
    createPublisher({bass, taps, main}, peakLevels),
  );
  useEffect(() => publisher.flushText, [publisher]);
  return publisher;
}
