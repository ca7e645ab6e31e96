import type {MediaClock} from '@/haptics/MediaClock';
import type {Unsubscribe} from '@/types/subscription';

/** Calls `listener` at once, after each start, stop or seek, and every `intervalMs` while `clock` runs. */
export function subscribeToPosition(
  clock: MediaClock,
  intervalMs: number,
  listener: (positionMs: number) => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportPosition(): void {
    clearTimeout(timer);
    if (clock.isRunning()) {
      timer = setTimeout(reportPosition, intervalMs);
    }
    listener(clock.getPositionMs());
  }

  const unsubscribe = clock.subscribe(reportPosition);
  reportPosition();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
