import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {HapticMeter} from '@/components/haptics/HapticMeter';
import {IconButton} from '@/components/ui/IconButton';
import {MixSlider} from '@/components/ui/MixSlider';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {sizes, spacing} from '@/theme/tokens';
import {SeekBar} from './SeekBar';
import {TimeLabels} from './TimeLabels';

interface FullScreenFooterProps {
  session: PlayerSession;
  /** Called at each step of a drag on the seek bar or the slider. */
  onDrag(): void;
  onExit(): void;
}

/** One row under the seek bar in landscape; stacked rows for an upright video. */
export function FullScreenFooter({
  session,
  onDrag,
  onExit,
}: FullScreenFooterProps): ReactElement {
  const {playback, haptics} = session;
  const frame = useSafeAreaFrame();
  const isLandscape = frame.width > frame.height;

  const meter = <HapticMeter haptics={haptics} labelSet="voiceBass" />;
  const slider = (
    <MixSlider
      labelSet="voiceBass"
      value={session.voiceBass}
      onChange={mix => {
        haptics.setLiveMix(mix);
        onDrag();
      }}
      onCommit={session.setVoiceBass}
    />
  );

  return (
    <View style={styles.footer}>
      <SeekBar session={session} onDrag={onDrag} />
      <View style={styles.row}>
        <TimeLabels playback={playback} isJoined />
        {isLandscape && (
          <>
            <View style={styles.meterCell}>{meter}</View>
            <View style={styles.sliderCell}>{slider}</View>
          </>
        )}
        <IconButton
          icon="minimize"
          iconSize={20}
          label="Exit full screen"
          onPress={onExit}
          style={styles.exit}
        />
      </View>
      {!isLandscape && (
        <View style={styles.stack}>
          {meter}
          {slider}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: sizes.sidePadding},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
  meterCell: {flex: 3, alignSelf: 'flex-start'},
  sliderCell: {flex: 2},
  exit: {marginHorizontal: -spacing.md},
  stack: {gap: spacing.lg},
});
