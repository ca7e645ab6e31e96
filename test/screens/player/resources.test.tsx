import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  openImportedItem,
  openPlayer,
  playFor,
} from '../../support/playerActions';
import {advanceTime, pressControl} from '../../support/renderApp';

/** Returns a function that counts the pending timers and the listeners on `platform`. */
function createResourceCounter({appState, hapticEngine}) {
  let listenerCount = 0;
  for (const [source, methodName] of [
    [appState, 'subscribe'],
    [hapticEngine, 'subscribeToEngineState'],
    [hapticEngine, 'subscribeToOutputRoute'],
  ]) {
    const subscribe = source[methodName];
    source[methodName] = listener => {
      const unsubscribe = subscribe(listener);
      listenerCount += 1;
      return () => {
        unsubscribe();
        listenerCount -= 1;
      };
    };
  }
  return () => ({timerCount: jest.getTimerCount(), listenerCount});
}

async function startPlayback() {
  const platform = createFakePlatform();
  const countResources = createResourceCounter(platform);
  await openPlayer({platform});
  await playFor(1000);
  return countResources;
}

async function interruptPlayback() {
  await pressControl('Skip forward 10 seconds');
  await pressControl('Pause');
  await playFor(1000);
}

async function closePlayer() {
  await pressControl('Close player');
  await advanceTime(1000);
}

it('gains no timer or listener over pauses, seeks and playback', async () => {
  const countResources = await startPlayback();
  await interruptPlayback();
  const initialCounts = countResources();
  for (let cycleIndex = 0; cycleIndex < 2; cycleIndex++) {
    await interruptPlayback();
  }
  expect(countResources()).toEqual(initialCounts);
});

it('gains no timer or listener over repeated opening and closing', async () => {
  const countResources = await startPlayback();
  await closePlayer();
  const initialCounts = countResources();
  for (let cycleIndex = 0; cycleIndex < 2; cycleIndex++) {
    await openImportedItem();
    await playFor(300);
    await closePlayer();
  }
  expect(countResources()).toEqual(initialCounts);
});
