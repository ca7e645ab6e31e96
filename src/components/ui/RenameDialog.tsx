import {useState, type ReactElement} from 'react';
import {Dialog, type DialogProps} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {TextField} from './TextField';

interface RenameFormProps {
  currentName: string;
  maxLength: number;
  /** Receives the trimmed, non-empty name. */
  onRename(name: string): void;
  onClose(): void;
}

export function RenameDialog({
  isOpen,
  title,
  ...formProps
}: DialogProps & RenameFormProps): ReactElement {
  return (
    // An accidental touch outside the dialog must not discard typed text.
    <Dialog
      isOpen={isOpen}
      title={title}
      onClose={formProps.onClose}
      closesOnScrimPress={false}>
      <RenameForm {...formProps} />
    </Dialog>
  );
}

function RenameForm({
  currentName,
  maxLength,
  onRename,
  onClose,
}: RenameFormProps): ReactElement {
  const [name, setName] = useState(currentName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedName = name.trim();

  function submitName(): void {
    setHasSubmitted(true);
    if (trimmedName !== '') {
      onClose();
      onRename(trimmedName);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        errorMessage={
          hasSubmitted && trimmedName === '' ? 'Type a name.' : undefined
        }
        maxLength={maxLength}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <DialogButtons
        confirmLabel="Save"
        onConfirm={submitName}
        onCancel={onClose}
      />
    </>
  );
}
