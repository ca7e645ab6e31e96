import type {ReactElement} from 'react';
import {ImportProgressBar} from '@/components/import/ImportProgressBar';
import {FAILURE_ICONS} from '@/components/library/mediaIcons';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {useMediaAnalysis} from '@/hooks/library/useMediaAnalysis';
import {describeFailure} from '@/services/library/describeItem';
import type {MediaItem} from '@/types/media';
import {ActivePlayer} from './ActivePlayer';
import {DelayedSpinner} from './DelayedSpinner';
import {MissingFileNotice} from './MissingFileNotice';
import {PlayerBackdrop} from './PlayerBackdrop';
import {PlayerNotice} from './PlayerNotice';

interface ItemPlayerProps {
  item: MediaItem;
  shouldAutoplay: boolean;
}

/** Opens the item's analysis, and shows the Player or the reason why it cannot. */
export function ItemPlayer({
  item,
  shouldAutoplay,
}: ItemPlayerProps): ReactElement {
  const result = useMediaAnalysis(item);

  switch (result.status) {
    case 'ready':
      return (
        <ActivePlayer
          item={item}
          analysis={result.analysis}
          shouldAutoplay={shouldAutoplay}
        />
      );
    case 'loading':
      return (
        <ScreenContainer backdrop={<PlayerBackdrop item={item} />}>
          <DelayedSpinner />
        </ScreenContainer>
      );
    case 'rebuilding':
      return (
        <PlayerNotice
          icon="refresh-cw"
          iconColor="secondaryText"
          title="Updating the vibration"
          description="The player opens when this is done.">
          <ImportProgressBar percent={result.percent} />
        </PlayerNotice>
      );
    case 'mediaMissing':
      return <MissingFileNotice />;
    case 'failed':
      return (
        <PlayerNotice
          icon={FAILURE_ICONS[result.reason]}
          title={describeFailure(result.reason, item.kind).title}
          description={
            result.reason === 'storage'
              ? 'Free some space on the phone, then open this item again.'
              : 'Open this item again. If it still fails, delete it and import it again.'
          }
        />
      );
  }
}
