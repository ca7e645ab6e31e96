import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {animations} from '@/theme/tokens';

// iOS refuses to present a dialog or picker until it has reported the previous modal's dismissal.
// It reports nothing for a modal that it never presented, hence the timeout.
const DISMISSAL_TIMEOUT_MS = Platform.OS === 'ios' ? 500 : 0;

type ModalPhase = 'closed' | 'mounted' | 'dismissing';

export interface ModalTransition {
  isOpen: boolean;
  /** Stays true until the exit animation ends. */
  isMounted: boolean;
  /** 0 when closed, 1 when open. */
  openProgress: SharedValue<number>;
  /** For the modal's `onDismiss`. */
  finishDismissal(): void;
}

/** Animates a modal in and out, then calls `onClosed` once another modal can be presented. */
export function useModalTransition(
  isOpen: boolean,
  onClosed?: () => void,
): ModalTransition {
  const [phase, setPhase] = useState<ModalPhase>('closed');
  const openProgress = useSharedValue(0);

  function finishDismissal(): void {
    if (phase === 'dismissing') {
      setPhase('closed');
      onClosed?.();
    }
  }
  const handleTimeout = useEffectEvent(finishDismissal);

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
      const timer = setTimeout(() => handleTimeout(), DISMISSAL_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, phase, openProgress]);

  return {
    isOpen,
    isMounted: phase === 'mounted',
    openProgress,
    finishDismissal,
  };
}
