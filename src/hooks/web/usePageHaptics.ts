import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useHapticPlayback} from '@/hooks/haptics/useHapticPlayback';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {useSetting} from '@/hooks/useSetting';
import type {BrowserSession} from '@/services/web/BrowserSession';
import type {TrackStatus} from '@/services/web/PageBridge';

interface PageHapticsControls {
  status: TrackStatus | 'noEngine';
  isOn: boolean;
  isVibrating: boolean;
  isTipVisible: boolean;
  mix: number;
  setIsOn(isOn: boolean): void;
  setLiveMix(mix: number): void;
  commitMix(mix: number): void;
  dismissTip(): void;
}

/** Plays the page's track while the switch is on and the Web tab is visible. */
export function usePageHaptics(session: BrowserSession): PageHapticsControls {
  const {store, clock} = session.bridge;
  const state = useStore(store);
  const isPageLoading = useStore(session.store, page => page.loadProgress < 1);
  const {supportsHaptics} = useDeviceCheck();
  const [defaultMix] = useSetting('defaultMix');
  const isFocused = useIsFocused();

  const trackStatus =
    state.trackStatus === 'none' && isPageLoading
      ? 'loading'
      : state.trackStatus;
  const status = supportsHaptics ? trackStatus : 'noEngine';
  const isOn = status === 'ready' && state.isOn;
  const mix = state.mix ?? defaultMix;
  const playback = useHapticPlayback({
    timeline: state.timeline,
    clock,
    mix,
    isEnabled: isOn && isFocused,
    followsOutputRoute: true,
    followsMuteSetting: false,
  });

  return {
    status,
    isOn,
    isVibrating: playback.isRunning,
    isTipVisible: status === 'ready' && !state.isTipDismissed,
    mix,
    setIsOn: value => store.setState({isOn: value, isTipDismissed: true}),
    setLiveMix: playback.setLiveMix,
    commitMix: value => store.setState({mix: value}),
    dismissTip: () => store.setState({isTipDismissed: true}),
  };
}
