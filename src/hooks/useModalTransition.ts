import {useEffect, useEffectEvent, useState} from 'react';
import {
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {animations} from '@/theme/tokens';

// iOS refuses to present a dialog or picker until the previous modal's dismissal has completed.
const NATIVE_DISMISSAL_MS = 50;

type ModalPhase = 'closed' | 'mounted' | 'dismissing';

export interface ModalTransition {
  /** Stays true until the exit animation ends. */
  isMounted: boolean;
  /** 0 when closed, 1 when open. */
  openProgress: SharedValue<number>;
}

/** Animates a modal in and out, then calls `onClosed` once another modal can be presented. */
export function useModalTransition(
  isOpen: boolean,
  onClosed?: () => void,
): ModalTransition {
  const [phase, setPhase] = useState<ModalPhase>('closed');
  const openProgress = useSharedValue(0);
  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  if (isOpen && phase !== 'mounted') {
    setPhase('mounted');
  }

  useEffect(() => {
    if (isOpen) {
      openProgress.set(withSpring(1, animations.slideSpring));
    } else if (phase === 'mounted') {
      openProgress.set(withTiming(0, animations.fade));
      const timer = setTimeout(
        () => setPhase('dismissing'),
        animations.fade.duration,
      );
      return () => clearTimeout(timer);
    } else if (phase === 'dismissing') {
      const timer = setTimeout(() => finishClosing(), NATIVE_DISMISSAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, phase, openProgress]);

  return {isMounted: phase === 'mounted', openProgress};
}
