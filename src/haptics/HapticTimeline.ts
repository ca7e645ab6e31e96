import {
  createSilentFrames,
  FRAME_DURATION_MS,
  getFrameTimeMs,
  type TimelineFrames,
  type TimelineSource,
} from './timelineTypes';

const BLOCK_FRAME_COUNT = 1000;
const BLOCK_DURATION_MS = BLOCK_FRAME_COUNT * FRAME_DURATION_MS;
// About 5 minutes and 400 kB, whatever the duration of the source.
const MAX_CACHED_BLOCK_COUNT = 32;

function copyOverlap(block: TimelineFrames, target: TimelineFrames): void {
  const frameCount = target.mainIntensity.length;
  const shift = block.startFrameIndex - target.startFrameIndex;
  const begin = Math.max(0, -shift);
  const end = frameCount - shift;
  const offset = Math.max(0, shift);
  target.mainIntensity.set(block.mainIntensity.subarray(begin, end), offset);
  target.mainSharpness.set(block.mainSharpness.subarray(begin, end), offset);
  target.bassIntensity.set(block.bassIntensity.subarray(begin, end), offset);

  const startMs = getFrameTimeMs(target, 0);
  const endMs = getFrameTimeMs(target, frameCount);
  target.taps = target.taps.concat(
    block.taps.filter(tap => tap.timeMs >= startMs && tap.timeMs < endMs),
  );
}

function joinBlocks(
  blocks: TimelineFrames[],
  startMs: number,
  endMs: number,
): TimelineFrames {
  const startFrameIndex = Math.floor(startMs / FRAME_DURATION_MS);
  const frameCount = Math.ceil(endMs / FRAME_DURATION_MS) - startFrameIndex;
  const frames = createSilentFrames(startFrameIndex, frameCount);
  blocks.forEach(block => copyOverlap(block, frames));
  return frames;
}

/**
 * Reads a `TimelineSource` by time range through a least-recently-used block cache.
 * A range is widened to whole frames. Frames before 0 or after the end are silent.
 */
export class HapticTimeline {
  readonly durationMs: number;
  private readonly source: TimelineSource;
  /** In order of last use. */
  private readonly cachedBlocks = new Map<number, TimelineFrames>();
  private readonly pendingBlocks = new Map<number, Promise<TimelineFrames>>();

  constructor(source: TimelineSource) {
    this.source = source;
    this.durationMs = source.durationMs;
  }

  /** Returns null when a part of the range is not cached. */
  readRange(startMs: number, endMs: number): TimelineFrames | null {
    const blocks = this.listBlockIndices(startMs, endMs).map(blockIndex =>
      this.getCachedBlock(blockIndex),
    );
    return blocks.every(block => block !== undefined)
      ? joinBlocks(blocks, startMs, endMs)
      : null;
  }

  async loadRange(startMs: number, endMs: number): Promise<TimelineFrames> {
    const blocks = await Promise.all(
      this.listBlockIndices(startMs, endMs).map(
        blockIndex =>
          this.getCachedBlock(blockIndex) ??
          this.pendingBlocks.get(blockIndex) ??
          this.loadBlock(blockIndex),
      ),
    );
    return joinBlocks(blocks, startMs, endMs);
  }

  isRangeCached(startMs: number, endMs: number): boolean {
    return this.listBlockIndices(startMs, endMs).every(blockIndex =>
      this.cachedBlocks.has(blockIndex),
    );
  }

  private listBlockIndices(startMs: number, endMs: number): number[] {
    const blockIndices = [];
    for (
      let blockIndex = Math.max(0, Math.floor(startMs / BLOCK_DURATION_MS));
      blockIndex * BLOCK_DURATION_MS < endMs &&
      blockIndex * BLOCK_DURATION_MS <= this.durationMs;
      blockIndex++
    ) {
      blockIndices.push(blockIndex);
    }
    return blockIndices;
  }

  private getCachedBlock(blockIndex: number): TimelineFrames | undefined {
    const block = this.cachedBlocks.get(blockIndex);
    if (block) {
      this.cacheBlock(blockIndex, block);
    }
    return block;
  }

  private cacheBlock(blockIndex: number, block: TimelineFrames): void {
    this.cachedBlocks.delete(blockIndex);
    this.cachedBlocks.set(blockIndex, block);
    if (this.cachedBlocks.size > MAX_CACHED_BLOCK_COUNT) {
      const [oldestBlockIndex] = this.cachedBlocks.keys();
      this.cachedBlocks.delete(oldestBlockIndex);
    }
  }

  private loadBlock(blockIndex: number): Promise<TimelineFrames> {
    const pendingBlock = this.source
      .readFrames(blockIndex * BLOCK_FRAME_COUNT, BLOCK_FRAME_COUNT)
      .then(block => {
        this.cacheBlock(blockIndex, block);
        return block;
      })
      .finally(() => this.pendingBlocks.delete(blockIndex));
    this.pendingBlocks.set(blockIndex, pendingBlock);
    return pendingBlock;
  }
}
