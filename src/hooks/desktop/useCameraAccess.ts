import {useEffect, useState} from 'react';
import type {CameraAccess} from '@/platform/desktopPairing';
import {usePlatform} from '@/platform/PlatformContext';

export interface CameraAccessState {
  /** Null until the permission prompt is answered. */
  cameraAccess: CameraAccess | null;
  markCameraUnavailable(): void;
}

/** Prompts once, then rereads the permission whenever the user returns, for example from Settings. */
export function useCameraAccess(): CameraAccessState {
  const {desktopPairing, appState} = usePlatform();
  const [cameraAccess, setCameraAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    function storeAccess(pendingAccess: Promise<CameraAccess>): void {
      pendingAccess.then(setCameraAccess, () => setCameraAccess('unavailable'));
    }

    storeAccess(desktopPairing.requestCameraAccess());
    return appState.subscribe(({isForeground}) => {
      if (isForeground) {
        storeAccess(desktopPairing.getCameraAccess());
      }
    });
  }, [desktopPairing, appState]);

  return {
    cameraAccess,
    markCameraUnavailable: () => setCameraAccess('unavailable'),
  };
}
