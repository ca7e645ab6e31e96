import {useCallback} from 'react';
import {openAnalysisBytes} from '@/formats/analysisFile';
import type {BundledAssets} from '@/platform/bundledAssets';
import {usePlatform} from '@/platform/PlatformContext';
import type {AnalysisResult} from '@/services/library/MediaLibrary';
import type {MediaItem} from '@/types/media';
import {useAsyncValue} from '@/hooks/useAsyncValue';
import {useImportProgress} from './useImportProgress';
import {useMediaLibrary} from './useMediaLibrary';

type MediaAnalysis =
  | AnalysisResult
  | {status: 'loading'}
  | {status: 'rebuilding'; percent: number};

async function openSampleAnalysis(
  bundledAssets: BundledAssets,
): Promise<AnalysisResult> {
  try {
    const bytes = await bundledAssets.readBytes('sample.tfha');
    return {status: 'ready', analysis: await openAnalysisBytes(bytes)};
  } catch {
    return {status: 'mediaMissing'};
  }
}

/** Opens the item's analysis file, and rebuilds it from the media when it is outdated or damaged. */
export function useMediaAnalysis({id, isSample}: MediaItem): MediaAnalysis {
  const {bundledAssets} = usePlatform();
  const mediaLibrary = useMediaLibrary();
  const progress = useImportProgress(id);
  const result = useAsyncValue(
    useCallback(
      () =>
        isSample
          ? openSampleAnalysis(bundledAssets)
          : mediaLibrary.openAnalysis(id),
      [bundledAssets, mediaLibrary, id, isSample],
    ),
  );

  if (result) {
    return result;
  }
  return progress
    ? {status: 'rebuilding', percent: progress.percent}
    : {status: 'loading'};
}
