import type {ComponentType} from 'react';

/** `unavailable` means that the phone has no usable back camera. */
export type CameraAccess = 'granted' | 'denied' | 'unavailable';

/** Where the user aims the code, as a fraction of the scanner's height. */
export const SCAN_CENTRE_FRACTION = 0.4;

/** A camera preview that fills its parent. The camera runs for as long as it is mounted. */
export interface QrScannerProps {
  /** Called again for every frame that shows the code. */
  onScan(text: string): void;
  onError(error: Error): void;
}

export interface DesktopPairing {
  QrScanner: ComponentType<QrScannerProps>;
  /** Never prompts. A permission that was not yet requested reads as `denied`. */
  getCameraAccess(): Promise<CameraAccess>;
  /** Prompts when the system still allows it. */
  requestCameraAccess(): Promise<CameraAccess>;
  /** Resolves with true on iOS, which prompts at the first connection and hides the answer. */
  requestLocalNetworkPermission(): Promise<boolean>;
  openSocket(url: string): WebSocket;
}
