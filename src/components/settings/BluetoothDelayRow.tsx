import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {SegmentedRow} from '@/components/ui/SegmentedRow';
import {ValueSlider} from '@/components/ui/ValueSlider';
import {useSetting} from '@/hooks/useSetting';
import {MAX_BLUETOOTH_OFFSET_MS} from '@/store/settingsStore';
import {spacing} from '@/theme/tokens';

const MODE_OPTIONS = [
  {value: 'auto', label: 'Auto'},
  {value: 'manual', label: 'Manual'},
] as const;

function formatOffset(offsetMs: number): string {
  return `${offsetMs > 0 ? '+' : ''}${offsetMs} ms`;
}

export function BluetoothDelayRow(): ReactElement {
  const [mode, setMode] = useSetting('btOffsetMode');
  const [offsetMs, setOffsetMs] = useSetting('btOffsetMs');

  return (
    <>
      <SegmentedRow
        icon="bluetooth"
        title="Bluetooth delay"

        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'manual' && (
        <View style={styles.slider}>
          <ValueSlider
            label="Bluetooth delay"
            value={offsetMs}
            minimum={-MAX_BLUETOOTH_OFFSET_MS}
            maximum={MAX_BLUETOOTH_OFFSET_MS}
            step={10}
            adjustStep={10}
            onCommit={setOffsetMs}
            formatValue={formatOffset}
            renderHeader={shownOffsetMs => (
              <>
                <AppText variant="caption" color="secondaryText">
                  Earlier
                </AppText>
                <AppText variant="caption" weight="bold">
                  {formatOffset(shownOffsetMs)}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  Later
                </AppText>
              </>
            )}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: {paddingHorizontal: spacing.lg, paddingVertical: 2},
});
