import {openAnalysisBytes} from '@/formats/analysisFile';
import type {EngineInfo, EngineKind, OutputRoute} from '@/haptics/engineTypes';
import type {HapticEngine} from '@/platform/hapticEngine';
import {MAX_MEDIA_DURATION_MS} from '@/types/media';
import {
  analyseInWorker,
  convertAiffInWorker,
  probeInWorker,
} from '../../libs/haptic-engine/web/browser/mediaWorkerClient';
import type {SimulatedDevice, SimulatedDeviceState} from '../simulatedDevice';
import {readFile} from '../storage/browserFiles';
import {writeStoredFile} from '../storage/storedFiles';
import type {EngineCallLog} from './EngineCallLog';

const BLUETOOTH_LATENCY_MS = 172;

const SIMULATED_MOTORS: Record<
  EngineKind,
  Pick<EngineInfo, 'startLatencyMs' | 'envelopeLimits'>
> = {
  layered: {startLatencyMs: 0},
  envelope: {
    startLatencyMs: 62,
    envelopeLimits: {
      maxPointCount: 256,
      minPointDurationMs: 10,
      maxPointDurationMs: 1000,
      maxDurationMs: 30000,
    },
  },
  waveform: {startLatencyMs: 62},
};

function getEngineInfo({
  engineKind,
  isPowerSaveEnabled,
}: SimulatedDeviceState): EngineInfo {
  const kind = engineKind === 'none' ? 'layered' : engineKind;
  return {
    kind,
    ...SIMULATED_MOTORS[kind],
    hasAmplitudeControl: true,
    isPowerSaveEnabled,
    isSystemVibrationDisabled: false,
  };
}

function getOutputRoute({
  outputRoute,
  isVolumeZero,
}: SimulatedDeviceState): OutputRoute {
  return {
    kind: outputRoute,
    latencyMs: outputRoute === 'bluetooth' ? BLUETOOTH_LATENCY_MS : 0,
    isVolumeZero,
  };
}

/** Records events instead of vibrating, and runs the real analyser in a worker. */
export function createBrowserHapticEngine(
  device: SimulatedDevice,
  callLog: EngineCallLog,
): HapticEngine {
  const runningAnalyses = new Map<string, AbortController>();

  return {
    supportsHaptics: () => device.getState().engineKind !== 'none',
    getEngineInfo: () => getEngineInfo(device.getState()),
    // A recorder needs no start-up and never stops by itself.
    prepareEngine: () => {},
    subscribeToEngineState: () => () => {},
    play: events => {
      callLog.recordCall('play', events);
      return true;
    },
    stop: () => callLog.recordCall('stop', []),

    getOutputRoute: () => getOutputRoute(device.getState()),
    subscribeToOutputRoute: listener =>
      device.subscribe((state, previousState) => {
        if (
          state.outputRoute !== previousState.outputRoute ||
          state.isVolumeZero !== previousState.isVolumeZero
        ) {
          listener(getOutputRoute(state));
        }
      }),

    probeMedia: async (uri, thumbnailUri) => {
      const {thumbnail, ...probe} = await probeInWorker(await readFile(uri));
      if (thumbnail) {
        await writeStoredFile(thumbnailUri, thumbnail);
      }
      return {...probe, hasThumbnail: thumbnail !== null};
    },
    convertAiffToWav: async (uri, outputUri) =>
      writeStoredFile(
        outputUri,
        await convertAiffInWorker(await readFile(uri), MAX_MEDIA_DURATION_MS),
      ),
    analyse: async (uri, onProgress, {analysisId, outputUri}) => {
      const cancellation = new AbortController();
      runningAnalyses.set(analysisId, cancellation);
      try {
        const bytes = await analyseInWorker(await readFile(uri), {
          maxDurationMs: MAX_MEDIA_DURATION_MS,
          onProgress,
          signal: cancellation.signal,
        });
        await writeStoredFile(outputUri, bytes);
        const {durationMs} = await openAnalysisBytes(bytes);
        return {durationMs};
      } finally {
        runningAnalyses.delete(analysisId);
      }
    },
    cancel: analysisId => runningAnalyses.get(analysisId)?.abort(),
  };
}
