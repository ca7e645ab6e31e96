import {advanceTime, pressControl} from './renderApp';

/** Presses "From Files" in the Library and picks `files`. See `createFakeFilePickers` for their fields. */
export async function pickFiles(platform, ...files) {
  platform.filePickers.selectFiles(...files);
  await pressControl('From Files');
}

/** Imports one file from the Library and waits until Player opens. */
export async function importFile(platform, name = 'Afterglow.mp3') {
  await pickFiles(platform, {name});
  await advanceTime(1000);
}

/** A row's accessibility label is its title, a comma and its state. */
export function getRowNamePattern(title) {
  return new RegExp(`^${title}, `);
}
