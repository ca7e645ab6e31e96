import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useAppStores} from '@/hooks/useAppStores';
import {SAMPLE_ITEM} from '@/services/library/sampleItem';
import {SAMPLE_ID, type MediaItem} from '@/types/media';

/** Returns undefined once the item has been deleted. */
export function useMediaItem(mediaId: string): MediaItem | undefined {
  return useStore(
    useAppStores().library,
    useShallow(state =>
      mediaId === SAMPLE_ID
        ? {...SAMPLE_ITEM, ...state.samplePreferences}
        : state.items.find(item => item.id === mediaId),
    ),
  );
}
