import {createEmitter} from '@/utils/createEmitter';

// An MPEG-1 Layer III frame header, padded to the length of one frame at 128 kbit/s.
const MP3_FRAME = Buffer.concat([Buffer.from('fffb9064', 'hex')], 417);

/** Each picker returns the files passed to `selectFiles` since the previous pick, or else cancels. */
export function createFakeFilePickers(fileSystem) {
  const openedFiles = createEmitter();
  const selectedFiles = [];
  let fileCount = 0;

  /** `content` is a string or bytes. A file that is not a temporary copy is outside the container. */
  function createFile({
    name,
    content = MP3_FRAME,
    isTemporaryCopy = true,
    ...overrides
  }) {
    fileCount += 1;
    const directoryUri = isTemporaryCopy
      ? 'file:///container/tmp'
      : 'content://documents';
    const uri = `${directoryUri}/${fileCount}/${encodeURIComponent(name)}`;
    const bytes = Buffer.from(content);
    fileSystem.writeBytes(uri, bytes);
    return {uri, name, sizeBytes: bytes.length, isTemporaryCopy, ...overrides};
  }

  return {
    pickFromPhotos: async () => selectedFiles.splice(0),
    pickFromFiles: async () => selectedFiles.splice(0),
    pickCaptionFile: async () => selectedFiles.shift() ?? null,
    subscribeToOpenedFiles: openedFiles.subscribe,

    // The remaining members exist only for tests.
    createFile,
    selectFiles: (...descriptions) => {
      selectedFiles.push(...descriptions.map(createFile));
    },
    openFileFromAnotherApp: description =>
      openedFiles.emit(createFile(description)),
  };
}
