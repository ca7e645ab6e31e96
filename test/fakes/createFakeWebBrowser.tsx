import {useImperativeHandle} from 'react';
import {View} from 'react-native';

const REPORT_INTERVAL_MS = 100;

/** A `WebBrowser` with extra members that let a test act as the web view and as the page script. */
export function createFakeWebBrowser() {
  const handle = {
    goBack: jest.fn(),
    goForward: jest.fn(),
    reloadPage: jest.fn(),
    stopLoading: jest.fn(),
    sendCommand: jest.fn(),
  };
  let viewProps;
  let pageUrl;
  let trackCount = 0;
  let reportTimer;

  function BrowserView(props) {
    viewProps = props;
    useImperativeHandle(props.ref, () => handle, []);
    return <View testID="browser-view" />;
  }

  function postMessage(message) {
    viewProps.onMessage(JSON.stringify(message), pageUrl);
  }

  return {
    BrowserView,
    clearBrowsingData: jest.fn(async () => {}),

    handle,
    getViewProps: () => viewProps,
    /** Finishes loading the requested page, or the one that `location` describes. */
    commitPage: (location = {}) => {
      pageUrl = location.url ?? viewProps.request.url;
      viewProps.onLocationChange({
        url: pageUrl,
        canGoBack: false,
        canGoForward: false,
        ...location,
      });
      viewProps.onLoadProgress(1);
    },
    postMessage,
    reportDocumentState: state =>
      postMessage({
        type: 'documentState',
        title: '',
        isFullScreen: false,
        ...state,
      }),
    declareTrack: text =>
      postMessage({
        type: 'trackLoaded',
        trackId: `track-${++trackCount}`,
        sourceUrl: `${pageUrl}track.json`,
        text,
      }),
    /** Reports an advancing position until `pauseMedia`. It ignores the app's commands. */
    playMedia: (startPositionMs = 0) => {
      const startEpochMs = Date.now();
      const reportPosition = () =>
        postMessage({
          type: 'mediaPlaying',
          positionMs: startPositionMs + Date.now() - startEpochMs,
          rate: 1,
          capturedAtEpochMs: Date.now(),
        });
      reportTimer = setInterval(reportPosition, REPORT_INTERVAL_MS);
      reportPosition();
    },
    pauseMedia: () => {
      clearInterval(reportTimer);
      postMessage({type: 'mediaStopped'});
    },
  };
}
