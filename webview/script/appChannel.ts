import type {PageMessage} from '@/formats/pageProtocol';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage?(text: string): void};
  }
}

/** A message sent before the web view installs its bridge is lost; the app asks again after the load. */
export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView?.postMessage?.(JSON.stringify(message));
}

export function logError(message: string): void {
  console.error(`Tunefelt: ${message}`);
}
