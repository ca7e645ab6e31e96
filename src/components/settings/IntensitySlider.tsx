import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {SliderRow} from '@/components/ui/SliderRow';
import {ValueSlider} from '@/components/ui/ValueSlider';
import {useSetting} from '@/hooks/useSetting';
import {MIN_INTENSITY} from '@/store/settingsStore';

/** The intensity setting as a row of a `RowGroup`. A drag takes effect at once. */
export function IntensitySlider(): ReactElement {
  const [intensity, setIntensity] = useSetting('intensity');

  function setIntensityPercent(percent: number): void {
    setIntensity(percent / 100);
  }

  return (
    <SliderRow>
      <ValueSlider
        label="Intensity"
        value={Math.round(intensity * 100)}
        minimum={MIN_INTENSITY * 100}
        maximum={100}
        step={5}
        adjustStep={10}
        onChange={setIntensityPercent}
        onCommit={setIntensityPercent}
        formatValue={percent => `${percent}%`}
        renderHeader={percent => (
          <>
            <AppText>Intensity</AppText>
            <AppText color="secondaryText">{percent}%</AppText>
          </>
        )}
      />
    </SliderRow>
  );
}
