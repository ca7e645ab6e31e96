// About a minute of heartbeats, over which two quartz clocks drift apart by 6 ms at most.
const MAX_ROUND_TRIP_COUNT = 32;

export interface RoundTrip {
  sentAtMs: number;
  hostTimeMs: number;
  receivedAtMs: number;
}

/**
 * Estimates the host's clock minus the phone's clock.
 *
 * 1. The host read its clock between `sentAtMs` and `receivedAtMs`, so each round trip confines
 *    the offset to an interval.
 * 2. The intervals are intersected, which combines the fastest request with the fastest reply.
 * 3. A disjoint interval predates a clock jump, so it and all older ones are ignored.
 * 4. The estimate is the midpoint.
 */
export class ClockOffsetEstimator {
  /** Newest first. */
  private roundTrips: RoundTrip[] = [];
  private offsetMs: number | null = null;

  addRoundTrip(roundTrip: RoundTrip): void {
    this.roundTrips = [roundTrip, ...this.roundTrips].slice(
      0,
      MAX_ROUND_TRIP_COUNT,
    );
    let lowerBoundMs = roundTrip.hostTimeMs - roundTrip.receivedAtMs;
    let upperBoundMs = roundTrip.hostTimeMs - roundTrip.sentAtMs;
    for (const {sentAtMs, hostTimeMs, receivedAtMs} of this.roundTrips) {
      const nextLowerMs = Math.max(lowerBoundMs, hostTimeMs - receivedAtMs);
      const nextUpperMs = Math.min(upperBoundMs, hostTimeMs - sentAtMs);
      if (nextLowerMs > nextUpperMs) {
        break;
      }
      lowerBoundMs = nextLowerMs;
      upperBoundMs = nextUpperMs;
    }
    this.offsetMs = (lowerBoundMs + upperBoundMs) / 2;
  }

  getRoundTripCount(): number {
    return this.roundTrips.length;
  }

  /** Returns null before the first round trip. */
  getOffsetMs(): number | null {
    return this.offsetMs;
  }
}
