import {createEmitter} from '@/utils/createEmitter';
import {createFakeMediaAnalyser} from './createFakeMediaAnalyser';

const ENVELOPE_LIMITS = {
  maxPointCount: 128,
  minPointDurationMs: 20,
  maxPointDurationMs: 1000,
  maxDurationMs: 16000,
};

/** Records `play` and `stop` in `calls`. Options other than `supportsHaptics` are fields of `EngineInfo`. */
export function createFakeHapticEngine(
  fileSystem,
  {supportsHaptics = true, ...initialInfo} = {},
) {
  const calls = [];
  const engineStates = createEmitter();
  const routeChanges = createEmitter();
  let outputRoute = {kind: 'speaker', latencyMs: 0, isVolumeZero: false};
  let isRefusing = false;
  let engineInfo = {
    kind: 'layered',
    startLatencyMs: 0,
    hasAmplitudeControl: true,
    envelopeLimits:
      initialInfo.kind === 'envelope' ? ENVELOPE_LIMITS : undefined,
    isPowerSaveEnabled: false,
    isSystemVibrationDisabled: false,
    ...initialInfo,
  };

  return {
    ...createFakeMediaAnalyser(fileSystem),
    supportsHaptics: () => supportsHaptics,
    getEngineInfo: () => engineInfo,
    prepareEngine: jest.fn(),
    play: events => {
      if (!isRefusing) {
        calls.push({method: 'play', timeMs: performance.now(), events});
      }
      return !isRefusing;
    },
    stop: () => {
      calls.push({method: 'stop', timeMs: performance.now(), events: []});
    },
    subscribeToEngineState: engineStates.subscribe,
    getOutputRoute: () => outputRoute,
    subscribeToOutputRoute: routeChanges.subscribe,

    calls,
    getPlayedEvents: () => listPlayedEvents(calls),
    /** Whether an event is running or queued. */
    isVibrating: () =>
      listPlayedEvents(calls).some(event => event.endMs > performance.now()),
    emitEngineState: engineStates.emit,
    /** A refused `play` call returns false and is not recorded. */
    setRefusing: shouldRefuse => {
      isRefusing = shouldRefuse;
    },
    setEngineInfo: info => {
      engineInfo = {...engineInfo, ...info};
    },
    setOutputRoute: route => {
      outputRoute = {...outputRoute, ...route};
      routeChanges.emit(outputRoute);
    },
  };
}

/**
 * Lists events with `startMs` and `endMs` on the `performance.now()` clock.
 * A `stop` call removes the queued events and ends the running ones.
 */
function listPlayedEvents(calls) {
  let playedEvents = [];
  for (const {method, timeMs, events} of calls) {
    if (method === 'stop') {
      playedEvents = playedEvents
        .filter(event => event.startMs < timeMs)
        .map(event => ({...event, endMs: Math.min(event.endMs, timeMs)}));
    }
    for (const event of events) {
      const startMs = timeMs + event.delayMs;
      const endMs = startMs + (event.points?.at(-1).offsetMs ?? 0);
      playedEvents.push({...event, startMs, endMs});
    }
  }
  return playedEvents.sort((first, second) => first.startMs - second.startMs);
}
