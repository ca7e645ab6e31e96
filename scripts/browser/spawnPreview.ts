import {spawnServer, type ServerProcess} from './spawnServer';

/** Starts the preview on a free port, or reuses the one at PREVIEW_URL. */
export async function spawnPreview(): Promise<ServerProcess> {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stopServer: () => {}};
  }
  return spawnServer('dev/server/startPreview.ts', {
    env: {NODE_ENV: 'development', PORT: '0'},
  });
}
