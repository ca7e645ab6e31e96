import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from '@/platform/PlatformContext';

/** Replaces the action of Android's back button while `isEnabled` is true. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const platform = usePlatform();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) {
      return platform.subscribeToBackButton(() => handleBack());
    }
  }, [platform, isEnabled]);
}
