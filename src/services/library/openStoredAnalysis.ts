import {openAnalysisFile, type AnalysisFile} from '@/formats/analysisFile';
import type {FileSystem} from '@/platform/fileSystem';
import {getItemFiles} from './itemFiles';

/** Resolves with null when the file is missing, unreadable, damaged or outdated. */
export async function openStoredAnalysis(
  fileSystem: FileSystem,
  mediaId: string,
): Promise<AnalysisFile | null> {
  const {analysisUri} = getItemFiles(fileSystem, mediaId);
  try {
    const sizeBytes = await fileSystem.getFileSize(analysisUri);
    return sizeBytes === null
      ? null
      : await openAnalysisFile({
          sizeBytes,
          readBytes: (position, length) =>
            fileSystem.readBytes(analysisUri, position, length),
        });
  } catch {
    return null;
  }
}
