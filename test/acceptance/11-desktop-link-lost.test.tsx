import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../support/renderApp';
import {setUpDesktopSession} from '../support/setUpDesktopSession';

const desktop = setUpDesktopSession();

it('reads lost and stops vibrating 6 s after the host stops answering', async () => {
  const {hapticEngine} = desktop.platform;
  await renderApp(desktop.platform);
  await pressControl('Web', 'tab');
  await pressControl('Desktop session');
  await desktop.startPlaying();
  expect(hapticEngine.isVibrating()).toBe(true);

  desktop.host.goQuiet();
  await desktop.advanceSession(5500);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  await desktop.advanceSession(500);

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(hapticEngine.isVibrating()).toBe(false);
});
