import {act, screen} from '@testing-library/react-native';
import {
  openImportedItem,
  openPlayer,
  playFor,
} from '../../support/playerActions';
import {advanceTime, pressControl} from '../../support/renderApp';

async function reopenWithoutFile(fileName) {
  const platform = await openPlayer();
  const {fileSystem, hapticEngine} = platform;
  await pressControl('Close player');
  await fileSystem.deleteEntry(
    fileSystem.listFileUris().find(uri => uri.endsWith(fileName)),
  );
  hapticEngine.holdAnalyses();
  await openImportedItem();
  return platform;
}

it('stops the vibration and explains a playback error', async () => {
  const {videoPlayer, hapticEngine} = await openPlayer();
  await playFor(1000);
  await act(videoPlayer.emitError);
  expect(hapticEngine.isVibrating()).toBe(false);
  expect(screen.getByText("This file couldn't be played.")).toBeOnTheScreen();
});

it('continues from the same position after Try again', async () => {
  const {videoPlayer, hapticEngine} = await openPlayer();
  await playFor(3000);
  await act(videoPlayer.emitError);
  await pressControl('Try again');
  await advanceTime(50);
  await playFor(1000);
  expect(videoPlayer.getPositionMs()).toBe(4000);
  expect(hapticEngine.isVibrating()).toBe(true);
});

it('explains a missing media file', async () => {
  await reopenWithoutFile('source.mp3');
  expect(screen.getByText('This file is missing.')).toBeOnTheScreen();
});

it('shows the progress of a rebuilt analysis, and then the Player', async () => {
  const {hapticEngine} = await reopenWithoutFile('analysis.tfha');
  await act(() => hapticEngine.heldAnalyses[0].reportProgress(40));
  expect(screen.getByText('Updating the vibration')).toBeOnTheScreen();
  expect(screen.getByText(/^4\d%$/)).toBeOnTheScreen();

  await act(hapticEngine.heldAnalyses[0].finish);
  await advanceTime(0);
  expect(screen.getByRole('button', {name: 'Play'})).toBeEnabled();
});

it('explains why an analysis could not be rebuilt', async () => {
  const {hapticEngine} = await reopenWithoutFile('analysis.tfha');
  await act(() => hapticEngine.heldAnalyses[0].fail('storage'));
  await advanceTime(0);
  expect(screen.getByText(/^Free some space/)).toBeOnTheScreen();
});
