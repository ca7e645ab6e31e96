import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {DesktopSessionScreen} from '@/screens/DesktopSessionScreen';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {pressControl} from '../support/renderApp';
import {renderScreen} from '../support/renderScreen';
import {setUpDesktopSession} from '../support/setUpDesktopSession';

const SCAN_PROMPT = 'Scan the code on your computer';

const desktop = setUpDesktopSession();

describe('scanning', () => {
  it('closes the camera before vibration starts', async () => {
    const {desktopPairing, hapticEngine} = desktop.platform;
    const cameraStates = new Set();
    hapticEngine.play = () => cameraStates.add(desktopPairing.isCameraOpen());
    await desktop.openScreen();
    desktop.host.loadMedia();
    desktop.host.play();

    await desktop.scanText();
    await desktop.advanceSession(500);

    expect([...cameraStates]).toEqual([false]);
  });

  it('shows one message for an unrelated code that stays in view', async () => {
    await desktop.openScreen();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await desktop.scanText('https://example.com/menu');
    await desktop.scanText('https://example.com/menu');

    expect(screen.getByText("That isn't a Tunefelt code.")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });

  it('starts once the camera has been allowed in Settings', async () => {
    const {desktopPairing, appState} = desktop.platform;
    desktopPairing.setCameraAccess('denied');
    await desktop.openScreen();
    await act(() => appState.setState({isForeground: false}));

    desktopPairing.setCameraAccess('granted');
    await act(() => appState.setState({isForeground: true}));

    expect(desktopPairing.isCameraOpen()).toBe(true);
  });

  it('offers manual entry when the camera fails', async () => {
    await desktop.openScreen();

    await act(() => desktop.platform.desktopPairing.failCamera());

    expect(screen.getByText('No camera is available')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
  });

  it('waits for Wi-Fi', async () => {
    const {networkState} = desktop.platform;
    networkState.setState({isOnLocalNetwork: false});
    await desktop.openScreen();
    expect(screen.getByText('Are you on Wi-Fi?')).toBeOnTheScreen();

    await act(() => networkState.setState({isOnLocalNetwork: true}));

    expect(screen.getByText(SCAN_PROMPT)).toBeOnTheScreen();
  });

  it('pairs on Wi-Fi that the phone reports as mobile data', async () => {
    desktop.platform.networkState.setState({isOnLocalNetwork: false});
    await desktop.openScreen();

    await pressControl('Continue');
    await desktop.scanText();

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('does not ask for the camera on a phone without haptics', async () => {
    const platform = createFakePlatform({supportsHaptics: false});

    await renderScreen(DesktopSessionScreen, platform);

    expect(screen.getByText(/Join the session with a phone/)).toBeOnTheScreen();
    expect(platform.desktopPairing.requestCameraAccess).not.toHaveBeenCalled();
  });
});

describe('typing', () => {
  beforeEach(async () => {
    await desktop.openScreen();
    await pressControl('Type the code instead');
  });

  it('connects with a code pasted as the page shows it', async () => {
    await desktop.typePairing({codeText: '482 193'});

    expect(screen.getByText('Living room laptop')).toBeOnTheScreen();
  });

  it('shows a wrong code beside its field and keeps the text', async () => {
    await desktop.typePairing({codeText: '111111'});

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('111111');
  });

  it('rejects a malformed address before connecting', async () => {
    await desktop.typePairing({addressText: '127,0,0,1'});

    expect(screen.getByText(/Type the address exactly/)).toBeOnTheScreen();
    expect(desktop.platform.desktopPairing.sockets).toEqual([]);
  });

  describe('"Scan again" after a typed pairing', () => {
    beforeEach(async () => {
      await desktop.typePairing();
      desktop.host.closeSockets();
      await desktop.advanceSession();
      await pressControl('Scan again');
    });

    it('opens the scanner', () => {
      expect(screen.getByText(SCAN_PROMPT)).toBeOnTheScreen();
    });

    it('keeps the address and clears the used code', async () => {
      await pressControl('Type the code instead');

      expect(screen.getByLabelText('Address')).toHaveDisplayValue(/^127/);
      expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('');
    });
  });

  it("returns to the scanner with Android's back button", async () => {
    await act(() => desktop.platform.pressBackButton());

    expect(screen.getByText(SCAN_PROMPT)).toBeOnTheScreen();
  });
});

it('asks before leaving typed text behind', async () => {
  desktop.platform.desktopPairing.setCameraAccess('denied');
  await desktop.openScreen();
  await fireEvent.changeText(screen.getByLabelText('Address'), '127.0');

  await pressControl('Back');
  await pressControl('Leave');

  expect(screen.queryByLabelText('Pairing code')).toBeNull();
});

describe('a failed connection', () => {
  beforeEach(() => desktop.openScreen());

  it.each([
    ['wrongCode', 'The code has changed'],
    ['rateLimited', 'Too many wrong codes'],
    ['sessionFull', 'This session is full'],
    ['versionMismatch', 'An update is needed'],
  ])('explains the rejection %s', async (reason, expectedTitle) => {
    desktop.host.rejectPairing(reason);

    await desktop.scanText();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('can be retried when the computer was not found', async () => {
    desktop.host.closeSockets();
    await desktop.scanText();
    expect(screen.getByText("Can't find your computer")).toBeOnTheScreen();

    desktop.host.recover();
    await pressControl('Try again');
    await desktop.advanceSession();

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('leads to Settings when local network access is denied', async () => {
    const {desktopPairing, openSystemSettings} = desktop.platform;
    desktopPairing.requestLocalNetworkPermission.mockResolvedValue(false);
    await desktop.scanText();

    await pressControl('Open Settings');

    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
    expect(openSystemSettings).toHaveBeenCalled();
  });
});
