import path from 'node:path';
import {bundleScript} from '../../../../scripts/bundleScript';

/** For Node: returns the script that a server must serve at MEDIA_WORKER_PATH. */
export function bundleMediaWorker(): Promise<string> {
  return bundleScript(path.join(__dirname, 'mediaWorker.ts'));
}
