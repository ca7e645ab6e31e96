import {screen, within} from '@testing-library/react-native';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  advanceTime,
  finishTransition,
  pressControl,
  renderApp,
} from '../../support/renderApp';

async function openGuide(platform = createFakePlatform()) {
  await renderApp(platform);
  await pressControl('Settings', 'tab');
  await pressControl('What am I feeling?');
  return platform.hapticEngine;
}

it.each([
  ['Voice and melody', 'main'],
  ['Taps', 'transient'],
  ['Bass', 'bass'],
])('plays "%s" with %s events only', async (title, expectedChannel) => {
  const engine = await openGuide();

  await pressControl(`Feel: ${title}`);
  await advanceTime(2500);

  const channels = engine
    .getPlayedEvents()
    .map(event => event.layer ?? event.type);
  expect([...new Set(channels)]).toEqual([expectedChannel]);
});

it('stops a demonstration when the sheet closes', async () => {
  const engine = await openGuide();
  await pressControl('Feel: Bass');

  await pressControl('Close');
  await finishTransition();

  expect(engine.isVibrating()).toBe(false);
});

it('plays three pulses as the test vibration', async () => {
  const engine = await openGuide();
  await pressControl("I can't feel anything");

  await pressControl('Test the vibration');
  await advanceTime(2500);

  expect(engine.getPlayedEvents()).toHaveLength(3);
});

it.each([
  ['ios', 'Turn off Low Power Mode'],
  ['android', 'Turn off Battery Saver'],
])('names the system settings of %s', async (operatingSystem, expectedText) => {
  await openGuide({...createFakePlatform(), operatingSystem});

  await pressControl("I can't feel anything");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names a blocking system setting above the open sheet', async () => {
  await openGuide(createFakePlatform({isPowerSaveEnabled: true}));

  await pressControl('Feel: Taps');

  const [sheetWindow] = screen.root.queryAll(node => node.type === 'Modal');
  expect(within(sheetWindow).getAllByText(/Low Power Mode/)).not.toHaveLength(
    0,
  );
});
