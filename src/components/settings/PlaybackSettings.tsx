import type {ReactElement} from 'react';
import {ActionRow} from '@/components/ui/ActionRow';
import {RowGroup} from '@/components/ui/RowGroup';
import {SwitchRow} from '@/components/ui/SwitchRow';
import {useSetting} from '@/hooks/useSetting';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {BluetoothDelayRow} from './BluetoothDelayRow';

export function PlaybackSettings({
  onOpenTimingCheck,
}: {
  onOpenTimingCheck(): void;
}): ReactElement {
  const [keepAwake, setKeepAwake] = useSetting('keepAwake');
  const {supportsHaptics} = useDeviceCheck();
  return (
    <RowGroup title="Playback">
      <BluetoothDelayRow />
      <ActionRow
        icon="target"
        title="Check the timing"
        description="Match a flash, a click and a tap"
        hasChevron
        isDisabled={!supportsHaptics}
        onPress={onOpenTimingCheck}
      />
      <SwitchRow
        icon="sun"
        title="Keep screen awake during playback"
        isOn={keepAwake}
        onChange={setKeepAwake}
      />
    </RowGroup>
  );
}
