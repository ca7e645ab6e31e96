import type {ReactElement} from 'react';
import {BrandMark} from '@/components/ui/BrandMark';
import {PillButton} from '@/components/ui/PillButton';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';

export function DeviceCheckScreen(): ReactElement {
  const {dismissNotice} = useDeviceCheck();
  return (
    <ScreenContainer
      footer={
        <PillButton label="Look around anyway" onPress={dismissNotice} />
      }>
      <StatusMessage
        illustration={<BrandMark size={112} isMonochrome />}
        title="This phone can't play vibrations"
        description="Tunefelt needs a phone with a haptic engine: an iPhone 8 or later, or an Android phone with a vibration motor. Playback and web haptics are turned off."
      />
    </ScreenContainer>
  );
}
