import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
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
  const committedUrl = useRef<string | null>(null);
  const provisionalUrl = useRef(request.url);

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
    const {canGoBack, canGoForward} = navigation;
    const url = getPageUrl(navigation.url);
    committedUrl.current = url;
    onLocationChange({url, canGoBack, canGoForward});
  }

  // The load event also reports loads that never replaced the page, such as a stopped one.
  function refreshLocation(navigation: WebViewNavigation): void {
    if (committedUrl.current === null) {
      return;
    }
    const url = getPageUrl(navigation.url);
    // iOS has no other event for single-page navigation.
    const isSinglePageNavigation =
      Platform.OS === 'ios' &&
      getWebOrigin(url) === getWebOrigin(committedUrl.current);
    if (url === committedUrl.current || isSinglePageNavigation) {
      commitLocation(navigation);
    }
  }

  function reportCrash(): void {
    onFailure('crashed', committedUrl.current ?? request.url);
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
        // Android omits the flag, and does not ask about the web pages of a frame.
        const isTopFrame = loadRequest.isTopFrame !== false;
        if (isTopFrame && isAllowed) {
          provisionalUrl.current = loadRequest.url;
        } else if (isTopFrame) {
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
          // iOS reports a failed load with the URL of the previous page.
          Platform.OS === 'ios' ? provisionalUrl.current : nativeEvent.url,
        )
      }
      // On Android the library mistakes a link or redirect with a bad certificate for a subresource.
      onLoadSubResourceError={({nativeEvent}) => {
        if (nativeEvent.url === provisionalUrl.current) {
          onFailure('insecure', nativeEvent.url);
        }
      }}
      onContentProcessDidTerminate={reportCrash}
      onRenderProcessGone={reportCrash}
      onOpenWindow={({nativeEvent}) => onUnhandledLink(nativeEvent.targetUrl)}
      onMessage={({nativeEvent}) =>
        onMessage(nativeEvent.data, getPageUrl(nativeEvent.url))
      }
      // By default a reload covers the page with a spinner; the toolbar already shows progress.
      renderLoading={() => <></>}
      style={request.html !== undefined && styles.builtInPage}
    />
  );
}

const styles = StyleSheet.create({
  // Sites rely on the default white, which would flash before the dark demo page.
  builtInPage: {backgroundColor: 'transparent'},
});
