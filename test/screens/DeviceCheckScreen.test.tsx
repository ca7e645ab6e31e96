import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {pressControl, renderApp} from '../support/renderApp';

const NOTICE = "This phone can't play vibrations";

it('opens the Library on a phone with a haptic engine', async () => {
  await renderApp();

  expect(screen.getByRole('heading', {name: 'Library'})).toBeOnTheScreen();
});

it('opens the Library after the notice is dismissed', async () => {
  await renderApp(createFakePlatform({supportsHaptics: false}));

  await pressControl('Look around anyway');

  expect(screen.getByRole('heading', {name: 'Library'})).toBeOnTheScreen();
});

it('does not repeat a dismissed notice at the next launch', async () => {
  const platform = await renderApp(
    createFakePlatform({supportsHaptics: false}),
  );
  await pressControl('Look around anyway');
  await screen.unmount();

  await renderApp(platform);

  expect(screen.queryByText(NOTICE)).toBeNull();
});
