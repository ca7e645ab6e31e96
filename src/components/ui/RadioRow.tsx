import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';
import {SpringPressable} from './SpringPressable';

interface RadioRowProps extends Omit<RowProps, 'trailing'> {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({
  isSelected,
  onSelect,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <SpringPressable
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      onPress={() => onSelect()}>
      <Row
        {...rowProps}
        trailing={isSelected && <Icon name="check" size={20} />}
      />
    </SpringPressable>
  );
}
