import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {useElapsedSeconds} from '@/hooks/player/usePositionSelector';
import type {PlaybackController} from '@/services/playback/PlaybackController';
import {formatDuration} from '@/utils/formatDuration';

interface TimeLabelsProps {
  playback: PlaybackController;
  /** One short label, instead of a label at each end of the seek bar. */
  isJoined?: boolean;
}

/** The position and the duration, and the speed unless it is normal. */
export function TimeLabels({
  playback,
  isJoined,
}: TimeLabelsProps): ReactElement {
  const {durationMs, rate} = useStore(playback.state);
  const position = formatDuration(useElapsedSeconds(playback.clock) * 1000);
  const duration = formatDuration(durationMs);

  if (isJoined) {
    return (
      <AppText aria-hidden variant="caption" isCompact>
        {`${position} / ${duration}`}
        {rate !== 1 && ` · ${rate}×`}
      </AppText>
    );
  }
  return (
    <View style={styles.labels}>
      <AppText aria-hidden variant="caption" color="secondaryText" isCompact>
        {position}
      </AppText>
      {rate !== 1 && (
        <AppText variant="caption" weight="semibold" isCompact>
          {`Speed ${rate}×`}
        </AppText>
      )}
      <AppText aria-hidden variant="caption" color="secondaryText" isCompact>
        {duration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels overlap the empty margin of the seek bar's touch target.
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -6,
    pointerEvents: 'none',
  },
});
