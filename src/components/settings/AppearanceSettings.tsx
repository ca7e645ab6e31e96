import type {ReactElement} from 'react';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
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
      <Row
        icon="moon"
        title="Theme"
        trailing={
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        }
      />
      <CaptionSizeRow />
    </RowGroup>
  );
}
