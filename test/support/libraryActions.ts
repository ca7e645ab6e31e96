import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from './renderApp';

/** The first bytes of an MP4, for the `content` of a picked file. */
export const MP4_HEADER = '\0\0\0\x18ftypisom';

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

/** A row's accessibility label is its title, a comma and its details. */
export function getRowNamePattern(title) {
  return new RegExp(`^${title}, `);
}

export function queryRow(title) {
  return screen.queryByRole('button', {name: getRowNamePattern(title)});
}

/** Runs `rename` or `delete` as a screen reader does. */
export async function runRowAction(title, actionName) {
  await fireEvent(queryRow(title), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}
