import {spawnPreview} from '../../../scripts/browser/spawnPreview';

export default async function startPreview() {
  globalThis.previewProcess = await spawnPreview();
  process.env.PREVIEW_URL = globalThis.previewProcess.url;
}
