import {createStore} from 'zustand/vanilla';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import type {HapticTimeline} from '@/haptics/HapticTimeline';
import {MediaClock} from '@/haptics/MediaClock';
import type {PlaybackSample} from './HostConnection';

export interface RemoteMedia {
  title: string;
  /** Null until the computer has analysed the media. */
  timeline: HapticTimeline | null;
}

export interface RemotePlaybackState {
  media: RemoteMedia | null;
  isPlaying: boolean;
  /** The app left the foreground, so vibration waits for the user. */
  isVibrationPaused: boolean;
}

/** Mirrors the computer's player on the phone. */
export class RemotePlayback {
  readonly clock = new MediaClock(CLOCK_FEEDS.desktop);
  readonly store = createStore<RemotePlaybackState>(() => ({
    media: null,
    isPlaying: false,
    isVibrationPaused: false,
  }));

  /** Stops the clock, and with it vibration, synchronously. */
  setMedia(media: RemoteMedia | null): void {
    this.clock.stop();
    this.store.setState({media, isPlaying: false});
  }

  /** Keeps the clock running: the computer may be playing while the timeline opens. */
  setTimeline(timeline: HapticTimeline): void {
    this.store.setState(({media}) => ({media: media && {...media, timeline}}));
  }

  applySample(sample: PlaybackSample): void {
    this.clock.setRate(sample.rate);
    if (!sample.isPlaying) {
      this.clock.seek(sample.positionMs);
      // Pressing Play on the computer counts as the user's request to resume.
      this.store.setState({isPlaying: false, isVibrationPaused: false});
    } else if (this.store.getState().isPlaying) {
      this.clock.addSample(sample);
    } else {
      this.clock.start(sample);
      this.store.setState({isPlaying: true});
    }
  }

  pauseVibration(): void {
    this.store.setState({isVibrationPaused: true});
  }

  resumeVibration(): void {
    this.store.setState({isVibrationPaused: false});
  }
}
