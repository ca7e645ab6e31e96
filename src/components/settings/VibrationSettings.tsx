import {useState, type ReactElement} from 'react';
import {FeelingGuideSheet} from '@/components/help/FeelingGuideSheet';
import {ActionRow} from '@/components/ui/ActionRow';
import {MixSlider} from '@/components/ui/MixSlider';
import {RowGroup} from '@/components/ui/RowGroup';
import {SliderRow} from '@/components/ui/SliderRow';
import {useSetting} from '@/hooks/useSetting';
import {IntensitySlider} from './IntensitySlider';

export function VibrationSettings(): ReactElement {
  const [defaultVoiceBass, setDefaultVoiceBass] =
    useSetting('defaultVoiceBass');
  const [defaultMix, setDefaultMix] = useSetting('defaultMix');
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <>
      <RowGroup title="Vibration">
        <IntensitySlider />
        <SliderRow title="Songs and videos start at">
          <MixSlider
            labelSet="voiceBass"
            value={defaultVoiceBass}
            onCommit={setDefaultVoiceBass}
          />
        </SliderRow>
        <SliderRow title="Websites start at">
          <MixSlider
            labelSet="rumbleBuzz"
            value={defaultMix}
            onCommit={setDefaultMix}
          />
        </SliderRow>
        <ActionRow
          icon="help-circle"
          title="What am I feeling?"
          description="Try each kind of vibration"
          hasChevron
          onPress={() => setIsGuideOpen(true)}
        />
      </RowGroup>
      <FeelingGuideSheet
        isOpen={isGuideOpen}
        onClose={() => setIsGuideOpen(false)}
      />
    </>
  );
}
