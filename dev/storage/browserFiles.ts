import type {PickedFile} from '@/platform/filePickers';
import {readStoredFile} from './storedFiles';

const pickedFiles = new Map<string, File>();

/** Gives a file from the browser's chooser a URI, as a phone's picker does. */
export function registerPickedFile(file: File): PickedFile {
  const uri = `picked://${pickedFiles.size}/${encodeURIComponent(file.name)}`;
  pickedFiles.set(uri, file);
  return {uri, name: file.name, sizeBytes: file.size, isTemporaryCopy: false};
}

/** Reads a picked or stored file. */
export async function readFile(uri: string): Promise<File> {
  return pickedFiles.get(uri) ?? readStoredFile(uri);
}
