import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {MixCard} from '@/components/haptics/MixCard';
import {AppText} from '@/components/ui/AppText';
import {PillButton} from '@/components/ui/PillButton';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {opacities, sizes, spacing} from '@/theme/tokens';
import {LockableView} from './LockableView';
import {SeekBar} from './SeekBar';
import {TimeLabels} from './TimeLabels';
import {TimelineGraph} from './TimelineGraph';
import {TransportBar} from './TransportBar';

const SHORT_SCREEN_HEIGHT = 720;
const SHORT_SCREEN_PLAY_BUTTON_SIZE = 56;

interface PortraitControlsProps {
  session: PlayerSession;
  isLocked: boolean;
}

/** Everything under the artwork or the video: title, graph, seek bar, transport and mix. */
export function PortraitControls({
  session,
  isLocked,
}: PortraitControlsProps): ReactElement {
  const {item, playback} = session;
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const hasEnded = useStore(playback.state, state => state.status === 'ended');

  return (
    <>
      <AppText
        role="heading"
        variant={isShortScreen ? 'section' : 'headline'}
        isCentered
        numberOfLines={isShortScreen ? 1 : 2}
        style={styles.title}>
        {item.title}
      </AppText>
      <View style={styles.graph}>
        <TimelineGraph session={session} />
        {hasEnded && !isLocked && playback.isPlayable && (
          <PillButton
            icon="rotate-ccw"
            label="Play again"
            onPress={() => playback.replay()}
            style={styles.playAgain}
          />
        )}
      </View>
      <View style={[styles.controls, isShortScreen && styles.shortControls]}>
        <LockableView isLocked={isLocked}>
          <SeekBar session={session} />
          <TimeLabels playback={playback} />
          <View style={isLocked && styles.dimmed}>
            <TransportBar
              playback={playback}
              playButtonSize={
                isShortScreen ? SHORT_SCREEN_PLAY_BUTTON_SIZE : undefined
              }
            />
          </View>
        </LockableView>
        {playback.isPlayable ? (
          <MixCard
            haptics={session.haptics}
            labelSet="voiceBass"
            mix={session.voiceBass}
            onMixCommit={session.setVoiceBass}
            isDisabled={isLocked}
          />
        ) : (
          <RowGroup fill="tonalFill">
            <Row
              icon="slash"
              title="Playback is turned off"
              description="This phone can't play vibrations. Use Tunefelt on a phone with a haptic engine."
            />
          </RowGroup>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    zIndex: 1,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
  },
  graph: {flexGrow: 1, height: 72, maxHeight: 168, justifyContent: 'center'},
  playAgain: {alignSelf: 'flex-end', marginRight: '14%'},
  controls: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.sidePadding,
  },
  shortControls: {gap: spacing.sm, paddingTop: 0},
  dimmed: {opacity: opacities.disabled},
});
