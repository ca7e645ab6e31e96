import {useCallback} from 'react';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import {usePlatform} from '@/platform/PlatformContext';
import {openStoredAnalysis} from '@/services/library/openStoredAnalysis';
import type {MediaItem} from '@/types/media';

/** Returns undefined while the item has no readable analysis. It never starts a rebuild. */
export function useLoudnessOverview({
  id,
  analysisState,
}: MediaItem): number[] | undefined {
  const {fileSystem} = usePlatform();
  const openAnalysis = useCallback(
    async () =>
      analysisState === 'ready' ? openStoredAnalysis(fileSystem, id) : null,
    [fileSystem, id, analysisState],
  );
  return useAsyncValue(openAnalysis)?.loudnessOverview;
}
