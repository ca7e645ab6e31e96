import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {BundledAssetName, BundledAssets} from '@/platform/bundledAssets';

/** Relative to the assets of the APK, or to the iOS app bundle. */
function getAssetPath(name: BundledAssetName): string {
  return `sample/${name}`;
}

function readAsset(
  name: BundledAssetName,
  encoding: 'base64' | 'utf8',
): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(getAssetPath(name), encoding)
    : readFile(`${MainBundlePath}/${getAssetPath(name)}`, encoding);
}

export function createNativeBundledAssets(): BundledAssets {
  return {
    getMediaUri: name =>
      Platform.OS === 'android'
        ? `asset:///${getAssetPath(name)}`
        : encodeURI(`file://${MainBundlePath}/${getAssetPath(name)}`),
    readBytes: async name => toByteArray(await readAsset(name, 'base64')),
    readText: name => readAsset(name, 'utf8'),
  };
}
