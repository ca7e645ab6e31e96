import {importFile, queryRow, runRowAction} from '../support/libraryActions';
import {pressControl, renderApp} from '../support/renderApp';

it('removes a deleted item from the list and removes its files', async () => {
  const platform = await renderApp();
  await importFile(platform, 'Afterglow.mp3');
  await pressControl('Close player');
  expect(platform.fileSystem.listFileUris()).not.toEqual([]);

  await runRowAction('Afterglow', 'delete');
  await pressControl('Delete');

  expect(queryRow('Afterglow')).toBeNull();
  expect(platform.fileSystem.listFileUris()).toEqual([]);
});
