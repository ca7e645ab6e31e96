import type {ReactElement} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {GradientFill} from '@/components/ui/GradientFill';
import {PillButton} from '@/components/ui/PillButton';
import {StatusMessage} from '@/components/ui/StatusMessage';
import type {PairingPayload} from '@/formats/pairingPayload';
import {useScanHandler} from '@/hooks/desktop/useScanHandler';
import {useIsForeground} from '@/hooks/useIsForeground';
import {usePlatform} from '@/platform/PlatformContext';
import {ThemeContext, themes} from '@/theme/ThemeContext';
import {DesktopLayout} from './DesktopLayout';
import {SetupHelp} from './SetupHelp';

const CORNERS_PATH =
  'M2 56V30A28 28 0 0 1 30 2H56M194 2h26a28 28 0 0 1 28 28V56M248 194v26a28 28 0 0 1-28 28H194M56 248H30A28 28 0 0 1 2 220V194';
const VIEWFINDER_HEIGHT_FRACTION = 0.3;
// The camera faces a bright display, so the scrim is dense wherever there is text.
const SCRIM_OPACITIES = [
  0.8, 0.7, 0.15, 0.1, 0.15, 0.82, 0.85, 0.85, 0.85, 0.85,
];
const SCRIM_COLORS = SCRIM_OPACITIES.map(() => themes.dark.colors.background);

interface ScannerViewProps {
  isCameraAllowed: boolean;
  onPayload(payload: PairingPayload): void;
  onCameraError(): void;
  onTypeInstead(): void;
}

export function ScannerView({
  isCameraAllowed,
  onPayload,
  onCameraError,
  onTypeInstead,
}: ScannerViewProps): ReactElement {
  const {QrScanner} = usePlatform().desktopPairing;
  const isForeground = useIsForeground();
  const handleScan = useScanHandler(onPayload);
  const viewfinderSize = useSafeAreaFrame().height * VIEWFINDER_HEIGHT_FRACTION;

  return (
    <ThemeContext value={themes.dark}>
      <DesktopLayout
        backdrop={
          <>
            {isCameraAllowed && isForeground && (
              <QrScanner onScan={handleScan} onError={onCameraError} />
            )}
            <GradientFill colors={SCRIM_COLORS} opacities={SCRIM_OPACITIES} />
          </>
        }
        footer={
          <>
            <SetupHelp />
            <PillButton label="Type the code instead" onPress={onTypeInstead} />
          </>
        }>
        <StatusMessage
          illustration={
            <Svg
              aria-hidden
              width={viewfinderSize}
              height={viewfinderSize}
              viewBox="0 0 250 250">
              <Path
                d={CORNERS_PATH}
                fill="none"
                stroke={themes.dark.colors.accent}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </Svg>
          }
          title="Scan the code on your computer"
          description="Both need the same Wi-Fi."
        />
      </DesktopLayout>
    </ThemeContext>
  );
}
