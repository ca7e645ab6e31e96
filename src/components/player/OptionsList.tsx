import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {IntensitySlider} from '@/components/settings/IntensitySlider';
import {ActionRow} from '@/components/ui/ActionRow';
import {RowGroup} from '@/components/ui/RowGroup';
import {SegmentedRow} from '@/components/ui/SegmentedRow';
import {SwitchRow} from '@/components/ui/SwitchRow';
import type {PlayerMode, PlayerSheetName} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useSetting} from '@/hooks/useSetting';

const TAP_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'strong', label: 'Strong only'},
  {value: 'off', label: 'Off'},
] as const;

const RATE_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5].map(value => ({
  value,
  label: `${value}×`,
}));

interface OptionsListProps {
  session: PlayerSession;
  mode: PlayerMode;
  onOpenSheet(sheetName: PlayerSheetName): void;
}

/** The content of the options sheet. */
export function OptionsList({
  session: {playback, captions},
  mode,
  onOpenSheet,
}: OptionsListProps): ReactElement {
  const [tapFilter, setTapFilter] = useSetting('tapFilter');
  const rate = useStore(playback.state, state => state.rate);

  return (
    <>
      <RowGroup fill="tonalFill">
        <IntensitySlider />
        <SegmentedRow
          title="Taps"

          options={TAP_OPTIONS}
          value={tapFilter}
          onChange={setTapFilter}
        />
        <SegmentedRow
          title="Speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={value => playback.setRate(value)}
        />
      </RowGroup>
      <RowGroup fill="tonalFill">
        <ActionRow
          icon="message-square"
          title="Captions and lyrics"
          value={captions.selectedOption.label}
          hasChevron
          onPress={() => onOpenSheet('captions')}
        />
        <ActionRow
          icon="help-circle"
          title="What am I feeling?"
          hasChevron
          onPress={() => onOpenSheet('feelingGuide')}
        />
        <SwitchRow
          icon="activity"
          title="Debug overlay"
          isOn={mode.isDebugVisible}
          onChange={mode.setIsDebugVisible}
        />
      </RowGroup>
    </>
  );
}
