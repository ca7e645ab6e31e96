import type {HapticEvent} from '@/haptics/engineTypes';

// At least 8 minutes of continuous playback.
const MAX_CALL_COUNT = 10000;

export interface EngineCall {
  method: 'play' | 'stop';
  /** From `performance.now()`. */
  timeMs: number;
  events: HapticEvent[];
}

/** The most recent calls that the engine received. */
export class EngineCallLog {
  private readonly calls: EngineCall[] = [];

  recordCall(method: EngineCall['method'], events: HapticEvent[]): void {
    this.calls.push({method, timeMs: performance.now(), events});
    if (this.calls.length > MAX_CALL_COUNT) {
      this.calls.shift();
    }
  }

  getCalls(sinceMs: number = 0): EngineCall[] {
    return this.calls.slice(
      this.calls.findLastIndex(call => call.timeMs < sinceMs) + 1,
    );
  }
}
