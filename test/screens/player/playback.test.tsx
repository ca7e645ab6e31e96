import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  getSeekBar,
  listEventsSince,
  listTapTimesSince,
  openImportedItem,
  openPlayer,
  playFor,
  reopenPlayer,
  selectOption,
} from '../../support/playerActions';
import {advanceTime, pressControl, renderApp} from '../../support/renderApp';

describe('transport', () => {
  it('starts the Sample at once from its play button', async () => {
    const platform = await renderApp();
    await pressControl('Play Sample');
    await advanceTime(0);
    await advanceTime(2000);
    expect(platform.videoPlayer.getPositionMs()).toBe(2000);
    expect(listTapTimesSince(platform, 0)).not.toEqual([]);
  });

  it('skips 10 seconds either way', async () => {
    const {videoPlayer} = await openPlayer();
    await pressControl('Skip forward 10 seconds');
    await pressControl('Skip forward 10 seconds');
    await pressControl('Skip back 10 seconds');
    expect(videoPlayer.getPositionMs()).toBe(10_000);
  });

  it('plays the same events on Replay after the end', async () => {
    const platform = await openPlayer({durationMs: 2000});
    const firstStartMs = performance.now();
    await playFor(3000);
    const firstEvents = listEventsSince(platform, firstStartMs);
    expect(screen.getByRole('button', {name: 'Play again'})).toBeOnTheScreen();

    const secondStartMs = performance.now() + platform.videoPlayer.seekDelayMs;
    await pressControl('Replay');
    await advanceTime(3000);

    expect(firstEvents).not.toEqual([]);
    expect(listEventsSince(platform, secondStartMs)).toEqual(firstEvents);
  });

  it('keeps vibrating past the end when Repeat is on', async () => {
    const {hapticEngine} = await openPlayer({durationMs: 2000});
    await pressControl('Repeat', 'switch');
    await playFor(3500);
    expect(getSeekBar()).toHaveAccessibilityValue({text: '0:01 of 0:02'});
    expect(hapticEngine.isVibrating()).toBe(true);
  });

  it('keeps the screen awake from Play to Pause, also during a seek', async () => {
    const {setKeepAwake} = await openPlayer();
    setKeepAwake.mockClear();
    await playFor(100);
    await pressControl('Skip forward 10 seconds');
    await advanceTime(100);
    await pressControl('Pause');
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it.each([0.5, 0.75, 1.25, 1.5])('stays in sync at %d×', async rate => {
    const taps = [{timeMs: 300, strength: 1}];
    const platform = await openPlayer({analysis: {taps}});
    await selectOption(`Speed: ${rate}×`, 'radio');
    const startedAtMs = performance.now();
    await playFor(800);
    expect(platform.videoPlayer.getPositionMs()).toBe(800 * rate);
    expect(listTapTimesSince(platform, startedAtMs)).toEqual([300 / rate]);
  });
});

describe('interruptions', () => {
  it('pauses for a call or unplugged headphones, and announces it', async () => {
    const {videoPlayer, hapticEngine} = await openPlayer();
    await playFor(1000);
    await act(videoPlayer.emitInterruption);
    await advanceTime(1000);
    expect(videoPlayer.getPositionMs()).toBe(1000);
    expect(hapticEngine.isVibrating()).toBe(false);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Paused',
    );
  });

  it('stops the vibration and shows a spinner during buffering', async () => {
    const {videoPlayer, hapticEngine} = await openPlayer();
    await playFor(1000);
    await act(() => videoPlayer.setBuffering(true));
    expect(hapticEngine.isVibrating()).toBe(false);
    await advanceTime(500);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('stops the vibration when the Player closes', async () => {
    const {hapticEngine} = await openPlayer();
    await playFor(1000);
    await pressControl('Close player');
    expect(hapticEngine.isVibrating()).toBe(false);
  });

  it('stops the vibration when another app opens a file', async () => {
    const {hapticEngine, filePickers} = await openPlayer();
    await playFor(1000);
    hapticEngine.holdAnalyses();
    await act(() => filePickers.openFileFromAnotherApp({name: 'Other.mp3'}));
    await advanceTime(100);
    expect(hapticEngine.isVibrating()).toBe(false);
  });
});

describe('last position', () => {
  it('is restored when the item opens again', async () => {
    const {videoPlayer} = await openPlayer();
    await playFor(5000);
    await reopenPlayer();
    expect(videoPlayer.getPositionMs()).toBe(5000);
  });

  it('is restored after the app was ended in the background', async () => {
    const platform = await openPlayer();
    await playFor(5000);
    await act(() => platform.appState.setState({isForeground: false}));
    await advanceTime(0);
    // An ended app writes nothing more.
    platform.keyValueStorage.setItem = async () => {};
    await screen.unmount();

    platform.appState.setState({isForeground: true});
    await renderApp(platform);
    await openImportedItem();
    expect(platform.videoPlayer.getPositionMs()).toBe(5000);
  });

  it('is the start once the item has ended', async () => {
    await openPlayer({durationMs: 6000});
    await playFor(7000);
    await reopenPlayer();
    expect(getSeekBar()).toHaveAccessibilityValue({text: '0:00 of 0:06'});
  });
});
