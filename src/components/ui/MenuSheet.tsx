import {useRef, type ReactElement} from 'react';
import {ActionRow} from './ActionRow';
import {BottomSheet} from './BottomSheet';
import type {GlyphName} from './Icon';
import {RowGroup} from './RowGroup';

export interface MenuAction {
  title: string;
  icon: GlyphName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it can open a dialog or a picker. */
  onSelect(): void;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: MenuAction[];
}

export function MenuSheet({
  isOpen,
  onClose,
  title,
  actions,
}: MenuSheetProps): ReactElement {
  const selectedAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onSelect();
    selectedAction.current = null;
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runSelectedAction}
      title={title}>
      <RowGroup fill="tonalFill">
        {actions.map(action => (
          <ActionRow
            key={action.title}
            title={action.title}
            icon={action.icon}
            isDestructive={action.isDestructive}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
