import {useEffect} from 'react';
import {usePlatform} from '@/platform/PlatformContext';

// The system flag is shared, and an analysis can overlap with playback.
let referenceCount = 0;

/** Keeps the screen on while `isActive` is true in any mounted component. */
export function useKeepAwake(isActive: boolean): void {
  const platform = usePlatform();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    referenceCount += 1;
    platform.setKeepAwake(true);
    return () => {
      referenceCount -= 1;
      platform.setKeepAwake(referenceCount > 0);
    };
  }, [platform, isActive]);
}
