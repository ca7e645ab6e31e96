import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {BrowserViewProps} from '@/platform/webBrowser';
import {getProfileNumber} from './browsingProfile';
import {FrameHistory} from './FrameHistory';
import {injectFrameScript, type FrameEvent} from './frameProtocol';
import {getProxyUrl, getSiteUrl} from './proxyAddress';

const FRAME_STYLE = {flex: 1, minHeight: 0, border: 0, background: 'white'};
const REMOTE_SITE_NOTICE = `<body style="margin: 48px 24px; font: 15px/1.5 system-ui; text-align: center">
  <h2>This site opens on a phone</h2>
  <p>The preview opens only the demo page and http pages on 127.0.0.1 or localhost.</p>`;

interface FrameLoad {
  key: number;
  attributes: {src?: string; srcDoc?: string; sandbox: string};
}

/** Stands in for the phone's web view, with the same page script. */
export function IframeBrowserView({
  ref,
  request,
  onLocationChange,
  onLoadProgress,
  onFailure,
  onUnhandledLink,
  onMessage,
}: BrowserViewProps): ReactElement | null {
  const iframe = useRef<HTMLIFrameElement>(null);
  const isAwaitingDocument = useRef(false);
  const [history] = useState(() => new FrameHistory());
  const [load, setLoad] = useState<FrameLoad | null>(null);

  function reportLocation(): void {
    const {currentUrl: url, canGoBack, canGoForward} = history;
    onLocationChange({url, canGoBack, canGoForward});
  }

  function getFrameAttributes(): FrameLoad['attributes'] {
    if (request.html !== undefined) {
      return {
        srcDoc: injectFrameScript(request.html),
        sandbox: 'allow-scripts',
      };
    }
    const src = getProxyUrl(history.currentUrl, {
      previewPort: window.location.port,
      profileNumber: getProfileNumber(),
    });
    return src
      ? {src, sandbox: 'allow-scripts allow-same-origin allow-forms'}
      : {
          srcDoc: injectFrameScript(REMOTE_SITE_NOTICE),
          sandbox: 'allow-scripts',
        };
  }

  function loadHistoryEntry(offset: number): void {
    history.moveIndex(offset);
    isAwaitingDocument.current = true;
    const attributes = getFrameAttributes();
    setLoad(previous => ({key: (previous?.key ?? 0) + 1, attributes}));
    onLoadProgress(0);
  }

  const openUrl = useEffectEvent((url: string) => {
    history.pushUrl(url);
    loadHistoryEntry(0);
  });

  const handleFrameEvent = useEffectEvent((event: FrameEvent) => {
    switch (event.type) {
      case 'location': {
        const url = load?.attributes.src
          ? getSiteUrl(event.url)
          : history.currentUrl;
        // A redirect replaces the entry that was requested.
        if (event.isReplacement || isAwaitingDocument.current) {
          history.replaceUrl(url);
        } else {
          history.pushUrl(url);
        }
        isAwaitingDocument.current = false;
        return reportLocation();
      }
      case 'link':
        return onUnhandledLink(getSiteUrl(event.url));
      case 'message':
        return onMessage(event.text, history.currentUrl);
      case 'failure':
        return onFailure(event.reason, history.currentUrl);
    }
  });

  useEffect(() => openUrl(request.url), [request.url]);

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent<FrameEvent>): void {
      if (source === iframe.current?.contentWindow) {
        handleFrameEvent(data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useImperativeHandle(ref, () => ({
    goBack: () => loadHistoryEntry(-1),
    goForward: () => loadHistoryEntry(1),
    reloadPage: () => loadHistoryEntry(0),
    // A page cannot stop the load of another origin's frame.
    stopLoading: () => onLoadProgress(1),
    sendCommand: command =>
      iframe.current?.contentWindow?.postMessage(command, '*'),
  }));

  return (
    load && (
      <iframe
        key={load.key}
        ref={iframe}
        {...load.attributes}
        title="Web page"
        allow="fullscreen; autoplay"
        onLoad={() => onLoadProgress(1)}
        style={FRAME_STYLE}
      />
    )
  );
}
