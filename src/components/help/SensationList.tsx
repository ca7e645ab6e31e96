import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {useSensationPlayback} from '@/hooks/useSensationPlayback';
import {SensationGlyph} from './SensationGlyph';

const SENSATION_ROWS = [
  {
    name: 'melody',
    title: 'Voice and melody',
    description: 'Higher notes feel crisper',
  },
  {
    name: 'taps',
    title: 'Taps',
    description: 'Each beat, drum, note and syllable',
  },
  {name: 'bass', title: 'Bass', description: 'A deep, soft rumble'},
] as const;

export function SensationList(): ReactElement {
  const {supportsHaptics} = useDeviceCheck();
  const {playingName, playSensation} = useSensationPlayback();
  return (
    <RowGroup fill="tonalFill">
      {SENSATION_ROWS.map(({name, title, description}) => (
        <Row
          key={name}
          title={title}
          description={description}
          leading={<SensationGlyph name={name} />}
          trailing={
            <PillButton
              label="Feel"
              accessibilityLabel={`Feel: ${title}`}
              variant={playingName === name ? 'accent' : 'tonal'}
              isDisabled={!supportsHaptics}
              onPress={() => playSensation(name)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
