import path from 'node:path';

/** For Node only: a browser fetches the file from its server. */
export const HAPTIC_CORE_PATH = path.join(__dirname, 'haptic-core.wasm');
