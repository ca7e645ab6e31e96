import {render} from '@testing-library/react-native';
import Video from 'react-native-video';
import {NativeVideoView} from '@/native/NativeVideoView';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  SelectedTrackType: {DISABLED: 'disabled', INDEX: 'index'},
}));

/** Returns the props that react-native-video receives. */
async function renderVideoView(props) {
  await render(
    <NativeVideoView uri="file:///clip.mp4" textTrackIndex={null} {...props} />,
  );
  return Video.mock.lastCall[0];
}

it('reports a position in milliseconds with its capture time', async () => {
  const onPosition = jest.fn();
  const videoProps = await renderVideoView({onPosition});

  videoProps.onProgress({currentTime: 1.5, capturedAtMs: 9000});

  expect(onPosition).toHaveBeenCalledWith({
    positionMs: 1500,
    capturedAtMs: 9000,
  });
});

it.each([
  [
    'a video',
    {duration: 2, naturalSize: {width: 800, height: 400}},
    {durationMs: 2000, aspectRatio: 2},
  ],
  [
    'audio of unknown duration',
    {duration: -9.2e15, naturalSize: {}},
    {durationMs: 0},
  ],
])('describes %s on load', async (_, loadData, expected) => {
  const onLoad = jest.fn();
  const videoProps = await renderVideoView({onLoad});

  videoProps.onLoad({...loadData, textTracks: []});

  expect(onLoad).toHaveBeenCalledWith({...expected, textTracks: []});
});

it('selects the embedded text track with index 0', async () => {
  const videoProps = await renderVideoView({textTrackIndex: 0});

  expect(videoProps.selectedTextTrack).toEqual({type: 'index', value: 0});
});

it('reports the loss of audio focus, but not its return', async () => {
  const onInterruption = jest.fn();
  const videoProps = await renderVideoView({onInterruption});

  videoProps.onAudioFocusChanged({hasAudioFocus: true});
  expect(onInterruption).not.toHaveBeenCalled();

  videoProps.onAudioFocusChanged({hasAudioFocus: false});
  expect(onInterruption).toHaveBeenCalledTimes(1);
});

it('reports the start of playback, but not a pause', async () => {
  const onPlaybackStart = jest.fn();
  const videoProps = await renderVideoView({onPlaybackStart});

  videoProps.onPlaybackStateChanged({isPlaying: false});
  expect(onPlaybackStart).not.toHaveBeenCalled();

  videoProps.onPlaybackStateChanged({isPlaying: true});
  expect(onPlaybackStart).toHaveBeenCalledTimes(1);
});

it('reports only the latest of two overlapping seeks', async () => {
  const ref = {current: null};
  const onSeekComplete = jest.fn();
  const videoProps = await renderVideoView({ref, onSeekComplete});
  ref.current.seekTo(10000);
  ref.current.seekTo(20000);

  videoProps.onSeek({seekTime: 10});
  videoProps.onSeek({seekTime: 20});

  expect(onSeekComplete).toHaveBeenCalledTimes(1);
});
