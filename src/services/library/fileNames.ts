import {MAX_TITLE_LENGTH, type MediaKind} from '@/types/media';

// At least one letter, so that "Take 1.25" keeps its number.
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z\d]{2,4})$/i;
const AUDIO_EXTENSION_PATTERN =
  /^(aac|aax|aif[cf]?|amr|caf|flac|m4[abpr]|mp[23]|og[ag]|opus|wav|wma)$/;

/** Returns the extension in lower case, without the dot. */
export function getFileExtension(fileName: string | null): string | null {
  return fileName?.match(EXTENSION_PATTERN)?.[1].toLowerCase() ?? null;
}

/** The kind to show until the container has been read, or when it cannot be. */
export function guessMediaKind(fileName: string | null): MediaKind {
  return AUDIO_EXTENSION_PATTERN.test(getFileExtension(fileName) ?? '')
    ? 'audio'
    : 'video';
}

/** Returns one line of at most `MAX_TITLE_LENGTH` characters, or null when `text` is blank. */
export function normaliseTitle(text: string): string | null {
  const title = text
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // Truncation can split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
  return title === '' ? null : title;
}

export function getTitleFromFileName(fileName: string | null): string {
  const baseName = fileName?.replace(EXTENSION_PATTERN, '') ?? '';
  return normaliseTitle(baseName) ?? 'Untitled';
}
