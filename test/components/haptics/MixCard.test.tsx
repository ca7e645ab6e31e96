import {act, screen} from '@testing-library/react-native';
import {darkPalette} from '@/theme/palettes';
import {playHaptics} from '../../hooks/haptics/renderHaptics';
import {adjustSlider, advanceTime} from '../../support/renderApp';

const VARYING_ANALYSIS = {getFrame: timeMs => ({main: (timeMs % 1000) / 1000})};

function getColumn(label) {
  return screen.getByRole('progressbar', {name: `${label} level`});
}

function countSegments(label, color) {
  return getColumn(label).queryAll(
    element => element.props.jestAnimatedStyle?.value.backgroundColor === color,
  ).length;
}

it('shows each layer after the mix', async () => {
  await playHaptics(300);
  expect(getColumn('Bass')).toHaveTextContent('Bass40');
  expect(getColumn('Voice')).toHaveTextContent('Voice30');
});

it('gives screen readers the same number', async () => {
  await playHaptics(300);
  expect(getColumn('Bass')).toHaveAccessibilityValue({
    min: 0,
    max: 100,
    now: 40,
  });
});

it('lights one segment for every ten points', async () => {
  await playHaptics(100);
  expect(countSegments('Bass', darkPalette.bass)).toBe(4);
});

it('shows a tap and then fades it', async () => {
  await playHaptics(540);
  expect(countSegments('Taps', darkPalette.text)).toBe(8);
  await advanceTime(300);
  expect(countSegments('Taps', darkPalette.text)).toBe(4);
});

it('reads Voice 0 with the slider at 0', async () => {
  await playHaptics(300);
  await adjustSlider('Voice / Bass', -5);
  await advanceTime(250);
  expect(getColumn('Voice')).toHaveAccessibilityValue({now: 0});
  expect(getColumn('Bass')).toHaveAccessibilityValue({now: 80});
});

it('reads 0 as soon as playback pauses', async () => {
  const {clock} = await playHaptics(300);
  await act(() => clock.stop());
  expect(getColumn('Bass')).toHaveAccessibilityValue({now: 0});
});

it('does not re-render its screen during playback', async () => {
  const {onRender} = await playHaptics(100, {analysis: VARYING_ANALYSIS});
  onRender.mockClear();
  await advanceTime(1000);
  expect(onRender).not.toHaveBeenCalled();
});

it('renders its numbers four times in 20 ticks', async () => {
  const {onCommit} = await playHaptics(100, {analysis: VARYING_ANALYSIS});
  onCommit.mockClear();
  for (let tickIndex = 0; tickIndex < 20; tickIndex++) {
    await advanceTime(50);
  }
  expect(onCommit).toHaveBeenCalledTimes(4);
});
