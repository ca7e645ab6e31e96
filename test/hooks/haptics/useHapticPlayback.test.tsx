import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  HELD_NOTE,
  listLayerEvents,
  listStopTimes,
  listTapTimes,
} from '../../haptics/createPlayback';
import {advanceTime} from '../../support/renderApp';
import {playHaptics, renderHaptics} from './renderHaptics';

const EARBUDS = {kind: 'bluetooth', latencyMs: 172};

function listRunningLayers(engine) {
  return engine
    .getPlayedEvents()
    .filter(event => event.endMs > performance.now())
    .map(event => event.layer);
}

describe('lifecycle', () => {
  it.each([
    ['it is disabled', {isEnabled: false}],
    [
      'the phone has no haptic engine',
      {engineOptions: {supportsHaptics: false}},
    ],
  ])('does not use the engine when %s', async (_name, options) => {
    const {engine} = await playHaptics(500, options);
    expect(engine.calls).toEqual([]);
  });

  it('prepares the engine before playback starts', async () => {
    const {engine} = await renderHaptics();
    expect(engine.prepareEngine).toHaveBeenCalled();
  });

  it('stops in the same task as backgrounding', async () => {
    const {platform, engine} = await playHaptics(520);
    await act(() => {
      platform.appState.setState({isForeground: false});
      expect(listStopTimes(engine)).toEqual([520]);
    });
  });

  it('prepares the engine on a return to the app, before Play', async () => {
    const {platform, engine} = await renderHaptics();
    await act(() => platform.appState.setState({isForeground: false}));
    engine.prepareEngine.mockClear();
    await act(() => platform.appState.setState({isForeground: true}));
    expect(engine.prepareEngine).toHaveBeenCalled();
  });

  it('restarts the engine on Play after a return to the app', async () => {
    const {platform, engine, clock} = await playHaptics(500);
    await act(() => {
      platform.appState.setState({isForeground: false});
      clock.stop();
      engine.setRefusing(true);
      engine.emitEngineState('stopped');
      platform.appState.setState({isForeground: true});
    });
    engine.prepareEngine.mockImplementation(() =>
      setTimeout(() => engine.setRefusing(false), 100),
    );

    await act(() => clock.start());
    await advanceTime(150);

    expect(engine.isVibrating()).toBe(true);
  });

  it('stops on unmounting', async () => {
    const {engine} = await playHaptics(500);
    await screen.unmount();
    expect(engine.isVibrating()).toBe(false);
  });

  it('keeps the screen awake only while it runs', async () => {
    const {platform, clock} = await playHaptics(100);
    await act(() => clock.stop());
    expect(platform.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('lets the screen sleep when the keep-awake setting is off', async () => {
    const {platform, settings} = await playHaptics(100);
    await act(() => settings.setState({keepAwake: false}));
    expect(platform.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});

describe('engine ownership', () => {
  it('goes to the playback that started last', async () => {
    const {engine, otherClock} = await playHaptics(500, {analysis: HELD_NOTE});
    await act(() => otherClock.start());
    expect(listRunningLayers(engine)).toEqual(['bass']);
  });

  it('returns when that playback stops', async () => {
    const {engine, otherClock} = await playHaptics(500, {analysis: HELD_NOTE});
    await act(() => otherClock.start());
    await act(() => otherClock.stop());
    expect(listRunningLayers(engine)).toEqual(['main', 'bass']);
  });

  it('protects the owner from a pause of the other playback', async () => {
    const {engine, clock, otherClock} = await playHaptics(500, {
      analysis: HELD_NOTE,
    });
    await act(() => otherClock.start());
    await act(() => clock.stop());
    expect(listRunningLayers(engine)).toEqual(['bass']);
  });
});

describe('settings', () => {
  it('applies the intensity to a note in progress', async () => {
    const {engine, settings} = await playHaptics(500, {analysis: HELD_NOTE});
    await act(() => settings.setState({intensity: 0.4}));
    expect(listLayerEvents(engine).at(-1).points[0].intensity).toBeCloseTo(
      Math.sqrt(0.4 * 0.5 * 0.8),
    );
  });

  it.each([
    [true, [0]],
    [false, [0, 500]],
  ])(
    'with followsTapFilter %s plays the taps %j when taps are switched off',
    async (followsTapFilter, expectedTimes) => {
      const {engine, settings} = await playHaptics(100, {followsTapFilter});
      await act(() => settings.setState({tapFilter: 'off'}));
      await advanceTime(500);
      expect(listTapTimes(engine)).toEqual(expectedTimes);
    },
  );
});

describe('output route', () => {
  it('counts the latency once when earbuds connect during clicks at 120 BPM', async () => {
    const {engine} = await playHaptics(1100);
    // iOS reports one connection several times.
    await act(() => engine.setOutputRoute(EARBUDS));
    await act(() => engine.setOutputRoute(EARBUDS));
    await advanceTime(1100);
    expect(listTapTimes(engine)).toEqual([0, 500, 1000, 1672, 2172]);
  });

  it('is ignored for sound that plays on another device', async () => {
    const {engine} = await playHaptics(100, {followsOutputRoute: false});
    await act(() => engine.setOutputRoute(EARBUDS));
    await advanceTime(600);
    expect(listTapTimes(engine)).toEqual([0, 500]);
  });

  it('keeps its offset when the mute setting does not silence the sound', async () => {
    const {engine, settings} = await playHaptics(100, {
      followsMuteSetting: false,
    });
    await act(() => settings.setState({isMuted: true}));
    await act(() => engine.setOutputRoute(EARBUDS));
    await advanceTime(600);
    expect(listTapTimes(engine)).toEqual([0, 672]);
  });
});

describe('engine problems', () => {
  it.each(['stopped', 'reset'])(
    'resumes a held note unaided after the engine is %s',
    async state => {
      const {engine} = await playHaptics(1000, {analysis: HELD_NOTE});
      await act(() => engine.emitEngineState(state));
      expect(listLayerEvents(engine).map(event => event.startMs)).toEqual([
        0, 1000,
      ]);
    },
  );

  it('shows a failure to start', async () => {
    const {engine} = await playHaptics(100);
    await act(() => engine.emitEngineState('failed'));
    expect(screen.getByText("Vibration couldn't start.")).toBeOnTheScreen();
  });

  it('announces a lasting refusal once', async () => {
    const {engine} = await playHaptics(100);
    AccessibilityInfo.announceForAccessibility.mockClear();
    engine.setRefusing(true);
    await advanceTime(4000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [expect.stringContaining("Vibration couldn't start.")],
    ]);
  });

  it.each([
    ['android', {isPowerSaveEnabled: true}, /Turn off Battery Saver/],
    [
      'android',
      {isSystemVibrationDisabled: true},
      /Turn on Vibration & haptics/,
    ],
    ['ios', {isPowerSaveEnabled: true}, /Turn off Low Power Mode/],
  ])(
    'on %s with %j names the setting and still plays',
    async (operatingSystem, engineOptions, expectedText) => {
      const {engine} = await playHaptics(100, {operatingSystem, engineOptions});
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(engine.isVibrating()).toBe(true);
    },
  );
});
