export interface Throttle {
  /** Runs the action now, or at the end of the interval when it ran within that interval. */
  requestRun(): void;
  /** Runs a requested action without waiting for the end of the interval. */
  flush(): void;
  cancel(): void;
}

export function createThrottle(
  action: () => void,
  intervalMs: number,
): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
    isRequested = false;
  }

  function flush(): void {
    const shouldRun = isRequested;
    cancel();
    if (shouldRun) {
      timer = setTimeout(flush, intervalMs);
      action();
    }
  }

  function requestRun(): void {
    isRequested = true;
    if (timer === undefined) {
      flush();
    }
  }

  return {requestRun, flush, cancel};
}
