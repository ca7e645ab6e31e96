/** URIs under this path name files of the browser's origin private file system. */
export const STORAGE_URI = '/storage';

export const STORAGE_WORKER_PATH = '/storage-worker.js';
