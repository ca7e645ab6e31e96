import {
  TRACK_FORMAT_VERSION,
  type HapticTrackFile,
} from '@/formats/track/hapticTrack';
import type {ControlPoint} from '@/haptics/engineTypes';
import {
  INTENSITY_TOLERANCE,
  simplifyCurve,
} from '@/haptics/events/simplifyCurve';
import {FRAME_DURATION_MS, type TimelineSource} from '@/haptics/timelineTypes';

interface DetailLevel {
  /** The number of frames that are averaged into one point. */
  windowSize: number;
  tolerance: number;
}

/** Finest first. */
const DETAIL_LEVELS: DetailLevel[] = [
  {windowSize: 1, tolerance: INTENSITY_TOLERANCE},
  {windowSize: 2, tolerance: 0.04},
  {windowSize: 4, tolerance: 0.06},
  ...[8, 12, 16, 24, 32, 64].map(windowSize => ({windowSize, tolerance: 0.1})),
];

function roundLevel(level: number): number {
  return Math.round(level * 100) / 100;
}

function averageWindows(
  intensities: Float32Array,
  windowSize: number,
): Float32Array {
  const means = new Float32Array(Math.floor(intensities.length / windowSize));
  for (let index = 0; index < means.length * windowSize; index++) {
    means[Math.floor(index / windowSize)] += intensities[index] / windowSize;
  }
  return means;
}

/** Simplifies each passage between two silences separately, so that no line vibrates through one. */
function buildCurve(
  intensities: Float32Array,
  {windowSize, tolerance}: DetailLevel,
): HapticTrackFile['buzz'] {
  const means = averageWindows(intensities, windowSize);
  const curve: HapticTrackFile['buzz'] = [];
  let passage: ControlPoint[] = [];
  means.forEach((intensity, index) => {
    const isNearSound =
      intensity > 0 || means[index - 1] > 0 || means[index + 1] > 0;
    if (isNearSound) {
      const centreFrameIndex = index * windowSize + (windowSize - 1) / 2;
      passage.push({
        offsetMs: centreFrameIndex * FRAME_DURATION_MS,
        intensity,
        sharpness: 0,
      });
    }
    if (!isNearSound || index === means.length - 1) {
      for (const point of simplifyCurve(passage, tolerance)) {
        curve.push({t: point.offsetMs, i: roundLevel(point.intensity)});
      }
      passage = [];
    }
  });
  return curve;
}

/** Resolves with the JSON of the most detailed track within `maxSizeBytes`, or with null when none fits. */
export async function exportHapticTrack(
  source: TimelineSource,
  maxSizeBytes: number,
): Promise<string | null> {
  const {durationMs} = source;
  const frames = await source.readFrames(
    0,
    Math.ceil(durationMs / FRAME_DURATION_MS),
  );
  const events = frames.taps.map(tap => ({
    t: tap.timeMs,
    s: roundLevel(tap.strength),
  }));
  for (const detailLevel of DETAIL_LEVELS) {
    // Yields to the event loop, which must keep sending positions to the phones.
    await new Promise(resolve => setTimeout(resolve));
    const json = JSON.stringify({
      version: TRACK_FORMAT_VERSION,
      durationMs,
      rumble: buildCurve(frames.bassIntensity, detailLevel),
      buzz: buildCurve(frames.mainIntensity, detailLevel),
      events,
    } satisfies HapticTrackFile);
    if (json.length <= maxSizeBytes) {
      return json;
    }
  }
  return null;
}

/** The name has no character that needs escaping in a URL path or an HTML attribute. */
export function getTrackFileName(title: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['track'];
  return `${words.join('-')}.haptics.json`;
}
