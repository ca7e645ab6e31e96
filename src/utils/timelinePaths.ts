import {clampValue} from './clampValue';

/** The members of `TimelineFrames` that are drawn. */
interface GraphFrames {
  startFrameIndex: number;
  mainIntensity: ArrayLike<number>;
  mainSharpness: ArrayLike<number>;
  bassIntensity: ArrayLike<number>;
  taps: readonly {timeMs: number; strength: number}[];
}

/** Maps `durationMs` of media from `startMs` onto `width`. */
export interface GraphViewport {
  startMs: number;
  durationMs: number;
  width: number;
  height: number;
}

/** SVG path data. Fill `melody` and `bass`; stroke the taps `TAP_STROKE_WIDTH` wide with round caps. */
export interface TimelinePaths {
  melody: string;
  strongTaps: string;
  weakTaps: string;
  bass: string;
}

export const TAP_STROKE_WIDTH = 3;
export const WEAK_TAP_OPACITY = 0.65;
/** Pass frames this far beyond both edges of the viewport, so that adjacent viewports join. */
export const GRAPH_MARGIN_MS = 100;
/** Vertical extent of each layer, as fractions of the height. */
export const GRAPH_LANES = {
  melody: {top: 0.06, bottom: 0.46},
  taps: {top: 0.55, bottom: 0.68},
  bass: {top: 0.74, bottom: 1},
} as const;

const FRAME_DURATION_MS = 10;
const MIN_VISIBLE_INTENSITY = 0.04;
const MIN_STRONG_TAP_STRENGTH = 0.6;
/** As a fraction of the height. */
const MAX_RIBBON_THICKNESS = 0.1;
const RIBBON_CAP_FRAME_COUNT = 4;
const SMOOTHING_RADIUS = 2;
// About 1.5 semitones. A greater step between two frames starts a new ribbon.
const MAX_PITCH_STEP = 0.035;
// The analyser maps this pitch range linearly onto this sharpness range.
const PITCH_RANGE_HZ = {minimum: 80, maximum: 1000};
const MIN_SHARPNESS = 0.2;

interface FrameRun {
  firstIndex: number;
  lastIndex: number;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function getTimeX(timeMs: number, viewport: GraphViewport): number {
  return ((timeMs - viewport.startMs) / viewport.durationMs) * viewport.width;
}

function getFrameX(
  frames: GraphFrames,
  index: number,
  viewport: GraphViewport,
): number {
  const timeMs = (frames.startFrameIndex + index) * FRAME_DURATION_MS;
  return getTimeX(timeMs, viewport);
}

/** 0 to 1 on a logarithmic scale, so that equal musical intervals are equally far apart. */
function getPitchFraction(sharpness: number): number {
  const {minimum, maximum} = PITCH_RANGE_HZ;
  const linearFraction = (sharpness - MIN_SHARPNESS) / (1 - MIN_SHARPNESS);
  const pitchHz =
    minimum + clampValue(linearFraction, 0, 1) * (maximum - minimum);
  return Math.log(pitchHz / minimum) / Math.log(maximum / minimum);
}

function getSmoothedValue(
  values: ArrayLike<number>,
  index: number,
  run: FrameRun,
): number {
  const firstIndex = Math.max(run.firstIndex, index - SMOOTHING_RADIUS);
  const lastIndex = Math.min(run.lastIndex, index + SMOOTHING_RADIUS);
  let sum = 0;
  for (let sumIndex = firstIndex; sumIndex <= lastIndex; sumIndex++) {
    sum += values[sumIndex];
  }
  return sum / (lastIndex - firstIndex + 1);
}

/** Splits the main curve at silences and pitch steps. */
function findMelodyRuns(frames: GraphFrames): FrameRun[] {
  const runs: FrameRun[] = [];
  let previousPitch = 0;
  for (let index = 0; index < frames.mainIntensity.length; index++) {
    if (frames.mainIntensity[index] < MIN_VISIBLE_INTENSITY) {
      continue;
    }
    const pitch = getPitchFraction(frames.mainSharpness[index]);
    const run = runs.at(-1);
    if (
      run?.lastIndex === index - 1 &&
      Math.abs(pitch - previousPitch) <= MAX_PITCH_STEP
    ) {
      run.lastIndex = index;
    } else {
      runs.push({firstIndex: index, lastIndex: index});
    }
    previousPitch = pitch;
  }
  return runs.filter(run => run.lastIndex > run.firstIndex);
}

function buildRibbonPath(
  frames: GraphFrames,
  run: FrameRun,
  viewport: GraphViewport,
): string {
  const {top, bottom} = GRAPH_LANES.melody;
  const upperEdge = [];
  const lowerEdge = [];
  for (let index = run.firstIndex; index <= run.lastIndex; index++) {
    const endDistance = Math.min(index - run.firstIndex, run.lastIndex - index);
    const capDepth = Math.max(
      0,
      1 - (endDistance + 0.25) / RIBBON_CAP_FRAME_COUNT,
    );
    const thickness =
      MAX_RIBBON_THICKNESS *
      getSmoothedValue(frames.mainIntensity, index, run) *
      Math.sqrt(1 - capDepth * capDepth);
    const pitch = getPitchFraction(
      getSmoothedValue(frames.mainSharpness, index, run),
    );
    const centre = bottom - pitch * (bottom - top);
    const x = getFrameX(frames, index, viewport);
    upperEdge.push(formatPoint(x, (centre - thickness / 2) * viewport.height));
    lowerEdge.push(formatPoint(x, (centre + thickness / 2) * viewport.height));
  }
  return `M${upperEdge.concat(lowerEdge.reverse()).join('L')}Z`;
}

function buildTapsPath(
  taps: GraphFrames['taps'],
  viewport: GraphViewport,
): string {
  const {top, bottom} = GRAPH_LANES.taps;
  const centreY = ((top + bottom) / 2) * viewport.height;
  return taps
    .map(({timeMs, strength}) => {
      const x = getTimeX(timeMs, viewport);
      const radius = (strength * (bottom - top) * viewport.height) / 2;
      return `M${formatPoint(x, centreY - radius)}L${formatPoint(x, centreY + radius)}`;
    })
    .join('');
}

function buildBassPath(frames: GraphFrames, viewport: GraphViewport): string {
  const {top, bottom} = GRAPH_LANES.bass;
  const run = {firstIndex: 0, lastIndex: frames.bassIntensity.length - 1};
  const baselineY = bottom * viewport.height;
  const points = [formatPoint(getFrameX(frames, 0, viewport), baselineY)];
  for (let index = 0; index <= run.lastIndex; index++) {
    const intensity = getSmoothedValue(frames.bassIntensity, index, run);
    const y = baselineY - intensity * (bottom - top) * viewport.height;
    points.push(formatPoint(getFrameX(frames, index, viewport), y));
  }
  return `M${points.join('L')}V${baselineY}Z`;
}

/** The melody is a ribbon (height is pitch, thickness is intensity), taps are ticks and bass is an area. */
export function buildTimelinePaths(
  frames: GraphFrames,
  viewport: GraphViewport,
): TimelinePaths {
  const {taps} = frames;
  return {
    melody: findMelodyRuns(frames)
      .map(run => buildRibbonPath(frames, run, viewport))
      .join(''),
    strongTaps: buildTapsPath(
      taps.filter(tap => tap.strength >= MIN_STRONG_TAP_STRENGTH),
      viewport,
    ),
    weakTaps: buildTapsPath(
      taps.filter(tap => tap.strength < MIN_STRONG_TAP_STRENGTH),
      viewport,
    ),
    bass: buildBassPath(frames, viewport),
  };
}
