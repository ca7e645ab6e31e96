import {useEffect, useMemo, useState} from 'react';
import type {HapticTimeline} from '@/haptics/HapticTimeline';
import type {MediaClock} from '@/haptics/MediaClock';
import {filterTaps, type TapFilter} from '@/haptics/mixing';
import type {LayoutSize} from '@/hooks/useLayoutSize';
import {
  buildTimelinePaths,
  GRAPH_MARGIN_MS,
  type GraphViewport,
  type TimelinePaths,
} from '@/utils/timelinePaths';
import {usePositionSelector} from './usePositionSelector';

/** A tile is as wide as the graph. */
export const TILE_DURATION_MS = 4000;

export interface GraphTile {
  viewport: GraphViewport;
  paths: TimelinePaths;
}

interface TileOptions {
  timeline: HapticTimeline;
  size: LayoutSize;
  tapFilter: TapFilter;
}

function getTileIndex(positionMs: number): number {
  return Math.floor(positionMs / TILE_DURATION_MS);
}

async function buildTile(
  tileIndex: number,
  {timeline, size, tapFilter}: TileOptions,
): Promise<GraphTile> {
  const startMs = tileIndex * TILE_DURATION_MS;
  const viewport = {startMs, durationMs: TILE_DURATION_MS, ...size};
  const frames = await timeline.loadRange(
    startMs - GRAPH_MARGIN_MS,
    startMs + TILE_DURATION_MS + GRAPH_MARGIN_MS,
  );
  const taps = filterTaps(frames.taps, tapFilter);
  return {viewport, paths: buildTimelinePaths({...frames, taps}, viewport)};
}

/** The returned function reuses the tiles of its previous call. */
function createTileLoader(
  options: TileOptions,
): (tileIndices: number[]) => Promise<GraphTile[]> {
  let cachedTiles = new Map<number, Promise<GraphTile>>();
  return tileIndices => {
    cachedTiles = new Map(
      tileIndices.map(index => [
        index,
        cachedTiles.get(index) ?? buildTile(index, options),
      ]),
    );
    return Promise.all([...cachedTiles.values()]);
  };
}

/** The tile that holds the position of `clock`, and its two neighbours. */
export function useGraphTiles(
  clock: MediaClock,
  {timeline, size, tapFilter}: TileOptions,
): GraphTile[] {
  const tileIndex = usePositionSelector(clock, getTileIndex);
  const isMeasured = size.width > 0;
  const [tiles, setTiles] = useState<GraphTile[]>([]);
  const loadTiles = useMemo(
    () => createTileLoader({timeline, size, tapFilter}),
    [timeline, size, tapFilter],
  );

  useEffect(() => {
    if (!isMeasured) {
      return;
    }
    let isCurrent = true;
    loadTiles([tileIndex - 1, tileIndex, tileIndex + 1])
      // The scheduler reads the same frames, and shows the failure to the user.
      .catch(() => [])
      .then(loadedTiles => {
        if (isCurrent) {
          setTiles(loadedTiles);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [loadTiles, tileIndex, isMeasured]);

  return tiles;
}
