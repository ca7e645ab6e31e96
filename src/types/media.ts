export const MEDIA_KINDS = ['audio', 'video'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

export const ANALYSIS_STATES = [
  'pending',
  'analysing',
  'ready',
  'failed',
] as const;

export type AnalysisState = (typeof ANALYSIS_STATES)[number];

export const FAILURE_REASONS = [
  'protected',
  'unsupported',
  'noAudio',
  'tooLong',
  'storage',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export const MAX_MEDIA_DURATION_MS = 60 * 60 * 1000;

export const MAX_TITLE_LENGTH = 120;

export const SAMPLE_ID = 'sample';

/** An ID is also the name of a directory that is deleted recursively. */
export const MEDIA_ID_PATTERN = /^[\w-]+$/;

export interface MediaItem extends PlaybackPreferences {
  id: string;
  /** 1 to `MAX_TITLE_LENGTH` characters. */
  title: string;
  kind: MediaKind;
  /** Path of the app's copy, relative to app storage. Empty while there is no copy. */
  sourceUri: string;
  durationMs: number;
  /** ISO 8601 date and time. */
  importedAt: string;
  isSample: boolean;
  hasThumbnail: boolean;
  analysisState: AnalysisState;
  failureReason?: FailureReason;
}

/** What Player remembers about an item. */
export interface PlaybackPreferences {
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

export type PickerSource = 'photos' | 'files';

/** The Import screen either opens a picker or follows one item. */
export type ImportRouteParams =
  {pickerSource: PickerSource} | {mediaId: string};
