import type {GlyphName} from '@/components/ui/Icon';
import {MAX_PHONE_COUNT, type OperatingSystem} from '@/formats/desktopMessages';
import type {SessionFailure} from '@/services/desktop/desktopSession';

export type RecoveryAction = 'retry' | 'pairAgain' | 'openSettings';

interface FailureContent {
  icon: GlyphName;
  title: string;
  description: string;
  /** The first is the main action. */
  actions: RecoveryAction[];
}

const FAILURE_CONTENTS: Record<SessionFailure, FailureContent> = {
  noResponse: {
    icon: 'monitor',
    title: "Can't find your computer",
    description:
      'Check that Tunefelt Desktop is running and that both use the same Wi-Fi.',
    actions: ['retry', 'pairAgain'],
  },
  localNetworkDenied: {
    icon: 'lock',
    title: 'Local network access is off',
    description:
      'Tunefelt needs it to reach your computer. Open Settings, choose Permissions and allow Nearby devices.',
    actions: ['openSettings', 'retry'],
  },
  wrongCode: {
    icon: 'key',
    title: 'The code has changed',
    description:
      'Tunefelt Desktop makes a new code each time it starts. Use the code that it shows now.',
    actions: ['pairAgain'],
  },
  rateLimited: {
    icon: 'clock',
    title: 'Too many wrong codes',
    description: 'Wait one minute, then try again.',
    actions: ['retry', 'pairAgain'],
  },
  sessionFull: {
    icon: 'users',
    title: 'This session is full',
    description: `Up to ${MAX_PHONE_COUNT} phones can join. Disconnect one of them, then try again.`,
    actions: ['retry', 'pairAgain'],
  },
  versionMismatch: {
    icon: 'download',
    title: 'An update is needed',
    description:
      'This phone and your computer have different versions of Tunefelt. Update both, then pair again.',
    actions: ['pairAgain'],
  },
};

// On iOS a denied Local Network permission is indistinguishable from an absent host.
const IOS_NO_RESPONSE_CONTENT: FailureContent = {
  ...FAILURE_CONTENTS.noResponse,
  description:
    'Check that Tunefelt Desktop is running and that both use the same Wi-Fi. In Settings, Local Network must be on for Tunefelt.',
  actions: ['retry', 'openSettings', 'pairAgain'],
};

export function describeSessionFailure(
  failure: SessionFailure,
  operatingSystem: OperatingSystem,
): FailureContent {
  return failure === 'noResponse' && operatingSystem === 'ios'
    ? IOS_NO_RESPONSE_CONTENT
    : FAILURE_CONTENTS[failure];
}
