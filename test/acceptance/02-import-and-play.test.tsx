import {screen} from '@testing-library/react-native';
import {pickFiles} from '../support/libraryActions';
import {playFor} from '../support/playerActions';
import {advanceTime, renderApp} from '../support/renderApp';

it('imports an MP3 to 100%, opens Player and vibrates on play', async () => {
  const platform = await renderApp();

  await pickFiles(platform, {name: 'Afterglow.mp3'});

  expect(
    screen.getByRole('progressbar', {name: 'Import progress'}),
  ).toHaveAccessibilityValue({now: 100});

  await advanceTime(500);
  await advanceTime(500);

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  expect(platform.hapticEngine.isVibrating()).toBe(false);

  await playFor(100);

  expect(platform.hapticEngine.isVibrating()).toBe(true);
});
