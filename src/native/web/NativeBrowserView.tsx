import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {
  WebView,
  type WebViewNavigation,
  type WebViewProps,
} from 'react-native-webview';
import {createCommandScript, USER_AGENT_MARKER} from '@/formats/pageProtocol';
import {getWebOrigin} from '@/formats/webAddress';
import {PAGE_SCRIPT} from '@/platform/pageScript.generated';
import type {BrowserViewProps} from '@/platform/webBrowser';
import {getFailureReason, isLoadAllowed} from './webViewPolicy';

const WEB_VIEW_SETTINGS = {
  applicationNameForUserAgent: USER_AGENT_MARKER,
  // On Android the early injection can miss the document. The script installs itself once.
  injectedJavaScriptBeforeContentLoaded: PAGE_SCRIPT,
  injectedJavaScript: PAGE_SCRIPT,
  // The library would pass a URL outside this list to another app.
  originWhitelist: ['*'],
  allowsInlineMediaPlayback: true,
  allowsFullscreenVideo: true,
  allowsPictureInPictureMediaPlayback: false,
  allowsBackForwardNavigationGestures: true,
  allowsLinkPreview: false,
  decelerationRate: 'normal',
  mediaCapturePermissionGrantType: 'deny',
  thirdPartyCookiesEnabled: false,
  // This check sends data about visited addresses to a third party.
  fraudulentWebsiteWarningEnabled: false,
} satisfies WebViewProps;

export function NativeBrowserView({
  ref,
  request,
  onLocationChange,
  onLoadProgress,
  onFailure,
  onUnhandledLink,
  onMessage,
}: BrowserViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const committedUrl = useRef(request.url);
  // iOS reports a failed load with the URL of the previous page.
  const provisionalUrl = useRef<string | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webView.current?.goBack(),
      goForward: () => webView.current?.goForward(),
      reloadPage: () => webView.current?.reload(),
      stopLoading: () => webView.current?.stopLoading(),
      sendCommand: command =>
        webView.current?.injectJavaScript(createCommandScript(command)),
    }),
    [],
  );

  // Android reports inline HTML as about:blank or as a data: URL.
  function getPageUrl(reportedUrl: string): string {
    return request.html === undefined ? reportedUrl : request.url;
  }

  function commitLocation(navigation: WebViewNavigation): void {
    const {title, canGoBack, canGoForward} = navigation;
    const url = getPageUrl(navigation.url);
    committedUrl.current = url;
    onLocationChange({url, title, canGoBack, canGoForward});
  }

  // This event also reports loads that never replaced the page, so it must not change the origin.
  function refreshLocation(navigation: WebViewNavigation): void {
    const origin = getWebOrigin(getPageUrl(navigation.url));
    if (origin === getWebOrigin(committedUrl.current)) {
      commitLocation(navigation);
    }
  }

  return (
    <WebView
      {...WEB_VIEW_SETTINGS}
      ref={webView}
      source={
        request.html === undefined
          ? {uri: request.url}
          : {html: request.html, baseUrl: request.url}
      }
      onShouldStartLoadWithRequest={loadRequest => {
        const isAllowed = isLoadAllowed(loadRequest);
        if (isAllowed && loadRequest.isTopFrame) {
          provisionalUrl.current = loadRequest.url;
        } else if (!isAllowed && loadRequest.isTopFrame !== false) {
          onUnhandledLink(loadRequest.url);
        }
        return isAllowed;
      }}
      // With patches/react-native-webview, both platforms emit this event on commit.
      onLoadStart={({nativeEvent}) => commitLocation(nativeEvent)}
      onLoad={({nativeEvent}) => refreshLocation(nativeEvent)}
      onLoadProgress={({nativeEvent}) => onLoadProgress(nativeEvent.progress)}
      onError={({nativeEvent}) =>
        onFailure(
          getFailureReason(nativeEvent),
          provisionalUrl.current ?? nativeEvent.url,
        )
      }
      onContentProcessDidTerminate={() =>
        onFailure('crashed', committedUrl.current)
      }
      onRenderProcessGone={() => onFailure('crashed', committedUrl.current)}
      onOpenWindow={({nativeEvent}) => onUnhandledLink(nativeEvent.targetUrl)}
      onMessage={({nativeEvent}) =>
        onMessage(nativeEvent.data, getPageUrl(nativeEvent.url))
      }
      // By default a reload covers the page with a spinner; the toolbar already shows progress.
      renderLoading={() => <></>}
    />
  );
}
