import {spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';

export interface ServerProcess {
  url: string;
  stopServer(): void;
}

/** Runs a TypeScript program of this project, and resolves when it prints its URL. */
export async function spawnServer(
  scriptPath: string,
  {args = [], env}: {args?: string[]; env?: NodeJS.ProcessEnv},
): Promise<ServerProcess> {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...args],
    {
      cwd: path.join(__dirname, '../..'),
      env: {...process.env, ...env},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for await (const line of createInterface({input: server.stdout})) {
    const url = line.match(/http:\S+/)?.[0];
    if (url) {
      return {url, stopServer: () => server.kill()};
    }
  }
  throw new Error(`${scriptPath} exited before it printed its URL`);
}
