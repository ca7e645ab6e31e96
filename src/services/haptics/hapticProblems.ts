import type {EngineInfo} from '@/haptics/engineTypes';
import type {SchedulerFailure} from '@/haptics/HapticScheduler';
import type {PlatformServices} from '@/platform/PlatformServices';
import {showErrorMessage} from '@/services/userMessages';

type OperatingSystem = PlatformServices['operatingSystem'];
type Message = [title: string, nextStep: string];

export type BlockingSetting = 'vibrationOff' | 'powerSave';

const FAILURE_MESSAGES: Record<SchedulerFailure, Message> = {
  engineUnavailable: [
    "Vibration couldn't start.",
    'Pause, then play again. If that does not help, restart your phone.',
  ],
  timelineUnreadable: [
    "The vibration couldn't be loaded.",
    'Go back, then open this again.',
  ],
};

const SETTING_MESSAGES: Record<
  OperatingSystem,
  Record<BlockingSetting, Message>
> = {
  android: {
    vibrationOff: [
      'Vibration is off on this phone.',
      'Open Settings, then Sound & vibration. Turn on Vibration & haptics and Media vibration.',
    ],
    powerSave: [
      'Battery Saver can stop vibration.',
      'If you feel nothing, open Settings, then Battery. Turn off Battery Saver.',
    ],
  },
  ios: {
    vibrationOff: [
      'Vibration is off on this phone.',
      'Open Settings, then Accessibility, then Touch. Turn on Vibration.',
    ],
    powerSave: [
      'Low Power Mode can stop vibration.',
      'If you feel nothing, open Settings, then Battery. Turn off Low Power Mode.',
    ],
  },
};

export function findBlockingSetting(
  engineInfo: EngineInfo,
): BlockingSetting | null {
  if (engineInfo.isSystemVibrationDisabled) {
    return 'vibrationOff';
  }
  return engineInfo.isPowerSaveEnabled ? 'powerSave' : null;
}

export function showBlockingSetting(
  setting: BlockingSetting,
  operatingSystem: OperatingSystem,
): void {
  showErrorMessage(...SETTING_MESSAGES[operatingSystem][setting]);
}

export function showSchedulerFailure(failure: SchedulerFailure): void {
  showErrorMessage(...FAILURE_MESSAGES[failure]);
}
