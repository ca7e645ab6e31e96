import {useStore} from 'zustand';
import {usePlatform} from '@/platform/PlatformContext';

export function useIsForeground(): boolean {
  return useStore(usePlatform().appState, state => state.isForeground);
}
