import {useEffect} from 'react';
import {usePlatform} from '@/platform/PlatformContext';
import type {RecoveryReport} from '@/services/library/recoverLibrary';
import {showErrorMessage} from '@/services/userMessages';
import {PERSISTED_STORE_NAMES, type AppStores} from '@/store/createAppStores';
import type {PersistenceProblem} from '@/store/persistence/createPersistedStore';

function showPersistenceProblem(
  storeName: string,
  problem: PersistenceProblem | null,
): void {
  switch (problem) {
    case 'writeFailed':
      return showErrorMessage(
        "Your last change isn't saved yet.",
        'Free some space on your phone. Tunefelt will try again.',
      );
    case 'unreadable':
      return showErrorMessage(
        `Tunefelt couldn't open your ${storeName}.`,
        'Nothing was deleted. Restart or update Tunefelt before you make changes.',
      );
    case 'quarantined':
      return showErrorMessage(
        `Tunefelt couldn't read your ${storeName}.`,
        storeName === 'library'
          ? 'Your songs and videos are safe. They will be back in a moment.'
          : 'Please set them up again.',
      );
  }
}

function showRecoveryProblem(report: RecoveryReport | null): void {
  if (report === null) {
    showPersistenceProblem('files', 'unreadable');
  } else if (report.abandonedItems.length === 1) {
    showErrorMessage(
      `“${report.abandonedItems[0].title}” wasn't imported.`,
      'Tunefelt closed too early. Please import it again.',
    );
  } else if (report.abandonedItems.length > 1) {
    showErrorMessage(
      `${report.abandonedItems.length} files weren't imported.`,
      'Tunefelt closed too early. Please import them again.',
    );
  }
}

/** Shows storage problems, and retries failed writes when the user leaves or returns to the app. */
export function useStorageMonitor(stores: AppStores | null): void {
  const {appState} = usePlatform();

  useEffect(() => {
    if (!stores) {
      return;
    }
    stores.libraryRecovery.then(showRecoveryProblem);
    const subscriptions = PERSISTED_STORE_NAMES.flatMap(name => {
      const {persistenceStatus, flushState} = stores[name];
      showPersistenceProblem(name, persistenceStatus.getState().problem);
      return [
        appState.subscribe(flushState),
        persistenceStatus.subscribe(({problem}, previous) => {
          if (problem !== previous.problem) {
            showPersistenceProblem(name, problem);
          }
        }),
      ];
    });
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [stores, appState]);
}
