import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIsForeground} from '@/hooks/useIsForeground';
import {usePlatform} from '@/platform/PlatformContext';
import {BrowserSession} from '@/services/web/BrowserSession';
import {subscribeToBrowsingDataClear} from '@/services/web/browsingData';

/** Creates the Web tab's session and connects it to the network and the lifecycle. */
export function useBrowserSession(): BrowserSession {
  const {networkState} = usePlatform();
  const [session] = useState(() => new BrowserSession(networkState));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      session.bridge.pauseMedia();
    }
  }, [session, isFocused, isForeground]);

  useEffect(
    () => networkState.subscribe(() => session.handleNetworkChange()),
    [networkState, session],
  );

  useEffect(
    () => subscribeToBrowsingDataClear(() => session.closePage()),
    [session],
  );

  return session;
}
