// patches/react-native-webview adds `clearBrowsingData`.
import {clearBrowsingData} from 'react-native-webview';
import type {WebBrowser} from '@/platform/webBrowser';
import {NativeBrowserView} from './NativeBrowserView';

export function createNativeWebBrowser(): WebBrowser {
  return {BrowserView: NativeBrowserView, clearBrowsingData};
}
