import {act, renderHook} from '@testing-library/react-native';
import {openAnalysisBytes} from '@/formats/analysisFile';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {MediaClock} from '@/haptics/MediaClock';
import {useGraphTiles} from '@/hooks/player/useGraphTiles';
import {buildAnalysisBytes} from '../../support/buildAnalysisBytes';

async function renderTiles(tapFilter = 'all') {
  const clock = new MediaClock(CLOCK_FEEDS.none);
  const analysis = await openAnalysisBytes(
    buildAnalysisBytes({taps: [{timeMs: 61_000, strength: 1}]}),
  );
  const options = {
    timeline: new HapticTimeline(analysis),
    size: {width: 400, height: 100},
    tapFilter,
  };
  const {result} = await renderHook(() => useGraphTiles(clock, options));
  return async function getTilesAt(positionMs) {
    await act(async () => clock.seek(positionMs));
    return result.current;
  };
}

it('covers the time around the position', async () => {
  const getTilesAt = await renderTiles();
  const tiles = await getTilesAt(61_000);
  expect(tiles.map(tile => tile.viewport.startMs)).toEqual([
    56_000, 60_000, 64_000,
  ]);
  expect(tiles[1].paths.strongTaps).toMatch(/^M100 /);
});

it('reuses the tiles that stay in range', async () => {
  const getTilesAt = await renderTiles();
  const earlierTiles = await getTilesAt(61_000);
  const laterTiles = await getTilesAt(65_000);
  expect(laterTiles[1]).toBe(earlierTiles[2]);
});

it('draws no taps when they are turned off', async () => {
  const getTilesAt = await renderTiles('off');
  const tiles = await getTilesAt(61_000);
  expect(tiles[1].paths.strongTaps).toBe('');
});
