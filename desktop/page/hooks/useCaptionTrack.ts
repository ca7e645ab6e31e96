import {useEffect} from 'react';
import type {Cue} from '@/formats/captions';
import {MAX_DURATION_MS} from '../media/prepareMedia';

const TRACK_LABEL = 'Caption file';

function createBrowserCue({startMs, endMs, text}: Cue): VTTCue {
  // The browser parses a cue's text as WebVTT markup, and some browsers reject an infinite end.
  const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return new VTTCue(
    startMs / 1000,
    Math.min(endMs, MAX_DURATION_MS) / 1000,
    markup,
  );
}

/** Shows `cues` as a native text track, which follows the system's caption style and full screen. */
export function useCaptionTrack(
  video: HTMLVideoElement | null,
  cues: Cue[] | null,
  line: VTTCue['line'],
): void {
  useEffect(() => {
    if (!video || !cues) {
      return;
    }
    // A track cannot be removed from its element, so it is reused.
    const track =
      [...video.textTracks].find(({label}) => label === TRACK_LABEL) ??
      video.addTextTrack('captions', TRACK_LABEL);
    const browserCues = cues.map(cue =>
      Object.assign(createBrowserCue(cue), {line}),
    );
    browserCues.forEach(cue => track.addCue(cue));
    track.mode = 'showing';
    return () => browserCues.forEach(cue => track.removeCue(cue));
  }, [video, cues, line]);
}
