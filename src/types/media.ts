export type MediaKind = 'audio' | 'video';

export type AnalysisState = 'pending' | 'analysing' | 'ready' | 'failed';

export const FAILURE_REASONS = [
  'protected',
  'unsupported',
  'noAudio',
  'tooLong',
  'storage',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export const MAX_MEDIA_DURATION_MS = 60 * 60 * 1000;

export interface MediaItem {
  id: string;
  /** 1 to 120 characters. */
  title: string;
  kind: MediaKind;
  /** Path of the app's copy, relative to app storage. */
  sourceUri: string;
  durationMs: number;
  /** ISO 8601 date and time. */
  importedAt: string;
  isSample: boolean;
  hasThumbnail: boolean;
  analysisState: AnalysisState;
  failureReason?: FailureReason;
  /** 0 (bass only) to 100 (voice only). When absent, the default from Settings applies. */
  voiceBass?: number;
  lastPositionMs: number;
  /** When absent, the attached file or else the first embedded track is shown. */
  captionSelection?: CaptionSelection;
}

export type CaptionSelection =
  | {source: 'none'}
  | {source: 'file'}
  | {source: 'embedded'; trackIndex: number};

export interface ImportRouteParams {
  /** Absent while the picker is still handing over the selected files. */
  mediaId?: string;
}
