import {act, screen} from '@testing-library/react-native';
import {adjustSlider, pressControl} from '../support/renderApp';
import {setUpDesktopSession} from '../support/setUpDesktopSession';

const desktop = setUpDesktopSession();

beforeEach(async () => {
  await desktop.openScreen();
  await desktop.startPlaying();
});

const isVibrating = () => desktop.platform.hapticEngine.isVibrating();

async function setForeground(isForeground) {
  await act(() => desktop.platform.appState.setState({isForeground}));
}

async function leaveAndReturn() {
  await setForeground(false);
  await setForeground(true);
  await desktop.advanceSession(500);
}

it('names the computer and what it plays', () => {
  expect(screen.getByText('Living room laptop')).toBeOnTheScreen();
  expect(screen.getByText('Playing “Night tide”')).toBeOnTheScreen();
});

it('stops vibrating when the computer pauses', async () => {
  desktop.host.pause(1000);
  await desktop.advanceSession();

  expect(isVibrating()).toBe(false);
});

it('silences the buzz at the Rumble end of the mix', async () => {
  await adjustSlider('Buzz / Rumble', -5);
  await desktop.advanceSession(1000);

  expect(
    screen.getByRole('progressbar', {name: 'Buzz level'}),
  ).toHaveAccessibilityValue({now: 0});
  expect(isVibrating()).toBe(true);
});

it('keeps the screen awake while the computer is paused', async () => {
  desktop.host.pause(1000);
  await desktop.advanceSession();

  expect(desktop.platform.setKeepAwake).toHaveBeenLastCalledWith(true);
});

it('keeps the screen awake while reconnecting', async () => {
  desktop.host.closeSockets();
  await desktop.advanceSession();

  expect(desktop.platform.setKeepAwake).toHaveBeenLastCalledWith(true);
});

it('lets the screen lock after Disconnect', async () => {
  await pressControl('Disconnect');

  expect(desktop.platform.setKeepAwake).toHaveBeenLastCalledWith(false);
});

it('stops vibrating on Disconnect', async () => {
  await pressControl('Disconnect');

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(isVibrating()).toBe(false);
});

it('closes the socket on leaving the screen', async () => {
  await pressControl('Back');

  const [socket] = desktop.platform.desktopPairing.sockets;
  expect(socket.readyState).not.toBe(socket.OPEN);
});

it('counts the reconnects after the host closes', async () => {
  desktop.host.closeSockets();
  await desktop.advanceSession(2000);

  expect(screen.getByText(/Reconnecting, try 2 of 3/)).toBeOnTheScreen();
});

it('stops vibrating as soon as the app leaves the foreground', async () => {
  await setForeground(false);

  expect(isVibrating()).toBe(false);
});

it('waits for "Resume vibration" after the app returns', async () => {
  await leaveAndReturn();
  expect(isVibrating()).toBe(false);

  await pressControl('Resume vibration');
  await desktop.advanceSession(500);

  expect(isVibrating()).toBe(true);
});

it('also resumes when Play is pressed on the computer', async () => {
  await leaveAndReturn();

  desktop.host.play(2000);
  await desktop.advanceSession(500);

  expect(isVibrating()).toBe(true);
});
