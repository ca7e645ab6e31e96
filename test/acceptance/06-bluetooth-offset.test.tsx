import {act, screen} from '@testing-library/react-native';
import {
  listTapTimesSince,
  openPlayer,
  playFor,
  selectOption,
} from '../support/playerActions';
import {advanceTime} from '../support/renderApp';

const taps = [500, 1500].map(timeMs => ({timeMs, strength: 1}));

it('shows Bluetooth and shifts the vibration by the reported latency', async () => {
  const platform = await openPlayer({analysis: {taps}});
  const startedAtMs = performance.now();
  await playFor(1000);

  await act(() =>
    platform.hapticEngine.setOutputRoute({kind: 'bluetooth', latencyMs: 172}),
  );
  await advanceTime(1000);

  expect(screen.getByText('Bluetooth')).toBeOnTheScreen();
  expect(listTapTimesSince(platform, startedAtMs)).toEqual([500, 1500 + 172]);
  await selectOption('Debug overlay', 'switch');
  expect(screen.getByLabelText('Schedule shift: +172 ms')).toBeOnTheScreen();
});
