import {openAnalysisBytes} from '@/formats/analysisFile';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {HapticScheduler} from '@/haptics/HapticScheduler';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {MediaClock} from '@/haptics/MediaClock';
import {createFakeHapticEngine} from '../fakes/createFakeHapticEngine';
import {buildAnalysisBytes} from '../support/buildAnalysisBytes';

export const ENGINE_KINDS = ['layered', 'envelope', 'waveform'];
export const SILENCE = {getFrame: () => ({}), taps: []};
export const HELD_NOTE = {getFrame: () => ({main: 0.8, bass: 0.8}), taps: []};

export async function createTimeline(analysis) {
  return new HapticTimeline(
    await openAnalysisBytes(buildAnalysisBytes(analysis)),
  );
}

/** An enabled scheduler with a stopped clock, on fake timers where `performance.now()` is 0. */
export async function createPlayback({
  analysis = {},
  timeline = undefined,
  engineInfo = {},
  parameters = {},
  feed = CLOCK_FEEDS.none,
} = {}) {
  jest.useFakeTimers();
  const engine = createFakeHapticEngine(null, engineInfo);
  const clock = new MediaClock(feed);
  const onFailure = jest.fn();
  const scheduler = new HapticScheduler({
    engine,
    clock,
    timeline: timeline ?? (await createTimeline(analysis)),
    parameters: {
      mix: 50,
      intensity: 1,
      tapFilter: 'all',
      outputOffsetMs: 0,
      ...parameters,
    },
    onFailure,
  });
  scheduler.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  return {engine, clock, scheduler, onFailure};
}

/** Plays from position 0, so that `performance.now()` equals the media position at rate 1. */
export async function playFor(durationMs, options = {}) {
  const playback = await createPlayback(options);
  playback.clock.setRate(options.rate ?? 1);
  playback.clock.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  return playback;
}

/** Advances time and gives `clock` the sample `getPositionMs(nowMs)` every `intervalMs`. */
export async function reportPositions(
  clock,
  durationMs,
  getPositionMs,
  intervalMs = 50,
) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
    jest.advanceTimersByTime(intervalMs);
    await Promise.resolve();
    const capturedAtMs = performance.now();
    clock.addSample({positionMs: getPositionMs(capturedAtMs), capturedAtMs});
  }
}

export function listTransientTimes(engine) {
  return engine
    .getPlayedEvents()
    .filter(event => event.type === 'transient')
    .map(event => Math.round(event.startMs));
}

export function listLayerEvents(engine, layer = 'main') {
  return engine.getPlayedEvents().filter(event => event.layer === layer);
}

/** Lists the times at which a single motor rises to `minIntensity`. */
export function listPulseTimes(engine, minIntensity = 0.7) {
  const isRamped = engine.getEngineInfo().kind === 'envelope';
  return engine.getPlayedEvents().flatMap(({startMs, endMs, points}) =>
    points.flatMap((point, index) => {
      const previous = points[index - 1] ?? {offsetMs: 0, intensity: 0};
      const offsetMs = isRamped
        ? (previous.offsetMs + point.offsetMs) / 2
        : point.offsetMs;
      const isRising =
        point.intensity >= minIntensity && previous.intensity < minIntensity;
      return isRising && startMs + offsetMs < endMs
        ? [Math.round(startMs + offsetMs)]
        : [];
    }),
  );
}

export function listTapTimes(engine) {
  return engine.getEngineInfo().kind === 'layered'
    ? listTransientTimes(engine)
    : listPulseTimes(engine);
}

export function listStopTimes(engine) {
  return engine.calls
    .filter(call => call.method === 'stop')
    .map(call => call.timeMs);
}
