import type {Unsubscribe} from '@/types/subscription';
import type {PlaybackController} from './PlaybackController';

// Limits what a crash can lose. Each report writes the whole library.
const REPORT_INTERVAL_MS = 15_000;
// An item that was left this close to either end opens at 0.
const END_MARGIN_MS = 2000;

/** Reports the position at which the item should open next time: periodically, when not playing, and on unsubscription. */
export function subscribeToResumePosition(
  {clock, state}: PlaybackController,
  listener: (positionMs: number) => void,
): Unsubscribe {
  let reportedPositionMs = clock.getPositionMs();

  function reportPosition(): void {
    const positionMs = Math.round(clock.getPositionMs());
    const remainingMs = state.getState().durationMs - positionMs;
    const resumePositionMs =
      Math.min(positionMs, remainingMs) < END_MARGIN_MS ? 0 : positionMs;
    if (resumePositionMs !== reportedPositionMs) {
      reportedPositionMs = resumePositionMs;
      listener(resumePositionMs);
    }
  }

  const timer = setInterval(reportPosition, REPORT_INTERVAL_MS);
  const unsubscribe = clock.subscribe(() => {
    if (state.getState().status !== 'playing') {
      reportPosition();
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
    reportPosition();
  };
}
