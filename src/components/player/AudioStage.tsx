import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {sizes, spacing} from '@/theme/tokens';
import {CaptionedMedia} from './CaptionedMedia';
import {HaloArtwork, MAX_HALO_SCALE} from './HaloArtwork';

/** The artwork, as large as the free space allows, with captions or lyrics over its lower edge. */
export function AudioStage({session}: {session: PlayerSession}): ReactElement {
  const [{width, height}, onLayout] = useLayoutSize();
  const artworkSize = Math.floor(Math.min(width, height) / MAX_HALO_SCALE);
  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.stage]}>
      <HaloArtwork session={session} size={artworkSize} />
      <CaptionedMedia
        session={session}
        captionAreaStyle={{
          paddingHorizontal: sizes.sidePadding,
          paddingBottom: (height - artworkSize) / 2 + spacing.sm,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'center', justifyContent: 'center'},
});
