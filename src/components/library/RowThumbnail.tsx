import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {getPlayedFraction} from '@/services/library/describeItem';
import {darkPalette} from '@/theme/palettes';
import {radii, spacing} from '@/theme/tokens';
import type {MediaItem} from '@/types/media';
import {formatDuration} from '@/utils/formatDuration';
import {ItemArtwork} from './ItemArtwork';

/** The item's artwork with a duration badge and a line that shows how much has been played. */
export function RowThumbnail({item}: {item: MediaItem}): ReactElement {
  const playedPercent = 100 * getPlayedFraction(item);
  return (
    <ItemArtwork item={item} iconSize={20} style={styles.artwork}>
      {item.durationMs > 0 && !item.failureReason && (
        <View style={styles.badge}>
          <AppText variant="caption" weight="semibold" color="accent" isCompact>
            {formatDuration(item.durationMs)}
          </AppText>
        </View>
      )}
      {playedPercent > 0 && (
        <View style={styles.track}>
          <View style={[styles.played, {width: `${playedPercent}%`}]} />
        </View>
      )}
    </ItemArtwork>
  );
}

const styles = StyleSheet.create({
  artwork: {width: 112, borderRadius: radii.thumbnail},
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: darkPalette.surface,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: darkPalette.scrim,
  },
  played: {height: 3, backgroundColor: darkPalette.accent},
});
