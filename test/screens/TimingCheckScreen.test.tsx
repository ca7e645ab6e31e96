import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {
  adjustSlider,
  advanceTime,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openTimingCheck(platform = createFakePlatform()) {
  await renderApp(platform);
  await pressControl('Settings', 'tab');
  await pressControl('Check the timing');
  await advanceTime(10);
  return platform;
}

/** Plays 3 s and returns the tap times, rounded to 20 ms. */
async function playClicks({hapticEngine}) {
  const startMs = performance.now();
  await pressControl('Start');
  await advanceTime(3000);
  return hapticEngine
    .getPlayedEvents()
    .filter(event => event.type === 'transient')
    .map(event => Math.round((event.startMs - startMs) / 20) * 20);
}

it('taps on each click', async () => {
  const platform = await openTimingCheck();

  expect(await playClicks(platform)).toEqual([500, 1500, 2500]);
});

it('shifts the taps by the manual offset on Bluetooth', async () => {
  const platform = createFakePlatform();
  platform.hapticEngine.setOutputRoute({kind: 'bluetooth', latencyMs: 200});
  await openTimingCheck(platform);

  await pressControl('Bluetooth delay: Manual', 'radio');
  await adjustSlider('Bluetooth delay', 6);

  expect(await playClicks(platform)).toEqual([560, 1560, 2560]);
});

it('explains a failure to read the clicks', async () => {
  const platform = createFakePlatform();
  const {readBytes} = platform.bundledAssets;
  platform.bundledAssets.readBytes = name =>
    name === 'timing.tfha' ? Promise.reject(new Error('EIO')) : readBytes(name);

  await openTimingCheck(platform);

  expect(screen.getByText("The clicks can't be played")).toBeOnTheScreen();
});
