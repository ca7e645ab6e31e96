import {render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../../App';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {playFor} from '../../support/playerActions';
import {advanceTime, pressControl} from '../../support/renderApp';

const PLAYED_SECONDS = 4;
// The meter's numbers change 4 times a second and the time once; graph tiles and captions change less often.
const MAX_COMMITS_PER_SECOND = 6;

async function startSample(onRender = () => {}) {
  jest.useFakeTimers();
  const platform = createFakePlatform();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App platform={platform} />
    </Profiler>,
  );
  await advanceTime(0);
  await pressControl('Sample');
  await advanceTime(0);
  await playFor(1000);
  return platform;
}

/** React batches the updates within one call, so each 50 ms tick needs its own. */
async function advanceTickByTick() {
  for (let tickIndex = 0; tickIndex < PLAYED_SECONDS * 20; tickIndex++) {
    await advanceTime(50);
  }
}

it('commits only when a text or a graph tile changes', async () => {
  const onRender = jest.fn();
  await startSample(onRender);
  onRender.mockClear();
  await advanceTickByTick();
  expect(onRender).toHaveBeenCalled();
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(
    PLAYED_SECONDS * MAX_COMMITS_PER_SECOND,
  );
});

it('does not re-render the video view or its ancestors during playback', async () => {
  const {videoPlayer} = await startSample();
  const initialProps = videoPlayer.getProps();
  await advanceTime(PLAYED_SECONDS * 1000);
  expect(videoPlayer.getPositionMs()).toBe(5000);
  expect(videoPlayer.getProps()).toBe(initialProps);
});

// A render of the whole Player delays the events on which the clock starts.
it('does not re-render the Player on a pause, a seek or a start', async () => {
  await startSample();
  const initialProps = screen.getByRole('heading', {name: 'Sample'}).props;
  await pressControl('Pause');
  await pressControl('Skip forward 10 seconds');
  await playFor(100);
  expect(screen.getByRole('heading', {name: 'Sample'}).props).toBe(
    initialProps,
  );
});
