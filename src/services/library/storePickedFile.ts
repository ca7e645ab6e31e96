import {detectContainerExtension} from '@/formats/mediaContainer';
import type {PickedFile} from '@/platform/filePickers';
import type {FileSystem} from '@/platform/fileSystem';
import {MAX_MEDIA_DURATION_MS} from '@/types/media';
import {MediaError} from '@/types/MediaError';
import {probeItem} from './decodeItem';
import {
  getFileExtension,
  getTitleFromFileName,
  normaliseTitle,
} from './fileNames';
import type {ImportJob} from './ImportJob';
import {getItemFiles, getSourcePath, resolveStoragePath} from './itemFiles';
import type {LibraryContext} from './libraryContext';
import {writeRecordBackup} from './recordBackup';

const FREE_SPACE_MARGIN = 0.1;
const COPY_END_PERCENT = 30;
const COPY_POLL_INTERVAL_MS = 250;
// A container's duration includes padding. The analyser applies the limit to the decoded audio.
const DURATION_TOLERANCE_MS = 1000;

/** AVFoundation selects its parser by extension, so the content takes precedence over the name. */
async function chooseExtension(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<string> {
  try {
    const extension = await detectContainerExtension((position, length) =>
      fileSystem.readBytes(file.uri, position, length),
    );
    return extension ?? getFileExtension(file.name) ?? 'bin';
  } catch (error) {
    throw new MediaError('unsupported', `Cannot read ${file.uri}: ${error}`);
  }
}

/** A file that only needs a move already occupies its own size, and requires just the margin. */
async function checkFreeSpace(
  fileSystem: FileSystem,
  sizeBytes: number,
  isMove: boolean,
): Promise<void> {
  const requiredBytes =
    (isMove ? 0 : sizeBytes) + Math.ceil(sizeBytes * FREE_SPACE_MARGIN);
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new MediaError(
      'storage',
      `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`,
    );
  }
}

/** Rejects media that cannot be analysed, and adopts its title tag unless the item was renamed. */
async function inspectMedia(
  context: LibraryContext,
  job: ImportJob,
  file: PickedFile,
  mediaUri: string,
): Promise<void> {
  const probe = await probeItem(context, job, mediaUri);
  const title = normaliseTitle(probe.title ?? '');
  const currentTitle = context.records.findItem(job.mediaId)?.title;
  if (title && currentTitle === getTitleFromFileName(file.name)) {
    context.records.updateItem(job.mediaId, {title});
  }
  if (probe.durationMs >= MAX_MEDIA_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new MediaError(
      'tooLong',
      `durationMs ${probe.durationMs} exceeds ${MAX_MEDIA_DURATION_MS}`,
    );
  }
  job.throwIfCancelled();
}

/** `copyFile` reports no progress, so the size of the destination is polled. */
async function copyWithProgress(
  fileSystem: FileSystem,
  job: ImportJob,
  {uri, sizeBytes}: PickedFile,
  destinationUri: string,
): Promise<void> {
  const timer = setInterval(async () => {
    const copiedBytes = await fileSystem
      .getFileSize(destinationUri)
      .catch(() => null);
    if (copiedBytes && sizeBytes) {
      job.reportProgress(copiedBytes / sizeBytes, COPY_END_PERCENT);
    }
  }, COPY_POLL_INTERVAL_MS);
  try {
    await fileSystem.copyFile(uri, destinationUri);
  } finally {
    clearInterval(timer);
  }
}

/** Checks `file` and puts it into the item's directory. Resolves with the URI of the app's copy. */
export async function storePickedFile(
  context: LibraryContext,
  job: ImportJob,
  file: PickedFile,
): Promise<string> {
  const {fileSystem, hapticEngine, records} = context;
  const {directoryUri} = getItemFiles(fileSystem, job.mediaId);
  job.startPhase('copying');

  const pickedExtension = await chooseExtension(fileSystem, file);
  const isAiff = pickedExtension === 'aiff';
  const extension = isAiff ? 'wav' : pickedExtension;
  const sizeBytes = file.sizeBytes ?? (await fileSystem.getFileSize(file.uri));
  const isMove = file.isTemporaryCopy && !isAiff;
  await checkFreeSpace(fileSystem, sizeBytes ?? 0, isMove);

  const partialUri = `${directoryUri}/partial.${extension}`;
  await records.flushChanges();
  await fileSystem.createDirectory(directoryUri);
  if (isAiff) {
    // Android has no AIFF parser.
    await hapticEngine.convertAiffToWav(file.uri, partialUri);
    await inspectMedia(context, job, file, partialUri);
  } else if (isMove) {
    await fileSystem.moveFile(file.uri, partialUri);
    await inspectMedia(context, job, file, partialUri);
  } else {
    await inspectMedia(context, job, file, file.uri);
    await copyWithProgress(fileSystem, job, {...file, sizeBytes}, partialUri);
  }

  const sourcePath = getSourcePath(job.mediaId, extension);
  const sourceUri = resolveStoragePath(fileSystem, sourcePath);
  await fileSystem.moveFile(partialUri, sourceUri);
  records.updateItem(job.mediaId, {sourceUri: sourcePath});
  await writeRecordBackup(context, job.mediaId);
  return sourceUri;
}
