import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {pressControl, renderApp} from '../support/renderApp';

it('shows the permission message and manual entry when camera access is denied', async () => {
  const platform = createFakePlatform();
  platform.desktopPairing.setCameraAccess('denied');
  await renderApp(platform);

  await pressControl('Web', 'tab');
  await pressControl('Desktop session');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByText(/open Settings.*turn on Camera/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
});
