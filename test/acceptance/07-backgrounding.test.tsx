import {act, screen} from '@testing-library/react-native';
import {listEventsSince, openPlayer, playFor} from '../support/playerActions';
import {advanceTime} from '../support/renderApp';

it('pauses when the app leaves the screen, and stays paused on return', async () => {
  const platform = await openPlayer();
  await playFor(1200);

  const leftAtMs = performance.now();
  await act(() => platform.appState.setState({isForeground: false}));
  expect(platform.hapticEngine.isVibrating()).toBe(false);
  await advanceTime(3000);
  await act(() => platform.appState.setState({isForeground: true}));
  await advanceTime(1000);

  expect(listEventsSince(platform, leftAtMs)).toEqual([]);
  expect(platform.videoPlayer.getPositionMs()).toBe(1200);
  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});
