import {PermissionsAndroid, Platform} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';
import type {CameraAccess, DesktopPairing} from '@/platform/desktopPairing';
import {ObjectOutputQrScanner} from './ObjectOutputQrScanner';
import {SnapshotQrScanner} from './SnapshotQrScanner';

const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

async function getCameraAccess(): Promise<CameraAccess> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  if (!deviceFactory.getDefaultCamera('back')) {
    return 'unavailable';
  }
  return VisionCamera.cameraPermissionStatus === 'authorized'
    ? 'granted'
    : 'denied';
}

async function requestCameraAccess(): Promise<CameraAccess> {
  const access = await getCameraAccess();
  if (
    access !== 'denied' ||
    VisionCamera.cameraPermissionStatus !== 'not-determined'
  ) {
    return access;
  }
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

async function requestLocalNetworkPermission(): Promise<boolean> {
  if (
    Platform.OS !== 'android' ||
    Platform.Version < LOCAL_NETWORK_PERMISSION_API_LEVEL
  ) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export function createNativeDesktopPairing(): DesktopPairing {
  return {
    // vision-camera's cross-platform scanner links ML Kit, which sends analytics.
    QrScanner:
      Platform.OS === 'ios' ? ObjectOutputQrScanner : SnapshotQrScanner,
    getCameraAccess,
    requestCameraAccess,
    requestLocalNetworkPermission,
    openSocket: url => new WebSocket(url),
  };
}
