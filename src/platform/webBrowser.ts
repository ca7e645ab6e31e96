import type {ComponentType, Ref} from 'react';
import type {PageCommand} from '@/formats/pageProtocol';

export interface PageRequest {
  url: string;
  /** Replaces the network response, for a built-in page. */
  html?: string;
}

/** The document on screen, as the browser engine reports it. A page cannot forge the origin of `url`. */
export interface PageLocation {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export type LoadFailureReason = 'unreachable' | 'insecure' | 'crashed';

export interface BrowserViewHandle {
  goBack(): void;
  goForward(): void;
  reloadPage(): void;
  stopLoading(): void;
  sendCommand(command: PageCommand): void;
}

export interface BrowserViewEvents {
  onLocationChange(location: PageLocation): void;
  /** `progress` is 0 to 1, and reaches 1 when a load ends for any reason. */
  onLoadProgress(progress: number): void;
  onFailure(reason: LoadFailureReason, url: string): void;
  /** A link that the view does not follow itself: a new window, or a scheme other than http and https. */
  onUnhandledLink(url: string): void;
  /** `text` is untrusted; the origin of `senderUrl` comes from the browser engine. */
  onMessage(text: string, senderUrl: string): void;
}

export interface BrowserViewProps extends BrowserViewEvents {
  ref: Ref<BrowserViewHandle>;
  /** The view navigates when `request.url` changes. */
  request: PageRequest;
}

export interface WebBrowser {
  /** Shows web pages with `PAGE_SCRIPT` injected and `USER_AGENT_MARKER` in the user agent. */
  BrowserView: ComponentType<BrowserViewProps>;
  /** Removes the cookies, storage and cache of every site. */
  clearBrowsingData(): Promise<void>;
}
