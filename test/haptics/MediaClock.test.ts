import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {MediaClock} from '@/haptics/MediaClock';
import {reportPositions} from './createPlayback';

function startClock(feed = CLOCK_FEEDS.ios) {
  jest.useFakeTimers();
  const clock = new MediaClock(feed);
  clock.start();
  return clock;
}

function getErrorMs(clock) {
  return clock.getPositionMs() - performance.now();
}

describe('transport', () => {
  it('extrapolates between samples', () => {
    const clock = startClock();
    jest.advanceTimersByTime(123);
    expect(clock.getPositionMs()).toBe(123);
  });

  it('holds its position while stopped', () => {
    const clock = startClock();
    jest.advanceTimersByTime(100);
    clock.stop();
    jest.advanceTimersByTime(5000);
    expect(clock.getPositionMs()).toBe(100);
  });

  it('ignores samples between a seek and the next start', async () => {
    const clock = startClock();
    clock.seek(60000);
    await reportPositions(clock, 300, nowMs => nowMs);
    clock.start();
    expect(clock.getPositionMs()).toBe(60000);
  });

  it('counts from the capture time of its anchor', () => {
    const clock = startClock();
    clock.stop();
    jest.advanceTimersByTime(100);
    clock.start({positionMs: 5000, capturedAtMs: 20});
    expect(clock.getPositionMs()).toBe(5080);
  });

  it('changes rate without a jump', () => {
    const clock = startClock();
    jest.advanceTimersByTime(100);
    clock.setRate(1.5);
    jest.advanceTimersByTime(100);
    expect(clock.getPositionMs()).toBe(250);
  });

  it('does not notify of a call that changes nothing', () => {
    const clock = startClock();
    const listener = jest.fn();
    clock.subscribe(listener);
    clock.start();
    clock.setRate(1);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('filtering', () => {
  it('ignores a single outlier', async () => {
    const clock = startClock();
    await reportPositions(
      clock,
      550,
      nowMs => nowMs + (nowMs === 500 ? 400 : 0),
    );
    expect(getErrorMs(clock)).toBe(0);
  });

  it('jumps when three samples agree', async () => {
    const clock = startClock();
    await reportPositions(clock, 100, nowMs => nowMs + 90);
    expect(getErrorMs(clock)).toBe(0);
    await reportPositions(clock, 50, nowMs => nowMs + 90);
    expect(getErrorMs(clock)).toBe(90);
  });

  it('does not mistake late delivery for drift', () => {
    const clock = startClock();
    jest.advanceTimersByTime(300);
    [50, 100, 150].forEach(timeMs =>
      clock.addSample({positionMs: timeMs, capturedAtMs: timeMs}),
    );
    expect(getErrorMs(clock)).toBe(0);
  });

  it('ignores samples captured before a seek', () => {
    const clock = startClock();
    jest.advanceTimersByTime(200);
    clock.seek(60000);
    clock.start();
    [50, 100, 150].forEach(timeMs =>
      clock.addSample({positionMs: timeMs, capturedAtMs: timeMs}),
    );
    expect(clock.getPositionMs()).toBe(60000);
  });

  it.each([
    ['is 230 ms off for 1 s', 950, nowMs => nowMs + 230],
    [
      'moves in 250 ms steps for 3 s',
      3000,
      nowMs => nowMs - (nowMs % 250) + 120,
    ],
  ])(
    'keeps its anchor while the Android position %s',
    async (_name, durationMs, getPositionMs) => {
      const clock = startClock(CLOCK_FEEDS.android);
      await reportPositions(clock, durationMs, getPositionMs);
      expect(getErrorMs(clock)).toBe(0);
    },
  );

  it('follows the Android position once it has settled', async () => {
    const clock = startClock(CLOCK_FEEDS.android);
    await reportPositions(clock, 1100, nowMs => nowMs - 130);
    expect(getErrorMs(clock)).toBe(-130);
  });

  it('corrects a large error before the Android position has settled', async () => {
    const clock = startClock(CLOCK_FEEDS.android);
    await reportPositions(clock, 150, nowMs => nowMs + 800);
    expect(getErrorMs(clock)).toBe(800);
  });
});

describe('stalls', () => {
  async function stallClock() {
    const clock = startClock();
    await reportPositions(clock, 2000, nowMs => Math.min(nowMs, 1000));
    return clock;
  }

  it('stops at the last position when the position no longer changes', async () => {
    const clock = await stallClock();
    expect(clock.isRunning()).toBe(false);
    expect(clock.getPositionMs()).toBe(1000);
  });

  it('runs again from the next position that changes', async () => {
    const clock = await stallClock();
    await reportPositions(clock, 50, () => 1020);
    expect(clock.isRunning()).toBe(true);
    expect(clock.getPositionMs()).toBe(1020);
  });

  it('stays stalled when it is started at the same position', async () => {
    const clock = await stallClock();
    clock.start({positionMs: 1000, capturedAtMs: performance.now()});
    expect(clock.isRunning()).toBe(false);
  });

  it('stays stopped after a stop during a stall', async () => {
    const clock = await stallClock();
    clock.stop();
    await reportPositions(clock, 50, () => 1020);
    expect(clock.isRunning()).toBe(false);
  });
});
