import {useEffect, useState} from 'react';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {createPointTimelineSource} from '@/haptics/createPointTimelineSource';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {MediaClock} from '@/haptics/MediaClock';
import {SENSATIONS, type SensationName} from '@/services/sensations';
import {useHapticPlayback} from './haptics/useHapticPlayback';

interface SensationRun {
  name: SensationName;
  timeline: HapticTimeline;
}

interface SensationPlayback {
  playingName: SensationName | undefined;
  playSensation(name: SensationName): void;
}

/** Plays one demonstration at a time through the shared scheduler. */
export function useSensationPlayback(): SensationPlayback {
  const [clock] = useState(() => new MediaClock(CLOCK_FEEDS.none));
  const [run, setRun] = useState<SensationRun | null>(null);

  useHapticPlayback({
    timeline: run?.timeline ?? null,
    clock,
    mix: run ? SENSATIONS[run.name].mix : 0,
    isEnabled: true,
    followsOutputRoute: false,
    followsTapFilter: false,
  });

  useEffect(() => {
    if (!run) {
      return;
    }
    clock.start();
    const endTimer = setTimeout(() => setRun(null), run.timeline.durationMs);
    return () => {
      clearTimeout(endTimer);
      clock.seek(0);
    };
  }, [clock, run]);

  function playSensation(name: SensationName): void {
    const source = createPointTimelineSource(SENSATIONS[name].timeline);
    setRun({name, timeline: new HapticTimeline(source)});
  }

  return {playingName: run?.name, playSensation};
}
