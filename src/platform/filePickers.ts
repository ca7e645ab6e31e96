import type {Unsubscribe} from '@/types/subscription';

export interface PickedFile {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
  /** The picker made this copy for the app, which must move or delete it. */
  isTemporaryCopy: boolean;
}

/** Cancelling a picker gives an empty result, not an error. */
export interface FilePickers {
  pickFromPhotos(): Promise<PickedFile[]>;
  pickFromFiles(): Promise<PickedFile[]>;
  pickCaptionFile(): Promise<PickedFile | null>;
  /** Reports files that another app opens with Tunefelt, including the one that launched it. */
  subscribeToOpenedFiles(listener: (file: PickedFile) => void): Unsubscribe;
}
