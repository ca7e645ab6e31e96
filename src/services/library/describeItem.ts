import type {ImportProgress} from '@/types/library';
import type {FailureReason, MediaItem, MediaKind} from '@/types/media';
import {formatDuration} from '@/utils/formatDuration';

export const KIND_LABELS: Record<MediaKind, string> = {
  audio: 'Audio',
  video: 'Video',
};

interface FailureText {
  /** A few words for the item's row. */
  summary: string;
  title: string;
  nextStep: string;
}

export function describeFailure(
  reason: FailureReason,
  kind: MediaKind,
): FailureText {
  const noun = kind === 'video' ? 'video' : 'song';
  switch (reason) {
    case 'protected':
      return {
        summary: 'Copy-protected',
        title: `This ${noun} is copy-protected and can't be felt.`,
        nextStep:
          kind === 'video'
            ? 'Movies bought or rented from a store are locked. Your own videos and music files work.'
            : 'Songs from a streaming app are locked. Your own videos and music files work.',
      };
    case 'unsupported':
      return {
        summary: 'Format not supported',
        title: "Tunefelt can't read this file.",
        nextStep:
          'It is damaged, or its format is not supported. Try an MP4, MOV, M4A, MP3, WAV or AIFF file.',
      };
    case 'noAudio':
      return {
        summary: 'No sound',
        title: `This ${kind === 'video' ? 'video' : 'file'} has no sound to feel.`,
        nextStep:
          'It has no audio track. Choose one that was recorded with sound.',
      };
    case 'tooLong':
      return {
        summary: 'Too long',
        title: `This ${noun} is too long.`,
        nextStep:
          'The limit is 60 minutes. Cut it into shorter parts, then import each part.',
      };
    case 'storage':
      return {
        summary: 'Not enough space',
        title: "There isn't enough space on this phone.",
        nextStep:
          'Delete some songs, videos or apps. Then import this file again.',
      };
  }
}

/** Describes the analysis state in a few words. */
export function describeState(
  item: MediaItem,
  progress: ImportProgress | undefined,
): string {
  if (item.failureReason) {
    return describeFailure(item.failureReason, item.kind).summary;
  }
  if (progress?.phase === 'analysing') {
    return `Analysing ${progress.percent}%`;
  }
  if (item.analysisState !== 'ready') {
    return progress?.phase === 'copying' ? 'Copying' : 'Waiting';
  }
  const remainingMs = item.durationMs - item.lastPositionMs;
  return getPlayedFraction(item) > 0
    ? `Ready · ${formatDuration(remainingMs)} left`
    : 'Ready';
}

/** Returns 0 unless playback stopped at least a second from both ends. */
export function getPlayedFraction({
  lastPositionMs,
  durationMs,
}: MediaItem): number {
  const distanceToEndsMs = Math.min(
    lastPositionMs,
    durationMs - lastPositionMs,
  );
  return distanceToEndsMs >= 1000 ? lastPositionMs / durationMs : 0;
}
