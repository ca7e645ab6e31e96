import {createPointTimelineSource} from '@/haptics/createPointTimelineSource';
import type {TimelineSource} from '@/haptics/timelineTypes';
import {clampValue} from '@/utils/clampValue';
import {TRACK_SHARPNESS, type AhapTrack, type HapticTrack} from './hapticTrack';

/** Rumble becomes the bass layer and buzz the main layer. Frames are computed on demand. */
export function createTrackSource(
  track: HapticTrack | AhapTrack,
): TimelineSource {
  if ('intensityControl' in track) {
    return createAhapSource(track);
  }
  return createPointTimelineSource({
    durationMs: track.durationMs,
    bassIntensity: track.rumble,
    mainIntensity: track.buzz,
    mainSharpness: TRACK_SHARPNESS.buzz,
    taps: track.events,
  });
}

/** Applies the controls to each frame, then splits its intensity between the layers by its sharpness. */
function createAhapSource(track: AhapTrack): TimelineSource {
  const {durationMs} = track;
  const eventSource = createPointTimelineSource({
    durationMs,
    mainIntensity: track.intensity,
    mainSharpness: track.sharpness,
    taps: track.events,
  });
  const controlSource = createPointTimelineSource({
    durationMs,
    mainIntensity: track.intensityControl,
    mainSharpness: track.sharpnessControl,
  });
  return {
    durationMs,
    readFrames: async (startFrameIndex, frameCount) => {
      const frames = await eventSource.readFrames(startFrameIndex, frameCount);
      const controls = await controlSource.readFrames(
        startFrameIndex,
        frameCount,
      );
      for (let index = 0; index < frameCount; index++) {
        const intensity =
          frames.mainIntensity[index] * controls.mainIntensity[index];
        const sharpness =
          frames.mainSharpness[index] + controls.mainSharpness[index];
        const buzzShare = clampValue(sharpness, 0, 1);
        frames.bassIntensity[index] = intensity * (1 - buzzShare);
        frames.mainIntensity[index] = intensity * buzzShare;
      }
      frames.mainSharpness.fill(TRACK_SHARPNESS.buzz);
      return frames;
    },
  };
}
