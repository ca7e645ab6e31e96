import {MediaError} from '@/types/MediaError';
import type {ImportJob} from './ImportJob';
import type {LibraryPlatform} from './libraryContext';

type AppStateStore = LibraryPlatform['appState'];

// Limits only the interruptions that backgrounding does not explain.
const MAX_FOREGROUND_INTERRUPTIONS = 3;

function waitForForeground(appState: AppStateStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(({isForeground}) => {
      if (isForeground) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Repeats `decode` in the foreground whenever the system suspends the decoder. */
export async function retryInterrupted<Result>(
  appState: AppStateStore,
  job: ImportJob,
  decode: () => Promise<Result>,
): Promise<Result> {
  let foregroundInterruptionCount = 0;
  while (true) {
    job.throwIfCancelled();
    const appStateAtStart = appState.getState();
    try {
      return await decode();
    } catch (error) {
      if (!(error instanceof MediaError && error.reason === 'interrupted')) {
        throw error;
      }
      if (!appState.getState().isForeground) {
        await job.waitUnlessCancelled(waitForForeground(appState));
      } else if (appState.getState() === appStateAtStart) {
        foregroundInterruptionCount += 1;
      }
      if (foregroundInterruptionCount === MAX_FOREGROUND_INTERRUPTIONS) {
        throw error;
      }
    }
  }
}
