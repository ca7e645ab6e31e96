import {hapticEngineModule} from 'haptic-engine';
import type {HapticEngine} from '@/platform/hapticEngine';
import {FAILURE_REASONS} from '@/types/media';
import {MediaError, type MediaErrorReason} from '@/types/MediaError';

const REJECTION_CODES: MediaErrorReason[] = [
  ...FAILURE_REASONS,
  'cancelled',
  'interrupted',
];

function throwMediaError(error: Error & {code?: string}): never {
  const reason = REJECTION_CODES.find(code => code === error.code);
  throw new MediaError(reason ?? 'unsupported', error.message);
}

export function createNativeHapticEngine(): HapticEngine {
  return {
    supportsHaptics: () => hapticEngineModule.supportsHaptics(),
    getEngineInfo: () => hapticEngineModule.getEngineInfo(),
    prepareEngine: () => hapticEngineModule.prepareEngine(),
    play: events => hapticEngineModule.play(events),
    stop() {
      hapticEngineModule.stop();
    },
    subscribeToEngineState(listener) {
      const subscription = hapticEngineModule.onEngineStateChange(({state}) =>
        listener(state),
      );
      return () => subscription.remove();
    },

    getOutputRoute: () => hapticEngineModule.getOutputRoute(),
    subscribeToOutputRoute(listener) {
      const subscription = hapticEngineModule.onOutputRouteChange(listener);
      return () => subscription.remove();
    },

    probeMedia: (uri, thumbnailUri) =>
      hapticEngineModule.probeMedia(uri, thumbnailUri).catch(throwMediaError),
    convertAiffToWav: (uri, outputUri) =>
      hapticEngineModule
        .convertAiffToWav(uri, outputUri)
        .catch(throwMediaError),
    analyse(uri, onProgress, {analysisId, outputUri}) {
      const subscription = hapticEngineModule.onAnalysisProgress(progress => {
        if (progress.analysisId === analysisId) {
          onProgress(progress.percent);
        }
      });
      return hapticEngineModule
        .analyse(analysisId, uri, outputUri)
        .then(durationMs => ({durationMs}), throwMediaError)
        .finally(() => subscription.remove());
    },
    cancel: analysisId => hapticEngineModule.cancel(analysisId),
  };
}
