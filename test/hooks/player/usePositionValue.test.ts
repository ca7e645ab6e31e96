import {renderHook} from '@testing-library/react-native';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {MediaClock} from '@/haptics/MediaClock';
import {usePositionValue} from '@/hooks/player/usePositionValue';

const FRAME_INTERVAL_MS = 17;

beforeAll(() => jest.useFakeTimers());

async function runClock({durationMs, delayMs = 0}) {
  const clock = new MediaClock(CLOCK_FEEDS.none);
  const {result} = await renderHook(() => usePositionValue(clock, delayMs));
  clock.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  return {clock, position: result.current};
}

it.each([0, 172])(
  'trails a running clock by %i ms, to within a frame',
  async delayMs => {
    const {position} = await runClock({durationMs: 1120, delayMs});
    expect(Math.abs(1120 - delayMs - position.get())).toBeLessThan(
      FRAME_INTERVAL_MS,
    );
  },
);

it('rests at the target of a seek', async () => {
  const {clock, position} = await runClock({durationMs: 500});
  clock.seek(30_000);
  await jest.advanceTimersByTimeAsync(500);
  expect(position.get()).toBe(30_000);
});
