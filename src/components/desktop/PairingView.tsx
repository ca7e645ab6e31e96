import type {ReactElement} from 'react';
import type {PairingPayload} from '@/formats/pairingPayload';
import type {CameraAccessState} from '@/hooks/desktop/useCameraAccess';
import type {PairingForm} from '@/hooks/desktop/usePairingForm';
import {ManualEntryView} from './ManualEntryView';
import {ScannerView} from './ScannerView';

interface PairingViewProps {
  camera: CameraAccessState;
  form: PairingForm;
  onPayload(payload: PairingPayload): void;
}

/** The scanner, or the form when the camera cannot be used or the user prefers to type. */
export function PairingView({
  camera,
  form,
  onPayload,
}: PairingViewProps): ReactElement {
  const {cameraAccess, markCameraUnavailable} = camera;
  if (cameraAccess === 'denied' || cameraAccess === 'unavailable') {
    return <ManualEntryView form={form} cameraProblem={cameraAccess} />;
  }
  if (form.isPreferred) {
    return <ManualEntryView form={form} />;
  }
  return (
    <ScannerView
      isCameraAllowed={cameraAccess === 'granted'}
      onPayload={onPayload}
      onCameraError={markCameraUnavailable}
      onTypeInstead={() => form.setIsPreferred(true)}
    />
  );
}
