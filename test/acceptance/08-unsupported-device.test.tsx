import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';

it('shows the notice and disables play on a phone without haptics', async () => {
  const platform = await renderApp(
    createFakePlatform({supportsHaptics: false}),
  );
  expect(
    screen.getByText("This phone can't play vibrations"),
  ).toBeOnTheScreen();

  await pressControl('Look around anyway');
  await pressControl('Sample');
  await advanceTime(100);
  await pressControl('Play');

  expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
  expect(screen.getByText('Playback is turned off')).toBeOnTheScreen();
  expect(platform.videoPlayer.getProps().isPaused).toBe(true);
});
