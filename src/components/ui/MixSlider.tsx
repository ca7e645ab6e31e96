import type {ReactElement} from 'react';
import {LAYER_LABELS, type LayerLabelSet} from '@/theme/layerLabels';
import {useTheme} from '@/theme/ThemeContext';
import {AppText} from './AppText';
import {ValueSlider, type SliderValueProps} from './ValueSlider';

interface MixSliderProps extends SliderValueProps {
  labelSet: LayerLabelSet;
}

/** 0 is the low layer alone (Bass or Rumble); 100 is the high layer alone (Voice or Buzz). */
export function MixSlider({
  labelSet,
  ...sliderProps
}: MixSliderProps): ReactElement {
  const {colors} = useTheme();
  const {bass, main} = LAYER_LABELS[labelSet];
  return (
    <ValueSlider
      {...sliderProps}
      label={`${main} / ${bass}`}
      minimum={0}
      maximum={100}
      adjustStep={10}
      trackColors={[colors.bass, colors.voice]}
      formatValue={value => `${main} ${value}, ${bass} ${100 - value}`}
      renderHeader={value => (
        <>
          <AppText
            variant="caption"
            weight="semibold"
            color="secondaryText"
            isCompact>
            <AppText variant="caption" weight="semibold" color="bass" isCompact>
              {bass}
            </AppText>
            {` ${100 - value}`}
          </AppText>
          <AppText
            variant="caption"
            weight="semibold"
            color="secondaryText"
            isCompact>
            {`${value} `}
            <AppText
              variant="caption"
              weight="semibold"
              color="voice"
              isCompact>
              {main}
            </AppText>
          </AppText>
        </>
      )}
    />
  );
}
