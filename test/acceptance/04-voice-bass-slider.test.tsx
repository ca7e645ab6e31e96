import {screen} from '@testing-library/react-native';
import {listEventsSince, openPlayer, playFor} from '../support/playerActions';
import {adjustSlider, advanceTime} from '../support/renderApp';

function getMeter(name) {
  return screen.getByRole('progressbar', {name});
}

it('leaves only the rumble and the taps when the slider is at 0', async () => {
  const platform = await openPlayer({
    analysis: {getFrame: () => ({main: 0.4, bass: 1})},
  });
  await playFor(1000);
  expect(getMeter('Voice level')).toHaveAccessibilityValue({now: 20});

  const adjustedAtMs = performance.now();
  await adjustSlider('Voice / Bass', -5);
  await advanceTime(1000);

  const channels = listEventsSince(platform, adjustedAtMs).map(
    event => event.layer ?? 'taps',
  );
  expect(new Set(channels)).toEqual(new Set(['bass', 'taps']));
  expect(getMeter('Voice level')).toHaveAccessibilityValue({now: 0});
  expect(getMeter('Bass level')).toHaveAccessibilityValue({now: 100});
});
