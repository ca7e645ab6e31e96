import {spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';

export interface PreviewProcess {
  url: string;
  stopServer(): void;
}

/** Starts the preview on a free port, or reuses the one at PREVIEW_URL. */
export async function spawnPreview(): Promise<PreviewProcess> {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stopServer: () => {}};
  }
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/startPreview.ts'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {...process.env, NODE_ENV: 'development', PORT: '0'},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for await (const line of createInterface({input: server.stdout})) {
    const url = line.match(/http:\S+/)?.[0];
    if (url) {
      return {url, stopServer: () => server.kill()};
    }
  }
  throw new Error('The preview server exited before it printed its URL');
}
