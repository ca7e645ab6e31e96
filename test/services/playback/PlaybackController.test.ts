import {createStore} from 'zustand/vanilla';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {MediaClock} from '@/haptics/MediaClock';
import {
  PlaybackController,
  SEEK_TIMEOUT_MS,
} from '@/services/playback/PlaybackController';

const MEDIA = {durationMs: 60_000, textTracks: []};

function createPlayback(options = {}) {
  const clock = new MediaClock(CLOCK_FEEDS.none);
  const appState = createStore(() => ({isForeground: true}));
  const view = {seekTo: jest.fn()};
  const playback = new PlaybackController({
    clock,
    appState,
    isPlayable: true,
    durationMs: 59_000,
    startPositionMs: 0,
    ...options,
  });
  playback.attachView(view);
  const unsubscribe = playback.subscribeToAppState();
  const getStatus = () => playback.state.getState().status;
  return {playback, clock, appState, view, unsubscribe, getStatus};
}

function startPlayback(options) {
  const context = createPlayback(options);
  context.playback.handleLoad(MEDIA);
  context.playback.play();
  context.playback.handlePlaybackStart();
  return context;
}

beforeEach(() => jest.useFakeTimers());

describe('loading', () => {
  it('runs the clock only once the player has started', () => {
    const {playback, clock} = createPlayback();
    playback.play();
    playback.handleLoad(MEDIA);
    expect(clock.isRunning()).toBe(false);
    playback.handlePlaybackStart();
    expect(clock.isRunning()).toBe(true);
  });

  it('seeks to the start position', () => {
    const {playback, view} = createPlayback({startPositionMs: 20_000});
    playback.handleLoad(MEDIA);
    expect(view.seekTo.mock.calls).toEqual([[20_000]]);
  });

  it.each([0, NaN, Infinity])('ignores the duration %d', durationMs => {
    const {playback} = createPlayback();
    playback.handleLoad({...MEDIA, durationMs});
    expect(playback.state.getState().durationMs).toBe(59_000);
  });

  it('returns to the same position, paused, when reloaded after an error', () => {
    const {playback, view, getStatus} = startPlayback();
    jest.advanceTimersByTime(5000);
    playback.handleError();
    playback.reloadMedia();
    playback.handleLoad(MEDIA);
    expect(view.seekTo).toHaveBeenLastCalledWith(5000);
    expect(getStatus()).toBe('paused');
  });
});

describe('playing', () => {
  it('does not play when isPlayable is false', () => {
    expect(startPlayback({isPlayable: false}).getStatus()).toBe('paused');
  });

  it('stops the clock synchronously on pause', () => {
    const {playback, clock} = startPlayback();
    playback.pause();
    expect(clock.isRunning()).toBe(false);
  });

  it('starts from an advancing position when no start is reported', () => {
    const {playback, clock} = createPlayback();
    playback.handleLoad(MEDIA);
    playback.play();
    playback.handlePosition({positionMs: 40, capturedAtMs: performance.now()});
    jest.advanceTimersByTime(100);
    expect(clock.getPositionMs()).toBe(140);
  });

  it('moves to the position at which the player really paused', () => {
    const {playback, clock} = startPlayback();
    jest.advanceTimersByTime(1000);
    playback.pause();
    playback.handlePosition({
      positionMs: 1040,
      capturedAtMs: performance.now(),
    });
    jest.advanceTimersByTime(1000);
    expect(clock.getPositionMs()).toBe(1040);
  });

  it('holds the clock during buffering', () => {
    const {playback, clock} = startPlayback();
    playback.handleBufferingChange(true);
    jest.advanceTimersByTime(700);
    playback.handleBufferingChange(false);
    jest.advanceTimersByTime(100);
    expect(clock.getPositionMs()).toBe(100);
  });

  it('runs the clock at the selected rate', () => {
    const {playback, clock} = startPlayback();
    playback.setRate(0.5);
    jest.advanceTimersByTime(1000);
    expect(clock.getPositionMs()).toBe(500);
  });
});

describe('seeking', () => {
  it('holds the clock at the target until the seek completes', () => {
    const {playback, clock} = startPlayback();
    playback.seekTo(30_000);
    jest.advanceTimersByTime(200);
    playback.handleSeekComplete();
    jest.advanceTimersByTime(100);
    expect(clock.getPositionMs()).toBe(30_100);
  });

  it('resumes after the timeout when no completion is reported', () => {
    const {playback, clock} = startPlayback();
    playback.seekTo(0);
    jest.advanceTimersByTime(SEEK_TIMEOUT_MS);
    expect(clock.isRunning()).toBe(true);
  });

  it.each([
    ['before the seek', 500, false],
    ['at the target', 30_000, false],
    ['just after the target', 30_040, true],
  ])('handles a position %s', (_, positionMs, isRunningExpected) => {
    const {playback, clock} = startPlayback();
    playback.seekTo(30_000);
    playback.handlePosition({positionMs, capturedAtMs: performance.now()});
    expect(clock.isRunning()).toBe(isRunningExpected);
  });

  it('adds up skips that are still pending', () => {
    const {playback, view} = startPlayback();
    playback.seekBy(10_000);
    playback.seekBy(10_000);
    expect(view.seekTo).toHaveBeenLastCalledWith(20_000);
  });

  it('stops a backward skip at 0', () => {
    const {playback, view} = startPlayback();
    playback.seekBy(-10_000);
    expect(view.seekTo).toHaveBeenLastCalledWith(0);
  });

  it('ends on a skip past the end', () => {
    const {playback, getStatus} = startPlayback({startPositionMs: 55_000});
    playback.seekBy(10_000);
    expect(getStatus()).toBe('ended');
  });
});

describe('after the end', () => {
  it('plays again from 0', () => {
    const {playback, view, getStatus} = startPlayback();
    playback.handleEnd();
    playback.play();
    expect(view.seekTo).toHaveBeenLastCalledWith(0);
    expect(getStatus()).toBe('playing');
  });

  it('ignores a repeated end event during the restart', () => {
    const {playback, getStatus} = startPlayback();
    playback.handleEnd();
    playback.play();
    playback.handleEnd();
    expect(getStatus()).toBe('playing');
  });

  it('stays paused after a seek', () => {
    const {playback, getStatus} = startPlayback();
    playback.handleEnd();
    playback.seekBy(-10_000);
    expect(getStatus()).toBe('paused');
  });

  it('restarts by itself when repeating', () => {
    const {playback, clock} = startPlayback();
    playback.setRepeating(true);
    jest.advanceTimersByTime(MEDIA.durationMs);
    playback.handleEnd();
    playback.handleSeekComplete();
    jest.advanceTimersByTime(100);
    expect(clock.getPositionMs()).toBe(100);
  });
});

describe('app state', () => {
  it('stays paused after a return to the foreground', () => {
    const {appState, getStatus} = startPlayback();
    appState.setState({isForeground: false});
    appState.setState({isForeground: true});
    expect(getStatus()).toBe('paused');
  });

  it('does not play in the background', () => {
    const {playback, appState, getStatus} = createPlayback();
    appState.setState({isForeground: false});
    playback.play();
    expect(getStatus()).toBe('paused');
  });

  it('pauses on unsubscription', () => {
    const {unsubscribe, clock} = startPlayback();
    unsubscribe();
    expect(clock.isRunning()).toBe(false);
  });
});
