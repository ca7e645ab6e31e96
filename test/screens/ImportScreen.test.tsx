import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {listContainerFileNames} from '../support/launchLibrary';
import {importFile, pickFiles, queryRow} from '../support/libraryActions';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';

const EMPTY_HINT = 'Import a song or video to feel it';

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

describe('while a picker is open', () => {
  let platform;
  let settlePicker;

  beforeEach(async () => {
    platform = await renderApp();
    platform.filePickers.pickFromPhotos = () =>
      new Promise(resolve => (settlePicker = resolve));
    await pressControl('From Photos');
  });

  it('shows a waiting state', () => {
    expect(getHeading('Getting your video')).toBeOnTheScreen();
  });

  it('returns to the Library when nothing is picked', async () => {
    await act(async () => settlePicker([]));

    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
  });

  it('shows a failure of the picker', async () => {
    await act(async () => settlePicker(Promise.reject(new Error('ENOSPC'))));

    expect(
      screen.getByText("Tunefelt couldn't get that file."),
    ).toBeOnTheScreen();
  });

  it('discards a file that arrives after Cancel', async () => {
    await pressControl('Cancel');

    settlePicker([platform.filePickers.createFile({name: 'Concert.mov'})]);
    await advanceTime(0);

    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
    expect(listContainerFileNames(platform)).toEqual([]);
  });
});

describe('during an analysis', () => {
  let platform;
  let analysis;

  beforeEach(async () => {
    platform = await renderApp();
    platform.hapticEngine.holdAnalyses();
    await pickFiles(platform, {name: 'Afterglow.mp3'});
    [analysis] = platform.hapticEngine.heldAnalyses;
  });

  async function finishAnalysis() {
    analysis.finish();
    await advanceTime(0);
  }

  it('shows the progress', async () => {
    await act(() => analysis.reportProgress(62));

    expect(screen.getByRole('progressbar')).toHaveTextContent('62%');
  });

  it('fills the bars to the percentage without a delay', async () => {
    const bars = screen.getByRole('progressbar').children.at(-1);
    await fireEvent(bars, 'layout', {nativeEvent: {layout: {width: 100}}});

    await act(() => analysis.reportProgress(62));
    await advanceTime(50);

    expect(bars.children.at(-1)).toHaveAnimatedStyle({
      transform: [{translateX: 62 - 100}],
    });
  });

  it('keeps the screen awake until it ends', async () => {
    expect(platform.setKeepAwake).toHaveBeenLastCalledWith(true);

    await finishAnalysis();

    expect(platform.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('leaves nothing after Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
    expect(listContainerFileNames(platform)).toEqual([]);
  });

  it('continues in the Library and announces its end', async () => {
    await pressControl('Keep importing and go to Library');

    await finishAnalysis();

    expect(queryRow('Afterglow')).toHaveAccessibleName(/Ready$/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Afterglow is ready.',
    );
  });
});

it.each([
  ['protected', 'Song.m4p', "This song is copy-protected and can't be felt."],
  ['unsupported', 'Notes.pdf', "Tunefelt can't read this file."],
  ['noAudio', 'Clip.mp4', 'This video has no sound to feel.'],
  ['tooLong', 'Opera.mp3', 'This song is too long.'],
  ['storage', 'Clip.mp4', "There isn't enough space on this phone."],
])('explains the failure %s', async (probeFailure, name, expected) => {
  const platform = await renderApp();
  platform.hapticEngine.setMedia({probeFailure});

  await pickFiles(platform, {name});

  expect(getHeading(expected)).toBeOnTheScreen();
});

it('removes a failed item on request', async () => {
  const platform = await renderApp();
  platform.hapticEngine.setMedia({probeFailure: 'noAudio'});
  await pickFiles(platform, {name: 'Clip.mp4'});

  await pressControl('Remove from Library');

  expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
});

describe('a file opened from another app', () => {
  it('is imported when it launches the app', async () => {
    const platform = createFakePlatform();
    platform.filePickers.subscribeToOpenedFiles = listener => {
      listener(platform.filePickers.createFile({name: 'Shared.mp3'}));
      return () => {};
    };

    await renderApp(platform);

    expect(getHeading('Shared')).toBeOnTheScreen();
  });

  it('replaces the open Player', async () => {
    const platform = await renderApp();
    await importFile(platform, 'Afterglow.mp3');

    await act(async () =>
      platform.filePickers.openFileFromAnotherApp({name: 'Shared.mp3'}),
    );
    await advanceTime(1000);
    expect(getHeading('Shared')).toBeOnTheScreen();

    await pressControl('Close player');
    expect(getHeading('Library')).toBeOnTheScreen();
  });
});
