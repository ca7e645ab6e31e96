import {useCallback, useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {usePlatform} from '@/platform/PlatformContext';

const IDLE_TIMEOUT_MS = 3000;

interface FadingControls {
  isVisible: boolean;
  /** Also restarts the timeout. */
  showControls(): void;
  toggleControls(): void;
}

/** Hides idle controls while `isEnabled` is true, except from screen-reader users. */
export function useFadingControls(isEnabled: boolean): FadingControls {
  const isScreenReaderEnabled = useStore(
    usePlatform().accessibilityState,
    state => state.isScreenReaderEnabled,
  );
  const canFade = isEnabled && !isScreenReaderEnabled;
  const [isIdle, setIsIdle] = useState(false);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const showControls = useCallback(() => {
    setIsIdle(false);
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
  }, []);

  useEffect(() => {
    showControls();
    return () => clearTimeout(idleTimer.current);
  }, [canFade, showControls]);

  return {
    isVisible: !canFade || !isIdle,
    showControls,
    toggleControls: isIdle ? showControls : () => setIsIdle(true),
  };
}
