import type {ReactElement} from 'react';
import {RowGroup} from '@/components/ui/RowGroup';
import {SegmentedRow} from '@/components/ui/SegmentedRow';
import {useSetting} from '@/hooks/useSetting';
import {CaptionSizeRow} from './CaptionSizeRow';

const THEME_OPTIONS = [
  {value: 'auto', label: 'Auto'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AppearanceSettings(): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  return (
    <RowGroup title="Appearance">
      <SegmentedRow
        icon="moon"
        title="Theme"

        options={THEME_OPTIONS}
        value={theme}
        onChange={setTheme}
      />
      <CaptionSizeRow />
    </RowGroup>
  );
}
