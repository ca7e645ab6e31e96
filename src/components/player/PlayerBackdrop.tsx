import type {ReactElement} from 'react';
import {ArtworkBackdrop} from '@/components/ui/ArtworkBackdrop';
import {GradientFill} from '@/components/ui/GradientFill';
import {useMediaUris} from '@/hooks/library/useMediaUris';
import {getArtworkGradient} from '@/theme/artworkGradients';
import type {MediaItem} from '@/types/media';

// From the top of the screen to the bottom.
const TINT_OPACITIES = [0.38, 0.28, 0.14, 0.02, 0, 0, 0];

/** The item's blurred cover or video frame, or else the colour of its waveform artwork. */
export function PlayerBackdrop({item}: {item: MediaItem}): ReactElement {
  const {thumbnailUri} = useMediaUris(item);
  if (thumbnailUri) {
    return <ArtworkBackdrop uri={thumbnailUri} />;
  }
  const [tint] = getArtworkGradient(item.id);
  return (
    <GradientFill
      colors={TINT_OPACITIES.map(() => tint)}
      opacities={TINT_OPACITIES}
    />
  );
}
