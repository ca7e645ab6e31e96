export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Read methods also accept the URI of a picked file. */
export interface FileSystem {
  /** Root of app storage, without a trailing slash. It changes between launches on iOS. */
  storageUri: string;
  getFreeBytes(): Promise<number>;
  /** Creates missing parents too. The directory is excluded from cloud backup. */
  createDirectory(uri: string): Promise<void>;
  /** Resolves with an empty list when the directory does not exist. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /** Resolves with null when the file does not exist, and for a `content://` URI. */
  getFileSize(uri: string): Promise<number | null>;
  /** `position` must be inside the file. The result is shorter than `length` at its end. */
  readBytes(uri: string, position: number, length: number): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  writeText(uri: string, text: string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
}
