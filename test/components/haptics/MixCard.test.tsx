import {act, screen} from '@testing-library/react-native';
import {darkPalette} from '@/theme/palettes';
import {playHaptics} from '../../hooks/haptics/renderHaptics';
import {adjustSlider, advanceTime} from '../../support/renderApp';

const VARYING_ANALYSIS = {getFrame: timeMs => ({main: (timeMs % 1000) / 1000})};

function getColumn(label) {
  return screen.getByRole('progressbar', {name: `${label} level`});
}

function listSegmentOpacities(label, color) {
  return getColumn(label)
    .queryAll(
      element =>
        element.props.jestAnimatedStyle?.value.backgroundColor === color,
    )
    .map(element => element.props.jestAnimatedStyle.value.opacity);
}

function countSegments(label, color) {
  return listSegmentOpacities(label, color).filter(opacity => opacity === 1)
    .length;
}

it('gives screen readers the level after the mix', async () => {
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
  expect(countSegments('Voice', darkPalette.voice)).toBe(3);
});

describe('a short note between two samples', () => {
  const analysis = {
    getFrame: timeMs => ({main: timeMs >= 50 && timeMs < 100 ? 0.6 : 0}),
  };

  it('lights its segments at once', async () => {
    await playHaptics(90, {analysis});
    expect(listSegmentOpacities('Voice', darkPalette.voice)).toEqual([1, 1, 1]);
  });

  it('leaves dim segments at its peak', async () => {
    await playHaptics(190, {analysis});
    expect(listSegmentOpacities('Voice', darkPalette.voice)).toEqual([
      0.5, 0.5, 0.5,
    ]);
  });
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

it('renders its accessibility values four times in 20 ticks', async () => {
  const {onCommit} = await playHaptics(100, {analysis: VARYING_ANALYSIS});
  onCommit.mockClear();
  for (let tickIndex = 0; tickIndex < 20; tickIndex++) {
    await advanceTime(50);
  }
  expect(onCommit).toHaveBeenCalledTimes(4);
});
