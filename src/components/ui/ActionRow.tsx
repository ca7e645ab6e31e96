import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';
import {SpringPressable} from './SpringPressable';

interface ActionRowProps extends Omit<RowProps, 'trailing'> {
  onPress(): void;
  /** Marks a row that opens another screen or sheet. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({
  onPress,
  hasChevron,
  isDisabled,
  ...rowProps
}: ActionRowProps): ReactElement {
  const {title, value, description} = rowProps;
  return (
    <SpringPressable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <Row
        {...rowProps}
        trailing={
          hasChevron && (
            <Icon name="chevron-right" size={18} color="secondaryText" />
          )
        }
      />
    </SpringPressable>
  );
}
