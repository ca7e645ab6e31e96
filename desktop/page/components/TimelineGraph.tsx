import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import type {TimelineSource} from '@/haptics/timelineTypes';
import {LAYER_LABELS} from '@/theme/layerLabels';
import {
  buildTimelinePaths,
  GRAPH_LANES,
  GRAPH_MARGIN_MS,
  TAP_STROKE_WIDTH,
  WEAK_TAP_OPACITY,
  type TimelinePaths,
} from '@/utils/timelinePaths';

// The view box is stretched to the element's size.
const VIEWPORT = {durationMs: 7000, width: 1000, height: 150};
const PLAYHEAD_FRACTION = 0.35;
const GRAPH_STYLE = {
  '--playhead-position': `${PLAYHEAD_FRACTION * 100}%`,
} as CSSProperties;
const LABELLED_LANES = [
  {...GRAPH_LANES.melody, label: LAYER_LABELS.rumbleBuzz.main},
  {...GRAPH_LANES.taps, label: 'Taps'},
  {...GRAPH_LANES.bass, label: LAYER_LABELS.rumbleBuzz.bass},
];

interface TimelineGraphProps {
  source: TimelineSource;
  video: HTMLVideoElement;
}

async function loadPaths(
  timeline: HapticTimeline,
  positionMs: number,
): Promise<TimelinePaths> {
  const startMs = positionMs - PLAYHEAD_FRACTION * VIEWPORT.durationMs;
  const frames = await timeline.loadRange(
    startMs - GRAPH_MARGIN_MS,
    startMs + VIEWPORT.durationMs + GRAPH_MARGIN_MS,
  );
  return buildTimelinePaths(frames, {...VIEWPORT, startMs});
}

/** The vibration around the position of `video`, scrolling under a fixed playhead. */
export function TimelineGraph({
  source,
  video,
}: TimelineGraphProps): ReactElement {
  const [paths, setPaths] = useState<TimelinePaths>();
  const {width, height} = VIEWPORT;

  useEffect(() => {
    const timeline = new HapticTimeline(source);
    let drawnTime: number | undefined;
    let frameRequest = requestAnimationFrame(drawFrame);

    function drawFrame(): void {
      frameRequest = requestAnimationFrame(drawFrame);
      if (video.currentTime !== drawnTime) {
        drawnTime = video.currentTime;
        loadPaths(timeline, drawnTime * 1000).then(setPaths);
      }
    }

    return () => cancelAnimationFrame(frameRequest);
  }, [source, video]);

  return (
    <div role="img" aria-label="Vibration graph" className="timeline-graph">
      {LABELLED_LANES.map(({label, top, bottom}) => (
        <span
          key={label}
          className="caption"
          style={{top: `${((top + bottom) / 2) * 100}%`}}>
          {label}
        </span>
      ))}
      <svg
        style={GRAPH_STYLE}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none">
        <linearGradient
          id="rumble-fill"
          gradientUnits="userSpaceOnUse"
          x2={0}
          y1={GRAPH_LANES.bass.top * height}
          y2={height}>
          <stop offset={0.1} stopColor="var(--color-bass)" />
          <stop offset={1} stopColor="var(--color-bass)" stopOpacity={0.15} />
        </linearGradient>
        <path d={paths?.bass} fill="url(#rumble-fill)" />
        <path d={paths?.melody} fill="var(--color-voice)" />
        <g className="lines" strokeWidth={TAP_STROKE_WIDTH}>
          <path d={paths?.strongTaps} />
          <path d={paths?.weakTaps} opacity={WEAK_TAP_OPACITY} />
          <path
            d={`M${PLAYHEAD_FRACTION * width} 0V${height}`}
            strokeWidth={2}
          />
        </g>
      </svg>
    </div>
  );
}
