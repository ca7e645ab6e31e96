import type {WebBrowser} from '@/platform/webBrowser';
import {startNewProfile} from './browsingProfile';
import {IframeBrowserView} from './IframeBrowserView';

/** The preview's browser. It needs `createWebProxyMiddleware` in the preview server. */
export function createIframeWebBrowser(): WebBrowser {
  return {
    BrowserView: IframeBrowserView,
    clearBrowsingData: async () => startNewProfile(),
  };
}
