/** The files of assets/sample/, which ship inside the app. */
export type BundledAssetName =
  'sample.m4a' | 'sample.tfha' | 'sample.vtt' | 'timing.m4a' | 'timing.tfha';

export interface BundledAssets {
  /** A URI that the video view can play. */
  getMediaUri(name: BundledAssetName): string;
  readBytes(name: BundledAssetName): Promise<Uint8Array>;
  readText(name: BundledAssetName): Promise<string>;
}
