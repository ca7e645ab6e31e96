import type {CameraAccess, DesktopPairing} from '@/platform/desktopPairing';
import type {SimulatedDevice} from '../simulatedDevice';
import {ClipboardQrScanner} from './ClipboardQrScanner';

export function createBrowserDesktopPairing(
  device: SimulatedDevice,
): DesktopPairing {
  async function getCameraAccess(): Promise<CameraAccess> {
    const {camera} = device.getState();
    return camera === 'missing' ? 'unavailable' : camera;
  }

  return {
    QrScanner: ClipboardQrScanner,
    getCameraAccess,
    requestCameraAccess: getCameraAccess,
    requestLocalNetworkPermission: async () =>
      !device.getState().isLocalNetworkDenied,
    openSocket: url => new WebSocket(url),
  };
}
