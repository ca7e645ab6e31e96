import type {ReactElement} from 'react';
import {ItemPlayer} from '@/components/player/ItemPlayer';
import {MissingFileNotice} from '@/components/player/MissingFileNotice';
import {useMediaItem} from '@/hooks/library/useMediaItem';
import type {StackScreenProps} from '@/types/navigation';

export function PlayerScreen({
  route,
}: StackScreenProps<'Player'>): ReactElement {
  const {mediaId, shouldAutoplay = false} = route.params;
  const item = useMediaItem(mediaId);
  return item ? (
    <ItemPlayer key={item.id} item={item} shouldAutoplay={shouldAutoplay} />
  ) : (
    <MissingFileNotice />
  );
}
