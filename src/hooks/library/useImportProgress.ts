import {useStore} from 'zustand';
import {useAppStores} from '@/hooks/useAppStores';
import type {ImportProgress} from '@/types/library';

/** Returns undefined when the item has no queued or running job. */
export function useImportProgress(mediaId: string): ImportProgress | undefined {
  return useStore(useAppStores().imports, state =>
    state.progressByMediaId.get(mediaId),
  );
}
