export default function stopPreview() {
  globalThis.previewProcess.stopServer();
}
