import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser} from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${PROGRAM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Launches a headless Chromium that can reach loopback only. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
    ],
  });
}
