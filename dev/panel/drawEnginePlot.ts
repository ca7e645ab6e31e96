import type {HapticEvent} from '@/haptics/engineTypes';
import {darkPalette} from '@/theme/palettes';
import {fontFamilies} from '@/theme/typography';
import type {EngineCall} from '../haptics/EngineCallLog';

export const PLOT_WIDTH = 560;
export const PLOT_HEIGHT = 300;
const PAST_MS = 3000;
const FUTURE_MS = 1000;
const LANE_HEIGHT = 64;

// A one-motor engine receives everything mixed into the main lane.
const LANES = {
  main: {baseline: 96, color: darkPalette.voice},
  taps: {baseline: 192, color: darkPalette.text},
  bass: {baseline: 288, color: darkPalette.bass},
};

function getPlotX(timeFromNowMs: number): number {
  return ((timeFromNowMs + PAST_MS) / (PAST_MS + FUTURE_MS)) * PLOT_WIDTH;
}

function drawEvent(
  context: CanvasRenderingContext2D,
  event: HapticEvent,
  callTimeFromNowMs: number,
): void {
  const startMs = callTimeFromNowMs + event.delayMs;
  const {baseline, color} =
    LANES[event.type === 'transient' ? 'taps' : event.layer];
  context.fillStyle = color;
  if (event.type === 'transient') {
    context.fillRect(
      getPlotX(startMs),
      baseline,
      3,
      -event.intensity * LANE_HEIGHT,
    );
    return;
  }
  context.beginPath();
  context.moveTo(getPlotX(startMs), baseline);
  event.points.forEach(point =>
    context.lineTo(
      getPlotX(startMs + point.offsetMs),
      baseline - point.intensity * LANE_HEIGHT,
    ),
  );
  context.lineTo(
    getPlotX(startMs + event.points[event.points.length - 1].offsetMs),
    baseline,
  );
  context.fill();
}

/** Replays `calls` in order: `play` draws its events, and `stop` erases everything after it. */
export function drawEnginePlot(
  context: CanvasRenderingContext2D,
  calls: EngineCall[],
  nowMs: number,
): void {
  context.clearRect(0, 0, PLOT_WIDTH, PLOT_HEIGHT);
  for (const {method, timeMs, events} of calls) {
    if (method === 'stop') {
      context.clearRect(
        Math.max(0, getPlotX(timeMs - nowMs)),
        0,
        PLOT_WIDTH,
        PLOT_HEIGHT,
      );
    }
    events.forEach(event => drawEvent(context, event, timeMs - nowMs));
  }
  context.fillStyle = darkPalette.secondaryText;
  context.fillRect(getPlotX(0), 0, 2, PLOT_HEIGHT);
  context.font = `22px ${fontFamilies.regular}`;
  Object.entries(LANES).forEach(([name, {baseline}]) =>
    context.fillText(name, 16, baseline - LANE_HEIGHT - 4),
  );
}
