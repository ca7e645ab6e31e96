import {useAppStores} from '@/hooks/useAppStores';
import type {MediaLibrary} from '@/services/library/MediaLibrary';

export function useMediaLibrary(): MediaLibrary {
  return useAppStores().mediaLibrary;
}
