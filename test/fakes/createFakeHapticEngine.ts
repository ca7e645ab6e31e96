import {createEmitter} from '@/utils/createEmitter';

export function createFakeHapticEngine(
  _fileSystem,
  {supportsHaptics = true} = {},
) {
  const calls = [];
  const engineStates = createEmitter();
  const routeChanges = createEmitter();
  let outputRoute = {kind: 'speaker', latencyMs: 0, isVolumeZero: false};
  return {
    calls,
    supportsHaptics: () => supportsHaptics,
    play: events => {
      calls.push({method: 'play', timeMs: performance.now(), events});
      return true;
    },
    stop: () => {
      calls.push({method: 'stop', timeMs: performance.now(), events: []});
    },
    subscribeToEngineState: engineStates.subscribe,
    emitEngineState: engineStates.emit,
    getOutputRoute: () => outputRoute,
    subscribeToOutputRoute: routeChanges.subscribe,
    setOutputRoute: route => {
      outputRoute = {...outputRoute, ...route};
      routeChanges.emit(outputRoute);
    },
  };
}
