import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {GradientFill} from '@/components/ui/GradientFill';
import {
  SCAN_CENTRE_FRACTION,
  type QrScannerProps,
} from '@/platform/desktopPairing';
import {decodeQrCode} from '@/utils/decodeQrCode';

const SCENE_COLORS = ['#0B0B0D', '#30343C', '#0B0B0D'];

async function readImageData(file: File): Promise<ImageData> {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Treats a pasted image as a camera frame, and decodes it as Android does. */
export function ClipboardQrScanner({
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const scanImage = useEffectEvent((file: File) =>
    readImageData(file).then(
      image => onScan(decodeQrCode(image) ?? ''),
      onError,
    ),
  );

  useEffect(() => {
    function handlePaste({clipboardData}: ClipboardEvent): void {
      const file = clipboardData?.files[0];
      if (file) {
        scanImage(file);
      }
    }
    window.addEventListener('paste', handlePaste);
    return () => window.removeEventListener('paste', handlePaste);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]}>
      <GradientFill colors={SCENE_COLORS} />
      <AppText variant="caption" isCentered style={styles.hint}>
        Preview: copy the code’s image and paste it here
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {alignItems: 'center'},
  hint: {width: 150, top: `${SCAN_CENTRE_FRACTION * 100}%`, marginTop: -16},
});
