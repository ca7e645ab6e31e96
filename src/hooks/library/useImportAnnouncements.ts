import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAppStores} from '@/hooks/useAppStores';

/** Tells screen readers and braille displays when an import ends, whichever screen is open. */
export function useImportAnnouncements(): void {
  const {imports, library} = useAppStores();

  useEffect(() => {
    function announceOutcome(mediaId: string): void {
      const item = library.getState().items.find(({id}) => id === mediaId);
      if (item) {
        AccessibilityInfo.announceForAccessibility(
          item.analysisState === 'ready'
            ? `${item.title} is ready.`
            : `${item.title} couldn't be imported.`,
        );
      }
    }

    return imports.subscribe((state, previousState) =>
      [...previousState.progressByMediaId.keys()]
        .filter(mediaId => !state.progressByMediaId.has(mediaId))
        .forEach(announceOutcome),
    );
  }, [imports, library]);
}
