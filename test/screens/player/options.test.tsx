import {act, screen} from '@testing-library/react-native';
import {
  listTapTimesSince,
  openPlayer,
  playFor,
  reopenPlayer,
  selectOption,
} from '../../support/playerActions';
import {adjustSlider, advanceTime, pressControl} from '../../support/renderApp';

describe('output indicator', () => {
  it.each([
    [{kind: 'speaker'}, 'Sound: Speaker, aloud'],
    [{kind: 'headphones'}, 'Sound: Headphones'],
    [{isVolumeZero: true}, 'Sound: Silent, volume 0'],
  ])('describes the route %j as "%s"', async (route, name) => {
    const {hapticEngine} = await openPlayer();
    await act(() => hapticEngine.setOutputRoute(route));
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('mutes the sound and remembers it', async () => {
    const {videoPlayer} = await openPlayer();
    await pressControl('Sound: Speaker, aloud');
    await reopenPlayer();
    expect(videoPlayer.getProps().isMuted).toBe(true);
    expect(screen.getByText('Silent')).toBeOnTheScreen();
  });

  it('does not interrupt the vibration when it mutes', async () => {
    const {hapticEngine} = await openPlayer();
    await playFor(1000);
    hapticEngine.calls.length = 0;
    await pressControl('Sound: Speaker, aloud');
    await advanceTime(1000);
    expect(new Set(hapticEngine.calls.map(call => call.method))).toEqual(
      new Set(['play']),
    );
  });
});

describe('tuning', () => {
  function getMixSlider() {
    return screen.getByRole('slider', {name: 'Voice / Bass'});
  }

  it('remembers Voice / Bass for the item', async () => {
    await openPlayer();
    await adjustSlider('Voice / Bass', 2);
    await reopenPlayer();
    expect(getMixSlider()).toHaveAccessibilityValue({now: 70});
  });

  it('leaves Voice / Bass of other items at the default', async () => {
    await openPlayer();
    await adjustSlider('Voice / Bass', 2);
    await pressControl('Close player');
    await pressControl('Sample');
    expect(getMixSlider()).toHaveAccessibilityValue({now: 50});
  });

  it.each([
    ['All', [300, 600]],
    ['Strong only', [600]],
    ['Off', []],
  ])('plays the taps selected by "%s"', async (label, expectedTimesMs) => {
    const taps = [
      {timeMs: 300, strength: 0.3},
      {timeMs: 600, strength: 0.9},
    ];
    const platform = await openPlayer({analysis: {taps}});
    await selectOption(`Taps: ${label}`, 'radio');
    const startedAtMs = performance.now();
    await playFor(1000);
    expect(listTapTimesSince(platform, startedAtMs)).toEqual(expectedTimesMs);
  });
});

describe('"What am I feeling?"', () => {
  const GUIDE_HEADING = {name: 'What am I feeling?'};

  it('opens from the tip', async () => {
    await openPlayer();
    await pressControl('Learn');
    expect(screen.getByRole('heading', GUIDE_HEADING)).toBeOnTheScreen();
  });

  it.each(['Learn', 'Dismiss'])('is not offered again after %s', async name => {
    await openPlayer();
    await pressControl(name);
    await reopenPlayer();
    expect(screen.queryByText('What am I feeling?')).toBeNull();
  });

  it('opens from the options and pauses playback', async () => {
    const {videoPlayer} = await openPlayer();
    await playFor(500);
    await selectOption('What am I feeling?');
    expect(screen.getByRole('heading', GUIDE_HEADING)).toBeOnTheScreen();
    expect(videoPlayer.getProps().isPaused).toBe(true);
  });
});
