import type {
  EngineInfo,
  EngineState,
  HapticEvent,
  OutputRoute,
} from '@/haptics/engineTypes';
import type {MediaKind} from '@/types/media';
import type {Unsubscribe} from '@/types/subscription';

export interface MediaProbe {
  kind: MediaKind;
  /** 0 when the container does not state a duration. */
  durationMs: number;
  /** The title tag, when the file has one. */
  title?: string;
  /** Whether a cover or video frame was written to `thumbnailUri`. */
  hasThumbnail: boolean;
}

export interface AnalysisTarget {
  analysisId: string;
  outputUri: string;
}

/** Methods that read media reject with a `MediaError`. */
export interface HapticEngine {
  supportsHaptics(): boolean;
  getEngineInfo(): EngineInfo;
  /** Starts the engine in the background, so that the first `play` call is on time. */
  prepareEngine(): void;
  /** Appends `events` to the queue. Returns false when the engine refuses them. */
  play(events: HapticEvent[]): boolean;
  /** Stops the motor and discards the queue. */
  stop(): void;
  subscribeToEngineState(listener: (state: EngineState) => void): Unsubscribe;

  getOutputRoute(): OutputRoute;
  subscribeToOutputRoute(listener: (route: OutputRoute) => void): Unsubscribe;

  /** Reads the container of a stored or picked file, and writes a JPEG thumbnail if it has one. */
  probeMedia(uri: string, thumbnailUri: string): Promise<MediaProbe>;
  convertAiffToWav(uri: string, outputUri: string): Promise<void>;
  /** Writes the analysis file and resolves with the decoded duration. */
  analyse(
    uri: string,
    onProgress: (percent: number) => void,
    target: AnalysisTarget,
  ): Promise<{durationMs: number}>;
  /** Makes the matching `analyse` call reject with the reason `cancelled`. */
  cancel(analysisId: string): void;
}
