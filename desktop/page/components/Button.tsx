import type {ReactElement} from 'react';
import {FeatherIcon, type FeatherIconName} from './FeatherIcon';

export interface ButtonProps {
  label: string;
  icon?: FeatherIconName;
  isAccent?: boolean;
  isDisabled?: boolean;
  onClick(): void;
}

export function Button({
  label,
  icon,
  isAccent,
  isDisabled,
  onClick,
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={isAccent ? 'button accent' : 'button'}
      disabled={isDisabled}
      onClick={() => onClick()}>
      {icon && <FeatherIcon name={icon} />}
      {label}
    </button>
  );
}
