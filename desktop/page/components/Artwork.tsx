import type {ReactElement} from 'react';
import {buildBarsPath} from '@/utils/loudnessBars';
import type {PreparedMedia} from '../media/prepareMedia';

const BAR_LAYOUT = {width: 600, height: 180, barWidth: 7, barCount: 44};

/** The cover of a song, or else its own waveform. */
export function Artwork({media}: {media: PreparedMedia}): ReactElement {
  return (
    <div aria-hidden className="artwork centred-layer">
      {media.thumbnailUrl ? (
        <img alt="" src={media.thumbnailUrl} />
      ) : (
        <svg viewBox={`0 0 ${BAR_LAYOUT.width} ${BAR_LAYOUT.height}`}>
          <path
            d={buildBarsPath(media.analysisFile.loudnessOverview, BAR_LAYOUT)}
            strokeWidth={BAR_LAYOUT.barWidth}
          />
        </svg>
      )}
    </div>
  );
}
