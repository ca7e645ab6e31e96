import {act, fireEvent, screen} from '@testing-library/react-native';
import {formatLocalAddress} from '@/formats/localAddress';
import {formatPairingPayload} from '@/formats/pairingPayload';
import {DesktopSessionScreen} from '@/screens/DesktopSessionScreen';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {startFakeDesktopHost} from '../fakes/startFakeDesktopHost';
import {flushSockets} from './flushSockets';
import {advanceTime, pressControl} from './renderApp';
import {renderScreen} from './renderScreen';

const TIME_STEP_MS = 1000;

/** Gives each test a fresh `platform` and `host`, and the user's actions on the Desktop session screen. */
export function setUpDesktopSession() {
  const desktop = {
    platform: null,
    host: null,
    advanceSession,
    openScreen,
    scanText,
    typePairing,
    startPlaying,
  };

  beforeEach(async () => {
    desktop.platform = createFakePlatform();
    desktop.host = await startFakeDesktopHost();
  });
  afterEach(() => desktop.host.stop());

  function deliverMessages() {
    return act(() =>
      flushSockets(desktop.platform.desktopPairing.sockets, desktop.host),
    );
  }

  async function advanceSession(durationMs = 0) {
    await deliverMessages();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await advanceTime(Math.min(TIME_STEP_MS, durationMs - elapsedMs));
      await deliverMessages();
    }
  }

  function openScreen() {
    return renderScreen(DesktopSessionScreen, desktop.platform);
  }

  async function scanText(text = formatPairingPayload(desktop.host.pairing)) {
    await act(() => desktop.platform.desktopPairing.showQrCode(text));
    await advanceSession();
  }

  async function typePairing({
    addressText = formatLocalAddress(desktop.host.pairing.address),
    codeText = desktop.host.pairing.pairingCode,
  } = {}) {
    await fireEvent.changeText(screen.getByLabelText('Address'), addressText);
    await fireEvent.changeText(screen.getByLabelText('Pairing code'), codeText);
    await pressControl('Connect');
    await advanceSession();
  }

  /** Pairs by QR code and starts playback on the computer. */
  async function startPlaying() {
    await scanText();
    desktop.host.loadMedia();
    desktop.host.play();
    await advanceSession();
    await advanceSession(250);
  }

  return desktop;
}
