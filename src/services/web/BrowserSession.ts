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
  return {url, canGoBack: false, canGoForward: false};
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
    onLoadProgress: progress => this.setLoadProgress(progress),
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
  /** A web view can reload or return to a page only if it has committed that page from the network. */
  private hasNetworkPage = false;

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
    } else if (this.hasNetworkPage && url === this.committedUrl) {
      this.view.current?.reloadPage();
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
    if (this.hasNetworkPage) {
      this.view.current?.reloadPage();
    } else {
      this.openUrl(this.store.getState().location.url);
    }
  }

  stopLoading(): void {
    this.view.current?.stopLoading();
    this.store.setState({loadProgress: 1});
  }

  closePage(): void {
    this.committedUrl = null;
    this.resetPageState();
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
      this.resetPageState();
      this.store.setState({location: createLocation(request.url)});
    }
    this.store.setState({
      content: {kind: 'page', request, viewKey: this.viewKey},
      loadProgress: 0,
    });
  }

  private canReuseView(request: PageRequest): boolean {
    const {content} = this.store.getState();
    // A web view ignores a repeated request.
    const isRepeated =
      content.kind === 'page' && content.request.url === request.url;
    return this.hasNetworkPage && request.html === undefined && !isRepeated;
  }

  private resetPageState(): void {
    this.hasNetworkPage = false;
    this.bridge.setPageUrl(null);
  }

  private setLoadProgress(loadProgress: number): void {
    if (this.store.getState().content.kind === 'page') {
      this.store.setState({loadProgress});
    }
  }

  private commitLocation(location: PageLocation): void {
    const {content} = this.store.getState();
    // After a failure Android loads its own error page, and can report that before the view unmounts.
    if (content.kind !== 'page') {
      return;
    }
    this.hasNetworkPage = content.request.html === undefined;
    this.committedUrl = getWebOrigin(location.url) ? location.url : null;
    this.bridge.setPageUrl(location.url);
    this.store.setState({location});
  }

  /** Unmounts the web view, which is unusable after a crash. */
  private showFailure(reason: PageFailureReason, url: string): void {
    const previousUrl = this.committedUrl === url ? null : this.committedUrl;
    this.resetPageState();
    this.store.setState({
      content: {kind: 'failure', reason, previousUrl},
      location: createLocation(url),
      loadProgress: 1,
    });
  }
}
