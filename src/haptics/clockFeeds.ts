/** How a source of position samples behaves. */
export interface ClockFeed {
  /** The clock stalls when the reported position has not changed for this long. */
  stallTimeoutMs: number;
  /** For this long after a start, reported positions are less exact than the anchor. */
  settlingMs: number;
}

export const CLOCK_FEEDS = {
  /** AVPlayer, every 50 ms. */
  ios: {stallTimeoutMs: 400, settlingMs: 0},
  /** ExoPlayer, every 50 ms. After a start it is 100–230 ms off for up to 1 s, or moves in 250 ms steps. */
  android: {stallTimeoutMs: 600, settlingMs: 1000},
  /** A page's media element, at least every 250 ms. The page's own scripts can delay a report. */
  webPage: {stallTimeoutMs: 1000, settlingMs: 0},
  /** A desktop, at least every 250 ms. Wi-Fi scans and retransmissions delay reports. */
  desktop: {stallTimeoutMs: 2000, settlingMs: 0},
  /** No samples: the clock runs until it is stopped. */
  none: {stallTimeoutMs: Infinity, settlingMs: 0},
} satisfies Record<string, ClockFeed>;
