import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrScannerProps} from '@/platform/desktopPairing';

// useObjectOutput recreates the output whenever this array's identity changes.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

/** iOS only: AVFoundation recognises the code. */
export function ObjectOutputQrScanner({
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned: objects => {
      for (const code of objects.filter(isScannedCode)) {
        if (code.value !== undefined) {
          onScan(code.value);
        }
      }
    },
  });

  return (
    <Camera
      isActive
      device="back"
      outputs={[objectOutput]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
