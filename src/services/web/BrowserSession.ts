import {createStore} from 'zustand/vanilla';
import {getWebOrigin} from '@/formats/webAddress';
import type {NetworkState} from '@/platform/PlatformServices';
import type {
  BrowserViewEvents,
  BrowserViewHandle,
  LoadFailureReason,
  PageLocation,
  PageRequest,
} from '@/platform/webBrowser';
import {showErrorMessage} from '@/services/userMessages';
import type {ReadonlyStore} from '@/types/subscription';
import {DEMO_PAGE_HTML} from './demoPage.generated';
import {PageBridge} from './PageBridge';

// The .example domain is reserved, so no real site can share this origin.
const DEMO_PAGE_ORIGIN = 'https://tunefelt.example';
export const DEMO_PAGE_URL = `${DEMO_PAGE_ORIGIN}/`;

export type PageFailureReason = LoadFailureReason | 'offline';

export type BrowserContent =
  | {kind: 'start'}
  /** A new `viewKey` replaces the web view, and with it the back and forward list. */
  | {kind: 'page'; request: PageRequest; viewKey: number}
  | {kind: 'failure'; reason: PageFailureReason; previousUrl: string | null};

export interface BrowserState {
  content: BrowserContent;
  /** What the toolbar shows. It is meaningless on the start page. */
  location: PageLocation;
  loadProgress: number;
}

function createLocation(url: string): PageLocation {
  return {url, title: '', canGoBack: false, canGoForward: false};
}

/** The navigation rules of the Web tab. */
export class BrowserSession {
  readonly store = createStore<BrowserState>(() => ({
    content: {kind: 'start'},
    location: createLocation(''),
    loadProgress: 1,
  }));
  readonly view: {current: BrowserViewHandle | null} = {current: null};
  readonly bridge = new PageBridge(command =>
    this.view.current?.sendCommand(command),
  );
  readonly viewEvents: BrowserViewEvents = {
    onLocationChange: location => this.commitLocation(location),
    onLoadProgress: loadProgress => this.store.setState({loadProgress}),
    onFailure: (reason, url) =>
      this.showFailure(
        reason === 'unreachable' && this.isOffline() ? 'offline' : reason,
        url,
      ),
    onUnhandledLink: url => this.openUrl(url),
    onMessage: (text, senderUrl) => this.bridge.receiveMessage(text, senderUrl),
  };
  private readonly networkState: ReadonlyStore<NetworkState>;
  private committedUrl: string | null = null;
  private viewKey = 0;

  constructor(networkState: ReadonlyStore<NetworkState>) {
    this.networkState = networkState;
  }

  openUrl(url: string): void {
    const origin = getWebOrigin(url);
    if (origin === null) {
      showErrorMessage(
        "This link can't be opened.",
        'Tunefelt opens only web pages.',
      );
    } else if (origin === DEMO_PAGE_ORIGIN) {
      this.loadRequest({url: DEMO_PAGE_URL, html: DEMO_PAGE_HTML});
    } else if (this.isOffline()) {
      this.showFailure('offline', url);
    } else {
      this.loadRequest({url});
    }
  }

  goBack(): void {
    const {content, location} = this.store.getState();
    if (location.canGoBack) {
      this.view.current?.goBack();
    } else if (content.kind === 'failure' && content.previousUrl !== null) {
      this.openUrl(content.previousUrl);
    } else {
      this.closePage();
    }
  }

  handleBackButton(): void {
    if (!this.bridge.exitFullScreen()) {
      this.goBack();
    }
  }

  goForward(): void {
    this.view.current?.goForward();
  }

  reloadPage(): void {
    const {content, location} = this.store.getState();
    // A web view would reload inline HTML from the network.
    if (content.kind === 'page' && content.request.html === undefined) {
      this.view.current?.reloadPage();
    } else {
      this.openUrl(location.url);
    }
  }

  stopLoading(): void {
    this.view.current?.stopLoading();
    this.store.setState({loadProgress: 1});
  }

  closePage(): void {
    this.committedUrl = null;
    this.bridge.setPageUrl(null);
    this.store.setState(this.store.getInitialState());
  }

  /** Retries the page that failed for lack of a connection. */
  handleNetworkChange(): void {
    const {content} = this.store.getState();
    if (content.kind === 'failure' && content.reason === 'offline') {
      this.reloadPage();
    }
  }

  private isOffline(): boolean {
    return !this.networkState.getState().isConnected;
  }

  private loadRequest(request: PageRequest): void {
    if (this.canReuseView(request)) {
      // The toolbar keeps the visible page's address until the new page commits.
      this.bridge.pauseMedia();
    } else {
      this.viewKey += 1;
      this.bridge.setPageUrl(null);
      this.store.setState({location: createLocation(request.url)});
    }
    this.store.setState({
      content: {kind: 'page', request, viewKey: this.viewKey},
      loadProgress: 0,
    });
  }

  /** A web view ignores a repeated request, and cannot return to inline HTML through its history. */
  private canReuseView(request: PageRequest): boolean {
    const {content, location} = this.store.getState();
    return (
      content.kind === 'page' &&
      content.request.html === undefined &&
      request.html === undefined &&
      request.url !== content.request.url &&
      request.url !== location.url
    );
  }

  private commitLocation(location: PageLocation): void {
    this.committedUrl = getWebOrigin(location.url) ? location.url : null;
    this.bridge.setPageUrl(location.url);
    this.store.setState({location});
  }

  /** Unmounts the web view, which is unusable after a crash. */
  private showFailure(reason: PageFailureReason, url: string): void {
    const previousUrl = this.committedUrl === url ? null : this.committedUrl;
    this.bridge.setPageUrl(null);
    this.store.setState({
      content: {kind: 'failure', reason, previousUrl},
      location: createLocation(url),
      loadProgress: 1,
    });
  }
}
