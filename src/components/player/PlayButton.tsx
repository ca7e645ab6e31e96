import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {PlayDisc} from '@/components/ui/PlayDisc';
import {SpringPressable} from '@/components/ui/SpringPressable';
import type {PlaybackController} from '@/services/playback/PlaybackController';

interface PlayButtonProps {
  playback: PlaybackController;
  size?: number;
}

export function PlayButton({
  playback,
  size = 68,
}: PlayButtonProps): ReactElement {
  const isPlaying = useStore(
    playback.state,
    state => state.status === 'playing',
  );
  return (
    <SpringPressable
      aria-label={isPlaying ? 'Pause' : 'Play'}
      disabled={!playback.isPlayable}
      onPress={() => playback.togglePlayback()}>
      <PlayDisc size={size} glyph={isPlaying ? 'pause' : 'play'} />
    </SpringPressable>
  );
}
