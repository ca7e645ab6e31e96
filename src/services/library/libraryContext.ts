import type {PlatformServices} from '@/platform/PlatformServices';
import type {MediaRecords} from './MediaRecords';

export type LibraryPlatform = Pick<
  PlatformServices,
  'fileSystem' | 'hapticEngine' | 'appState'
>;

/** The dependencies of each step of import, deletion and recovery. */
export interface LibraryContext extends LibraryPlatform {
  records: MediaRecords;
}
