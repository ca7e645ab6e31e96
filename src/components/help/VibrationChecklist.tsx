import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {Row, type RowProps} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {useSensationPlayback} from '@/hooks/useSensationPlayback';
import {usePlatform} from '@/platform/PlatformContext';

const SYSTEM_CHECKS: Record<'ios' | 'android', RowProps[]> = {
  ios: [
    {
      icon: 'smartphone',
      title: 'Turn on Vibration',
      description: 'Settings › Accessibility › Touch',
    },
    {
      icon: 'battery',
      title: 'Turn off Low Power Mode',
      description: 'Settings › Battery',
    },
  ],
  android: [
    {
      icon: 'smartphone',
      title: 'Turn on Media vibration',
      description: 'Settings › Sound & vibration › Vibration & haptics',
    },
    {
      icon: 'battery',
      title: 'Turn off Battery Saver',
      description: 'Settings › Battery',
    },
    {
      icon: 'bell-off',
      title: 'Turn off Do Not Disturb and silent mode',
      description: 'On some phones they stop all vibration',
    },
  ],
};

const COMMON_CHECKS: RowProps[] = [
  {
    icon: 'sliders',
    title: 'Set Intensity to 100%',
    description: "In Tunefelt's Settings tab",
  },
  {
    icon: 'layers',
    title: 'Take off a thick case',
    description: 'Then hold the phone in your palm',
  },
];

export function VibrationChecklist(): ReactElement {
  const {operatingSystem} = usePlatform();
  const {supportsHaptics} = useDeviceCheck();
  const {playingName, playSensation} = useSensationPlayback();
  return (
    <>
      <PillButton
        variant="accent"
        icon="activity"
        label={playingName ? 'Vibrating now' : 'Test the vibration'}
        isDisabled={!supportsHaptics}
        onPress={() => playSensation('motorTest')}
      />
      <RowGroup title="Still nothing? Check these" fill="tonalFill">
        {[...SYSTEM_CHECKS[operatingSystem], ...COMMON_CHECKS].map(check => (
          <Row key={check.title} {...check} />
        ))}
      </RowGroup>
    </>
  );
}
