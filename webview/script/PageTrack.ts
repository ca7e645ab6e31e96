import type {TrackMessage} from '@/formats/pageProtocol';
import {logError, postToApp} from './appChannel';
import {loadTrackText} from './loadTrackText';
import {
  listMediaElements,
  resolveMediaTarget,
  selectMediaElement,
} from './mediaSelection';
import {reportPlayback} from './reportPlayback';
import type {TrackDeclaration} from './trackDeclarations';

// A data: URL is as long as the track itself.
const MAX_SOURCE_URL_LENGTH = 2048;

/** One declared track, from its download until another declaration replaces it. */
export class PageTrack {
  // `crypto.randomUUID` is unavailable on http pages.
  readonly trackId = Math.random().toString(36).slice(2);
  private readonly download = new AbortController();
  private playbackReports?: AbortController;
  private message: TrackMessage = {type: 'trackLoading'};

  constructor(readonly declaration: TrackDeclaration) {}

  async loadTrack(): Promise<void> {
    const {trackId} = this;
    const {source} = this.declaration;
    const url = typeof source === 'string' ? source : location.href;
    const sourceUrl = url.slice(0, MAX_SOURCE_URL_LENGTH);
    this.sendToApp();
    try {
      // An invalid media selector throws here, once, instead of at every report.
      this.listCandidateMedia();
      const text = await loadTrackText(source, this.download.signal);
      this.finishDownload({type: 'trackLoaded', trackId, sourceUrl, text});
    } catch (error) {
      if (!this.download.signal.aborted) {
        logError(`${sourceUrl}: ${(error as Error).message}`);
      }
      this.finishDownload({type: 'trackFailed', trackId});
    }
  }

  sendToApp(): void {
    postToApp(this.message);
  }

  followMedia(durationMs: number): void {
    this.playbackReports?.abort();
    this.playbackReports = new AbortController();
    reportPlayback(
      () => selectMediaElement(this.listCandidateMedia(), durationMs),
      this.playbackReports.signal,
    );
  }

  listCandidateMedia(): HTMLMediaElement[] {
    const {media} = this.declaration;
    return media ? resolveMediaTarget(media) : listMediaElements();
  }

  dispose(): void {
    this.download.abort();
    this.playbackReports?.abort();
  }

  private finishDownload(message: TrackMessage): void {
    if (!this.download.signal.aborted) {
      // This closes the connection of an oversized track.
      this.download.abort();
      this.message = message;
      this.sendToApp();
    }
  }
}
