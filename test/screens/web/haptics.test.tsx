import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  adjustSlider,
  advanceTime,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  getHapticsSwitch,
  openPage,
  openPageWithTrack,
  openVibratingPage,
  submitAddress,
  TRACK_TEXT,
} from '../../support/webTab';

const TIP = 'This site has haptics';

function getRunningLayerSharpness(hapticEngine) {
  const runningEvents = hapticEngine
    .getPlayedEvents()
    .filter(event => event.points && event.endMs > performance.now());
  return Object.fromEntries(
    runningEvents.map(event => [event.layer, event.points[0].sharpness]),
  );
}

describe('the switch', () => {
  it('is disabled on a page without a track', async () => {
    await openPage();

    expect(getHapticsSwitch()).toBeDisabled();
    expect(screen.getByText('This page has no haptics.')).toBeOnTheScreen();
  });

  it('is disabled, with a message, when the track cannot be parsed', async () => {
    const {webBrowser} = await openPage();

    await act(() => webBrowser.declareTrack('<html>'));

    expect(getHapticsSwitch()).toBeDisabled();
    expect(
      screen.getByText("This site's haptics couldn't be loaded."),
    ).toBeOnTheScreen();
  });

  it('is disabled, without a tip, on a phone without a haptic engine', async () => {
    const {webBrowser} = await renderApp(
      createFakePlatform({supportsHaptics: false}),
    );
    await pressControl('Look around anyway');
    await pressControl('Web', 'tab');
    await submitAddress('films.example');
    await act(() => webBrowser.commitPage());

    await act(() => webBrowser.declareTrack(TRACK_TEXT));

    expect(getHapticsSwitch()).toBeDisabled();
    expect(
      screen.getByText("This phone can't play vibrations."),
    ).toBeOnTheScreen();
    expect(screen.queryByText(TIP)).toBeNull();
  });

  it('stays on for the next page of the same site', async () => {
    const {webBrowser} = await openVibratingPage();

    await act(() =>
      webBrowser.commitPage({url: 'https://films.example/next/'}),
    );
    await act(() => webBrowser.declareTrack(TRACK_TEXT));

    expect(getHapticsSwitch()).toBeChecked();
  });

  it('is off again on another origin', async () => {
    const {webBrowser, hapticEngine} = await openVibratingPage();

    await act(() => webBrowser.commitPage({url: 'https://ads.films.example/'}));
    await act(() => webBrowser.declareTrack(TRACK_TEXT));
    await advanceTime(500);

    expect(getHapticsSwitch()).not.toBeChecked();
    expect(screen.getByText(TIP)).toBeOnTheScreen();
    expect(hapticEngine.isVibrating()).toBe(false);
  });

  it('stops glowing when the media pauses', async () => {
    const {webBrowser} = await openVibratingPage();

    await act(() => webBrowser.pauseMedia());

    expect(screen.queryByTestId('haptics-glow')).toBeNull();
  });
});

it('does not repeat a dismissed tip on the same site', async () => {
  const {webBrowser} = await openPageWithTrack();

  await pressControl('Dismiss');
  await act(() => webBrowser.declareTrack(TRACK_TEXT));

  expect(screen.queryByText(TIP)).toBeNull();
});

describe('vibration', () => {
  it('plays a deep rumble and a crisp buzz at once', async () => {
    const {hapticEngine} = await openVibratingPage();

    expect(getRunningLayerSharpness(hapticEngine)).toEqual({
      bass: expect.closeTo(0.1),
      main: expect.closeTo(0.9),
    });
  });

  it('is rumble alone with the mix at 0', async () => {
    const {hapticEngine} = await openVibratingPage();

    await adjustSlider('Buzz / Rumble', -5);
    await advanceTime(300);

    expect(Object.keys(getRunningLayerSharpness(hapticEngine))).toEqual([
      'bass',
    ]);
  });

  it('taps in time with the media after a seek', async () => {
    const {webBrowser, hapticEngine} = await openVibratingPage();
    await act(() => webBrowser.pauseMedia());
    const resumeTimeMs = performance.now();

    await act(() => webBrowser.playMedia(29400));
    await advanceTime(1000);

    const taps = hapticEngine
      .getPlayedEvents()
      .filter(event => event.type === 'transient');
    expect(taps.map(tap => tap.startMs - resumeTimeMs)).toEqual([600]);
  });

  it('keeps the screen awake', async () => {
    const {setKeepAwake} = await openVibratingPage();

    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it.each([
    ['the switch is turned off', () => pressControl('Haptics', 'switch')],
    ['another tab opens', () => pressControl('Library', 'tab')],
    ['Desktop session opens', () => pressControl('Desktop session')],
    ['the page closes', () => pressControl('Back')],
    ['the media pauses', ({webBrowser}) => act(() => webBrowser.pauseMedia())],
    [
      'the app leaves the foreground',
      ({appState}) => act(() => appState.setState({isForeground: false})),
    ],
  ])('stops when %s', async (_, interruptPlayback) => {
    const platform = await openVibratingPage();
    const interruptionTimeMs = performance.now();

    await interruptPlayback(platform);
    await advanceTime(1000);

    const endTimesMs = platform.hapticEngine
      .getPlayedEvents()
      .map(event => event.endMs);
    expect(Math.max(...endTimesMs)).toBe(interruptionTimeMs);
  });
});

it("pauses the page's media when another tab opens", async () => {
  const {webBrowser} = await openPage();

  await pressControl('Library', 'tab');

  expect(webBrowser.handle.sendCommand).toHaveBeenLastCalledWith({
    type: 'pauseMedia',
  });
});
