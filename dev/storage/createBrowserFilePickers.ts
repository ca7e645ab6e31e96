import type {FilePickers, PickedFile} from '@/platform/filePickers';
import {registerPickedFile} from './browserFiles';

function openFileChooser(
  accept: string,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<PickedFile[]>(resolve => {
    input.onchange = () =>
      resolve([...(input.files ?? [])].map(registerPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFilePickers(): FilePickers {
  return {
    pickFromPhotos: () => openFileChooser('video/*', true),
    pickFromFiles: () => openFileChooser('', true),
    pickCaptionFile: async () => (await openFileChooser('', false))[0] ?? null,
    // Dropping a file on the page stands for "Open with Tunefelt".
    subscribeToOpenedFiles: listener => {
      const subscription = new AbortController();
      const {signal} = subscription;
      window.addEventListener('dragover', event => event.preventDefault(), {
        signal,
      });
      window.addEventListener(
        'drop',
        event => {
          event.preventDefault();
          [...(event.dataTransfer?.files ?? [])].forEach(file =>
            listener(registerPickedFile(file)),
          );
        },
        {signal},
      );
      return () => subscription.abort();
    },
  };
}
