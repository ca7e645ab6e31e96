import {screen} from '@testing-library/react-native';
import {darkPalette} from '@/theme/palettes';
import {version} from '../../package.json';
import {
  adjustSlider,
  advanceTime,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openSettings(platform?) {
  const launchedPlatform = await renderApp(platform);
  await pressControl('Settings', 'tab');
  return launchedPlatform;
}

async function relaunchToSettings(platform) {
  await advanceTime(0);
  await screen.unmount();
  await openSettings(platform);
}

function getSlider(name) {
  return screen.getByRole('slider', {name});
}

it.each([
  ['Intensity', -2, 80],
  ['Voice / Bass', 3, 80],
  ['Buzz / Rumble', -5, 0],
])(
  'keeps the %s slider after a relaunch',
  async (name, stepCount, expectedValue) => {
    const platform = await openSettings();
    await adjustSlider(name, stepCount);

    await relaunchToSettings(platform);

    expect(getSlider(name)).toHaveAccessibilityValue({now: expectedValue});
  },
);

it('limits intensity to at least 20%', async () => {
  await openSettings();

  await adjustSlider('Intensity', -10);

  expect(getSlider('Intensity')).toHaveAccessibilityValue({now: 20});
});

it('has no Bluetooth offset slider in Auto mode, the default', async () => {
  await openSettings();

  expect(screen.queryByRole('slider', {name: 'Bluetooth delay'})).toBeNull();
});

it('offers -300 to 300 ms in Manual mode', async () => {
  await openSettings();

  await pressControl('Bluetooth delay: Manual', 'radio');

  expect(getSlider('Bluetooth delay')).toHaveAccessibilityValue({
    min: -300,
    max: 300,
    now: 0,
  });
});

it('keeps the keep-awake switch off after a relaunch', async () => {
  const name = 'Keep screen awake during playback';
  const platform = await openSettings();
  await pressControl(name, 'switch');

  await relaunchToSettings(platform);

  expect(screen.getByRole('switch', {name})).not.toBeChecked();
});

it('applies a theme at once', async () => {
  await openSettings();

  await pressControl('Theme: Dark', 'radio');

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: darkPalette.text,
  });
});

it('shows the version of package.json', async () => {
  await openSettings();

  expect(screen.getByText(version)).toBeOnTheScreen();
});

it('shows the full text of a selected licence', async () => {
  await openSettings();
  await pressControl('Licences');

  await pressControl('Atkinson Hyperlegible Next');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
