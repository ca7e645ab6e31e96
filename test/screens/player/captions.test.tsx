import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  openPlayer,
  playFor,
  reopenPlayer,
  selectOption,
} from '../../support/playerActions';
import {
  advanceTime,
  finishTransition,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const SRT = `1
00:00:00,000 --> 00:00:02,000
First words

2
00:00:10,000 --> 00:00:12,000
Later words
`;

function openCaptionSheet() {
  return selectOption(/^Captions and lyrics/);
}

async function openPlayerWithCaptions(content = SRT) {
  const platform = await openPlayer({kind: 'video'});
  platform.filePickers.selectFiles({name: 'captions.srt', content});
  await openCaptionSheet();
  await pressControl('Add a file');
  await finishTransition();
  return platform;
}

async function removeCaptionFile() {
  await openCaptionSheet();
  await pressControl('Remove the file');
  await finishTransition();
}

it('names each part of the Sample as it plays', async () => {
  await renderApp();
  await pressControl('Sample');
  await advanceTime(0);
  await playFor(1000);
  expect(screen.getByText('Drums')).toBeOnTheScreen();
});

describe('a caption file', () => {
  it('follows a seek', async () => {
    await openPlayerWithCaptions();
    expect(screen.getByText(/words/)).toHaveTextContent('First words');
    await pressControl('Skip forward 10 seconds');
    expect(screen.getByText(/words/)).toHaveTextContent('Later words');
  });

  it('stays attached to the item', async () => {
    await openPlayerWithCaptions();
    await reopenPlayer();
    expect(screen.getByText('First words')).toBeOnTheScreen();
  });

  it('stays off once turned off', async () => {
    await openPlayerWithCaptions();
    await openCaptionSheet();
    await pressControl('Off', 'radio');
    await reopenPlayer();
    expect(screen.queryByText('First words')).toBeNull();
  });

  it('stays removed once removed', async () => {
    await openPlayerWithCaptions();
    await removeCaptionFile();
    expect(screen.queryByText('First words')).toBeNull();
    await reopenPlayer();
    expect(screen.queryByText('First words')).toBeNull();
  });

  it('is kept, with a message, when its deletion fails', async () => {
    const {fileSystem} = await openPlayerWithCaptions();
    fileSystem.deleteEntry = () => Promise.reject(new Error('EIO'));
    await removeCaptionFile();
    expect(screen.getByText(/couldn't be removed/)).toBeOnTheScreen();
    expect(screen.getByText('First words')).toBeOnTheScreen();
  });

  it('is drawn at the selected size', async () => {
    await openPlayerWithCaptions();
    await openCaptionSheet();
    await pressControl('Caption size: Large', 'radio');
    expect(screen.getByText('First words')).toHaveStyle({fontSize: 22});
  });

  it('is rejected with a message that names the cause', async () => {
    await openPlayerWithCaptions(SRT.replace('10,000', '1O,000'));
    expect(
      screen.getByText("The time on line 6 of this file can't be read."),
    ).toBeOnTheScreen();
  });
});

describe('embedded tracks', () => {
  async function openPlayerWithTracks() {
    const platform = createFakePlatform();
    platform.videoPlayer.textTracks = [
      {index: 0, title: 'English', language: 'en'},
      {index: 1, language: 'de'},
    ];
    await openPlayer({platform, kind: 'video'});
    await act(() => platform.videoPlayer.emitTextCue('<i>Hello</i>'));
    return platform;
  }

  it('shows the first track by default', async () => {
    const {videoPlayer} = await openPlayerWithTracks();
    expect(videoPlayer.getProps().textTrackIndex).toBe(0);
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  it('switches to another track', async () => {
    const {videoPlayer} = await openPlayerWithTracks();
    await openCaptionSheet();
    await pressControl('Track 2 (de)', 'radio');
    expect(videoPlayer.getProps().textTrackIndex).toBe(1);
    expect(screen.queryByText('Hello')).toBeNull();
  });
});
