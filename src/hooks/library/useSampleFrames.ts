import {useCallback} from 'react';
import {FRAME_DURATION_MS, type TimelineFrames} from '@/haptics/timelineTypes';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import {SAMPLE_ITEM} from '@/services/library/sampleItem';
import {useMediaAnalysis} from './useMediaAnalysis';

// A passage in which the drums, the bass and the melody play together.
const EXCERPT = {startMs: 26_300, durationMs: 4600};

/** The frames that the Sample's card draws, or null while they load. */
export function useSampleFrames(): TimelineFrames | null {
  const result = useMediaAnalysis(SAMPLE_ITEM);
  const analysis = result.status === 'ready' ? result.analysis : undefined;
  const readExcerpt = useCallback(
    async () =>
      analysis?.readFrames(
        EXCERPT.startMs / FRAME_DURATION_MS,
        EXCERPT.durationMs / FRAME_DURATION_MS,
      ),
    [analysis],
  );
  return useAsyncValue(readExcerpt) ?? null;
}
