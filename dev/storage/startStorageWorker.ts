import {STORAGE_WORKER_PATH} from './storagePaths';

/** Resolves once the service worker controls this page. */
export async function startStorageWorker(): Promise<void> {
  const {serviceWorker} = navigator;
  if (serviceWorker.controller) {
    return;
  }
  const controllerChange = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register(STORAGE_WORKER_PATH);
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}
