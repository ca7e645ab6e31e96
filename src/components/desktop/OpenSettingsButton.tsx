import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {usePlatform} from '@/platform/PlatformContext';
import {showErrorMessage} from '@/services/userMessages';

export function OpenSettingsButton({
  variant,
}: {
  variant?: 'accent' | 'tonal';
}): ReactElement {
  const platform = usePlatform();

  function openSettings(): void {
    platform
      .openSystemSettings()
      .catch(() =>
        showErrorMessage(
          "Settings couldn't be opened.",
          'Open it from your home screen.',
        ),
      );
  }

  return (
    <PillButton
      label="Open Settings"
      variant={variant}
      onPress={openSettings}
    />
  );
}
