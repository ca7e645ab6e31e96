import {spawnServer, type ServerProcess} from './spawnServer';

/** Runs the program behind `npm run desktop` on free loopback ports. */
export function spawnDesktopHost(): Promise<ServerProcess> {
  return spawnServer('desktop/host/main.ts', {
    args: [
      '--address=127.0.0.1',
      '--port=0',
      '--page-port=0',
      '--name=Living room laptop',
    ],
  });
}
