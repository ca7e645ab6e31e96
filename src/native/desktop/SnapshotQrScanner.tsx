import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {QrScannerProps} from '@/platform/desktopPairing';
import {decodeSnapshot} from './decodeSnapshot';

// Decoding runs on the JavaScript thread, which must stay free for touches most of the time.
const SNAPSHOT_DELAY_MS = 250;

/** Android only: snapshots of the preview are decoded in JavaScript. */
export function SnapshotQrScanner({
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isPreviewRunning) {
      return;
    }
    let isCancelled = false;
    let timer = setTimeout(scanSnapshot, SNAPSHOT_DELAY_MS);

    async function scanSnapshot(): Promise<void> {
      try {
        const snapshot = await cameraRef.current?.takeSnapshot();
        const text = snapshot ? await decodeSnapshot(snapshot) : null;
        if (isCancelled) {
          return;
        }
        timer = setTimeout(scanSnapshot, SNAPSHOT_DELAY_MS);
        if (text !== null) {
          reportScan(text);
        }
      } catch (error) {
        // A snapshot in progress fails when the preview stops.
        if (!isCancelled) {
          reportError(error as Error);
        }
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isPreviewRunning]);

  return (
    <Camera
      ref={cameraRef}
      isActive
      device="back"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
