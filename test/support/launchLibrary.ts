import {createAppStores} from '@/store/createAppStores';

export async function flushAsyncWork() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app's stores and services without React. Pass the same platform again to relaunch. */
export async function launchLibrary(platform) {
  jest.useFakeTimers();
  const stores = await createAppStores(platform);
  await flushAsyncWork();
  const listItems = () => stores.library.getState().items;

  /** See `createFakeFilePickers` for the fields of a description. */
  async function importFiles(...descriptions) {
    const mediaIds = stores.mediaLibrary.importFiles(
      descriptions.map(platform.filePickers.createFile),
    );
    await flushAsyncWork();
    return mediaIds;
  }

  return {
    ...stores,
    listItems,
    importFiles,
    importFile: async (description = {}) =>
      (await importFiles({name: 'Afterglow.mp3', ...description}))[0],
    findItem: mediaId => listItems().find(item => item.id === mediaId),
    getProgress: mediaId =>
      stores.imports.getState().progressByMediaId.get(mediaId),
  };
}

/** Lists the names of the files in app storage and in the pickers' temporary directory. */
export function listContainerFileNames({fileSystem}) {
  return fileSystem
    .listFileUris('file:///container/')
    .map(uri => uri.split('/').at(-1));
}
