import {createStore} from 'zustand/vanilla';
import {
  checkCaptionFileSize,
  parseCaptions,
  type Cue,
} from '@/formats/captions';
import {
  getFileExtension,
  getTitleFromFileName,
} from '@/services/library/fileNames';
import {describeOpenError} from './describeOpenError';
import {prepareMedia, releaseMedia, type PreparedMedia} from './prepareMedia';

// Includes unsupported formats, so that they get the caption parser's error instead of the decoder's.
const CAPTION_EXTENSION_PATTERN =
  /^(ass|lrc|sbv|smi|srt|ssa|sub|ttml|txt|vtt)$/;

export interface AnalysisTask {
  title: string;
  percent: number;
}

interface MediaLoaderState {
  media: PreparedMedia | null;
  cues: Cue[] | null;
  task: AnalysisTask | null;
  errorMessage: string | null;
}

function isCaptionFile(file: File): boolean {
  return CAPTION_EXTENSION_PATTERN.test(getFileExtension(file.name) ?? '');
}

async function fetchSampleFile(extension: string): Promise<File> {
  const response = await fetch(`/sample/sample.${extension}`);
  return new File([await response.blob()], `Sample.${extension}`);
}

/** Opens the viewer's files. The open media is replaced only once the next one is ready. */
export class MediaLoader {
  readonly store = createStore<MediaLoaderState>(() => ({
    media: null,
    cues: null,
    task: null,
    errorMessage: null,
  }));
  private analysisController: AbortController | null = null;

  /** Takes one video or song, one caption file, or both. */
  async openFiles(files: File[]): Promise<void> {
    const mediaFile = files.find(file => !isCaptionFile(file));
    const captionFile = files.find(isCaptionFile);
    const canAddCaptions = !mediaFile || (await this.openMediaFile(mediaFile));
    if (captionFile && canAddCaptions) {
      await this.openCaptionFile(captionFile);
    }
  }

  async openSample(): Promise<void> {
    try {
      await this.openFiles(
        await Promise.all(['m4a', 'vtt'].map(fetchSampleFile)),
      );
    } catch (error) {
      this.setError(describeOpenError(error, 'Sample'));
    }
  }

  cancelAnalysis(): void {
    this.analysisController?.abort();
    this.store.setState({task: null});
  }

  setError(errorMessage: string | null): void {
    this.store.setState({errorMessage});
  }

  /** Resolves with whether `file` is now the open media. */
  private async openMediaFile(file: File): Promise<boolean> {
    this.analysisController?.abort();
    this.analysisController = new AbortController();
    const {signal} = this.analysisController;
    const title = getTitleFromFileName(file.name);
    this.store.setState({task: {title, percent: 0}, errorMessage: null});
    try {
      const media = await prepareMedia(file, {
        signal,
        onProgress: percent => this.store.setState({task: {title, percent}}),
      });
      const previousMedia = this.store.getState().media;
      this.store.setState({media, cues: null, task: null});
      if (previousMedia) {
        releaseMedia(previousMedia);
      }
      return true;
    } catch (error) {
      if (!signal.aborted) {
        this.store.setState({
          task: null,
          errorMessage: describeOpenError(error, file.name),
        });
      }
      return false;
    }
  }

  private async openCaptionFile(file: File): Promise<void> {
    const {media, task} = this.store.getState();
    if (!media || task) {
      return this.setError('Add captions once a video or song is ready.');
    }
    try {
      checkCaptionFileSize(file.size);
      this.store.setState({
        cues: parseCaptions(await file.text()),
        errorMessage: null,
      });
    } catch (error) {
      this.setError(describeOpenError(error, file.name));
    }
  }
}
