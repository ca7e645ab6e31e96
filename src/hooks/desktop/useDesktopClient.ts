import {useEffect, useState} from 'react';
import {usePlatform} from '@/platform/PlatformContext';
import {DesktopClient} from '@/services/desktop/DesktopClient';

/** A client that is connected only while its component is mounted and the app is on screen. */
export function useDesktopClient(): DesktopClient {
  const platform = usePlatform();
  const [client] = useState(() => new DesktopClient(platform));

  useEffect(() => {
    const unsubscribe = platform.appState.subscribe((state, previousState) => {
      if (!state.isForeground) {
        client.suspend();
      } else if (!previousState.isForeground) {
        client.resume();
      }
    });
    return () => {
      unsubscribe();
      client.reset();
    };
  }, [client, platform]);

  return client;
}
