import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';

/** Asks before the screen closes on a form that holds typed text. */
export function DiscardEntryDialog({
  hasText,
}: {
  hasText: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasText, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Leave without connecting?"
      message="What you typed will not be kept."
      confirmLabel="Leave"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
