import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {IconButton} from '@/components/ui/IconButton';
import type {PlayerMode} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {overlayColors} from '@/theme/mediaOverlay';
import {ThemeContext, themes} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {CaptionedMedia} from './CaptionedMedia';
import {FullScreenOverlay} from './FullScreenOverlay';

const BUTTON_DISC_SIZE = 34;

interface VideoStageProps {
  session: PlayerSession;
  mode: PlayerMode;
}

/** The picture with its controls. Full screen only resizes it, so the video view is never remounted. */
export function VideoStage({session, mode}: VideoStageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [{width, height}, onLayout] = useLayoutSize();
  const [footerHeight, setFooterHeight] = useState(0);
  const aspectRatio = useStore(
    session.playback.state,
    state => state.aspectRatio,
  );
  const pictureHeight = Math.min(height, width / aspectRatio);
  const sideMargin = (width - pictureHeight * aspectRatio) / 2;
  const fullScreenCaptionArea = {
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.lg,
    paddingBottom: insets.bottom + Math.max(footerHeight, spacing.lg),
  };

  return (
    <ThemeContext value={themes.dark}>
      <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.stage]}>
        <View
          collapsable={false}
          style={
            mode.isFullScreen
              ? styles.fullScreenPicture
              : {height: pictureHeight}
          }>
          <CaptionedMedia
            session={session}
            captionAreaStyle={
              mode.isFullScreen ? fullScreenCaptionArea : styles.captionArea
            }>
            {mode.isFullScreen && (
              <FullScreenOverlay
                session={session}
                mode={mode}
                onFooterHeightChange={setFooterHeight}
              />
            )}
          </CaptionedMedia>
          {!mode.isFullScreen && !mode.isLocked && (
            <View style={[styles.corner, {right: sideMargin}]}>
              <View style={styles.buttonDisc} />
              <IconButton
                icon="maximize"
                iconSize={18}
                label="Full screen"
                onPress={() => mode.setIsFullScreen(true)}
              />
            </View>
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  stage: {justifyContent: 'center'},
  fullScreenPicture: {flex: 1, backgroundColor: overlayColors.letterbox},
  captionArea: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  // At the top, so that captions have the whole width.
  corner: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttonDisc: {
    position: 'absolute',
    width: BUTTON_DISC_SIZE,
    height: BUTTON_DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: themes.dark.colors.scrim,
  },
});
