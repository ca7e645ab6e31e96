import {usePlatform} from '@/platform/PlatformContext';
import {getItemFiles, resolveStoragePath} from '@/services/library/itemFiles';
import type {MediaItem} from '@/types/media';

interface MediaUris {
  mediaUri: string;
  /** Absent when the item has no cover or video frame. */
  thumbnailUri?: string;
}

export function useMediaUris(item: MediaItem): MediaUris {
  const {fileSystem, bundledAssets} = usePlatform();
  return {
    mediaUri: item.isSample
      ? bundledAssets.getMediaUri('sample.m4a')
      : resolveStoragePath(fileSystem, item.sourceUri),
    thumbnailUri: item.hasThumbnail
      ? getItemFiles(fileSystem, item.id).thumbnailUri
      : undefined,
  };
}
