import {usePlatform} from '@/platform/PlatformContext';
import {useOneTimeTip} from './useOneTimeTip';

interface DeviceCheck {
  /** When false, playback and web haptics are disabled. */
  supportsHaptics: boolean;
  isNoticeVisible: boolean;
  dismissNotice(): void;
}

export function useDeviceCheck(): DeviceCheck {
  const supportsHaptics = usePlatform().hapticEngine.supportsHaptics();
  const {isTipVisible, dismissTip} = useOneTimeTip('noHapticEngine');
  return {
    supportsHaptics,
    isNoticeVisible: !supportsHaptics && isTipVisible,
    dismissNotice: dismissTip,
  };
}
