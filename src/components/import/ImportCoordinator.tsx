import {useStore} from 'zustand';
import {useImportAnnouncements} from '@/hooks/library/useImportAnnouncements';
import {useOpenedFiles} from '@/hooks/library/useOpenedFiles';
import {useAppStores} from '@/hooks/useAppStores';
import {useKeepAwake} from '@/hooks/useKeepAwake';

/** The parts of importing that do not belong to a screen. Render it once, after the root navigator. */
export function ImportCoordinator(): null {
  const hasActiveJob = useStore(
    useAppStores().imports,
    state => state.progressByMediaId.size > 0,
  );
  // The system suspends decoding when the screen locks.
  useKeepAwake(hasActiveJob);
  useOpenedFiles();
  useImportAnnouncements();
  return null;
}
