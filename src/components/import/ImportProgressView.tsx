import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ItemArtwork} from '@/components/library/ItemArtwork';
import {AppText} from '@/components/ui/AppText';
import {useImportProgress} from '@/hooks/library/useImportProgress';
import {useMediaUris} from '@/hooks/library/useMediaUris';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {KIND_LABELS} from '@/services/library/describeItem';
import {radii, spacing} from '@/theme/tokens';
import type {ImportPhase} from '@/types/library';
import type {MediaItem} from '@/types/media';
import {formatDuration} from '@/utils/formatDuration';
import {ARTWORK_WIDTH, ImportLayout} from './ImportLayout';
import {ImportProgressBar} from './ImportProgressBar';

// Keeps 100% visible before Player replaces the screen.
const COMPLETION_DELAY_MS = 200;

const PHASE_TEXTS: Record<ImportPhase, string> = {
  waiting: 'Waiting for your other imports',
  copying: 'Copying the file',
  analysing: 'Turning sound into vibration',
};

interface ImportProgressViewProps {
  item: MediaItem;
  onComplete(): void;
  onCancel(): void;
  onMinimise(): void;
}

export function ImportProgressView({
  item,
  onComplete,
  onCancel,
  onMinimise,
}: ImportProgressViewProps): ReactElement {
  const {thumbnailUri} = useMediaUris(item);
  const isReady = item.analysisState === 'ready';
  const completeImport = useEffectEvent(onComplete);

  useEffect(() => {
    if (isReady) {
      const timer = setTimeout(() => completeImport(), COMPLETION_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isReady]);

  return (
    <ImportLayout
      artworkUri={thumbnailUri}
      canCancel={!isReady}
      onCancel={onCancel}
      onMinimise={onMinimise}>
      <ItemArtwork item={item} iconSize={36} style={styles.artwork} />
      <View style={styles.texts}>
        <AppText role="heading" variant="section" isCentered numberOfLines={2}>
          {item.title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {KIND_LABELS[item.kind]}
          {item.durationMs > 0 && ` · ${formatDuration(item.durationMs)}`}
        </AppText>
      </View>
      <ImportStatus mediaId={item.id} isReady={isReady} />
    </ImportLayout>
  );
}

interface ImportStatusProps {
  mediaId: string;
  isReady: boolean;
}

/** A component of its own, so that a progress step does not render the whole screen. */
function ImportStatus({mediaId, isReady}: ImportStatusProps): ReactElement {
  const {phase = 'waiting', percent = 0} = useImportProgress(mediaId) ?? {};
  // The other phases often last only a few milliseconds.
  useAnnouncement(phase === 'analysing' ? PHASE_TEXTS.analysing : null);

  return (
    <>
      <ImportProgressBar percent={isReady ? 100 : percent} />
      <AppText color="secondaryText" isCentered>
        {isReady ? 'Ready to feel' : PHASE_TEXTS[phase]}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {width: ARTWORK_WIDTH, borderRadius: radii.card},
  texts: {alignSelf: 'stretch', gap: spacing.xs},
});
