import type {ReactElement} from 'react';
import {Row, type RowProps} from './Row';
import {SpringPressable} from './SpringPressable';
import {SwitchTrack} from './SwitchTrack';

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <SpringPressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <Row {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </SpringPressable>
  );
}
