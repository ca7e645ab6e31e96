import {readFileSync} from 'node:fs';
import path from 'node:path';

const GUIDE_PATH = path.join(__dirname, '../../../docs/haptic-tracks.md');

/** Returns the guide's first code block in `language` that contains `text`. */
export function readGuideExample(language, text) {
  const blocks = readFileSync(GUIDE_PATH, 'utf8').matchAll(
    /```(\w+)\n(.*?)```/gs,
  );
  return [...blocks].find(
    block => block[1] === language && block[2].includes(text),
  )[2];
}
