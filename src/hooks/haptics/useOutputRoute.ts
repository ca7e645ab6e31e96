import {useEffect, useState} from 'react';
import type {OutputRoute} from '@/haptics/engineTypes';
import {usePlatform} from '@/platform/PlatformContext';

export function useOutputRoute(): OutputRoute {
  const {hapticEngine} = usePlatform();
  const [route, setRoute] = useState(() => hapticEngine.getOutputRoute());
  useEffect(
    () => hapticEngine.subscribeToOutputRoute(setRoute),
    [hapticEngine],
  );
  return route;
}
