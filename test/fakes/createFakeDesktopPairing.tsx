import {useEffect} from 'react';
import {WebSocket} from 'ws';

/** The camera and the permissions are fakes. The sockets are real, and reach loopback only. */
export function createFakeDesktopPairing() {
  const sockets = [];
  let cameraAccess = 'granted';
  let scannerProps = null;

  function QrScanner(props) {
    useEffect(() => {
      scannerProps = props;
      return () => {
        scannerProps = null;
      };
    });
    return null;
  }

  return {
    QrScanner,
    getCameraAccess: async () => cameraAccess,
    requestCameraAccess: jest.fn(async () => cameraAccess),
    requestLocalNetworkPermission: jest.fn(async () => true),
    openSocket: url => {
      if (!url.startsWith('ws://127.0.0.1:')) {
        throw new Error(`url must be on loopback, received ${url}`);
      }
      sockets.push(new WebSocket(url));
      return sockets.at(-1);
    },

    sockets,
    setCameraAccess: access => {
      cameraAccess = access;
    },
    isCameraOpen: () => scannerProps !== null,
    showQrCode: text => scannerProps.onScan(text),
    failCamera: () => scannerProps.onError(new Error('Camera is in use')),
  };
}
