import type {ControlPoint, HapticLayer} from '@/haptics/engineTypes';
import {isStrongTap} from '@/haptics/mixing';
import {
  MAX_SEGMENT_MS,
  MIN_SEGMENT_MS,
  type BuildRequest,
  type BuildResult,
  type TimedEvent,
} from './builderTypes';
import type {LevelCurve} from './LevelCurve';
import {createLayerCurve} from './mixedCurves';
import {mapLevelToIntensity} from './responseCurves';
import {INTENSITY_TOLERANCE, simplifyCurve} from './simplifyCurve';

// Clipping can leave less of a segment than a motor can play.
const MIN_EVENT_MS = 5;

function findSegmentEndMs(
  {taps}: BuildRequest,
  curve: LevelCurve,
  startMs: number,
): number {
  const splitTap = taps.find(
    tap => tap.timeMs >= startMs + MIN_SEGMENT_MS && isStrongTap(tap),
  );
  const splitMs = Math.min(
    splitTap?.timeMs ?? Infinity,
    startMs + MAX_SEGMENT_MS,
  );
  return curve.findSilenceMs(startMs, splitMs) ?? splitMs;
}

function samplePoints(
  curve: LevelCurve,
  startMs: number,
  endMs: number,
): ControlPoint[] {
  const createPoint = (timeMs: number, frameOffset: number): ControlPoint => ({
    offsetMs: Math.round(timeMs - startMs),
    intensity: mapLevelToIntensity(curve.getLevel(frameOffset)),
    sharpness: curve.getSharpness(frameOffset),
  });
  // The margins of 1 ms keep the rounded offsets strictly increasing.
  const firstInnerOffset = curve.getFrameOffset(startMs + 1) + 1;
  const lastInnerOffset = curve.getFrameOffset(endMs - 1);

  const points = [createPoint(startMs, curve.getFrameOffset(startMs))];
  for (let offset = firstInnerOffset; offset <= lastInnerOffset; offset++) {
    points.push(createPoint(curve.getFrameTimeMs(offset), offset));
  }
  points.push(createPoint(endMs, curve.getFrameOffset(endMs)));
  return points;
}

function buildLayer(
  request: BuildRequest,
  layer: HapticLayer,
): {events: TimedEvent[]; cursorMs: number} {
  const {untilMs} = request;
  const curve = createLayerCurve(request, layer);
  const events: TimedEvent[] = [];
  let cursorMs = request.cursors[layer];
  while (cursorMs < untilMs) {
    const startMs = curve.findOnsetMs(cursorMs, untilMs);
    cursorMs =
      startMs < untilMs ? findSegmentEndMs(request, curve, startMs) : untilMs;
    if (cursorMs - startMs >= MIN_EVENT_MS) {
      const points = simplifyCurve(
        samplePoints(curve, startMs, cursorMs),
        INTENSITY_TOLERANCE,
      );
      events.push({type: 'continuous', startMs, layer, points});
    }
  }
  return {events, cursorMs};
}

function buildTransients({taps, gains, untilMs}: BuildRequest): TimedEvent[] {
  return taps
    .filter(tap => tap.timeMs < untilMs)
    .map(tap => ({
      type: 'transient' as const,
      startMs: tap.timeMs,
      intensity: mapLevelToIntensity(gains.taps * tap.strength),
      sharpness: tap.sharpness,
    }))
    .filter(event => event.intensity > 0);
}

/** Builds independent events for the main layer, the bass layer and the taps. */
export function buildLayeredEvents(request: BuildRequest): BuildResult {
  const main = buildLayer(request, 'main');
  const bass = buildLayer(request, 'bass');
  return {
    events: [...buildTransients(request), ...main.events, ...bass.events],
    cursors: {
      main: main.cursorMs,
      bass: bass.cursorMs,
      taps: Math.max(request.cursors.taps, request.untilMs),
    },
  };
}
