import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {WaveformArtwork} from '@/components/timeline/WaveformArtwork';
import {GradientFill} from '@/components/ui/GradientFill';
import {Icon} from '@/components/ui/Icon';
import {useLoudnessOverview} from '@/hooks/library/useLoudnessOverview';
import {useMediaUris} from '@/hooks/library/useMediaUris';
import {getArtworkGradient} from '@/theme/artworkGradients';
import {themes, ThemeContext, useTheme} from '@/theme/ThemeContext';
import type {MediaItem} from '@/types/media';
import {FAILURE_ICONS, KIND_ICONS} from './mediaIcons';

interface PictureProps {
  item: MediaItem;
  iconSize: number;
}

interface ItemArtworkProps extends PictureProps {
  /** Sets the width and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture, in the dark theme. */
  children?: ReactNode;
}

/** A 16:9 picture of an item: its thumbnail, its waveform or the icon of its failure. */
export function ItemArtwork({
  style,
  children,
  ...pictureProps
}: ItemArtworkProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: colors.placeholder}, style]}>
      <Picture {...pictureProps} />
      <ThemeContext value={themes.dark}>{children}</ThemeContext>
    </View>
  );
}

function Picture({item, iconSize}: PictureProps): ReactElement {
  const {thumbnailUri} = useMediaUris(item);
  const [unreadableUri, setUnreadableUri] = useState<string>();

  if (item.failureReason) {
    const icon = FAILURE_ICONS[item.failureReason];
    return <Icon name={icon} size={iconSize} color="secondaryText" />;
  }
  if (thumbnailUri === undefined || thumbnailUri === unreadableUri) {
    return <GeneratedPicture item={item} iconSize={iconSize} />;
  }
  return (
    <Image
      source={{uri: thumbnailUri}}
      onError={() => setUnreadableUri(thumbnailUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function GeneratedPicture({item, iconSize}: PictureProps): ReactElement {
  const levels = useLoudnessOverview(item);
  if (levels) {
    return (
      <WaveformArtwork
        mediaId={item.id}
        levels={levels}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <ThemeContext value={themes.dark}>
      <GradientFill colors={getArtworkGradient(item.id)} direction="diagonal" />
      {item.analysisState !== 'ready' && (
        <Icon name={KIND_ICONS[item.kind]} size={iconSize} />
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
