import {spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';

const HOST_ARGUMENTS = [
  '--address=127.0.0.1',
  '--port=0',
  '--page-port=0',
  '--name=Living room laptop',
];

export interface DesktopHostProcess {
  pageUrl: string;
  stopHost(): void;
}

/** Runs the program behind `npm run desktop` on free loopback ports. */
export async function spawnDesktopHost(): Promise<DesktopHostProcess> {
  const host = spawn(
    process.execPath,
    ['--import', 'tsx', 'desktop/host/main.ts', ...HOST_ARGUMENTS],
    {
      cwd: path.join(__dirname, '../..'),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for await (const line of createInterface({input: host.stdout})) {
    const pageUrl = line.match(/http:\S+/)?.[0];
    if (pageUrl) {
      return {pageUrl, stopHost: () => host.kill()};
    }
  }
  throw new Error('The desktop host exited before it printed its URL');
}
