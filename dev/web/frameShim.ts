// Runs in the preview's frame before the page script, and does what a phone's web view does natively.
import {COMMAND_EVENT_TYPE, USER_AGENT_MARKER} from '@/formats/pageProtocol';
import type {FrameEvent} from './frameProtocol';

// The proxy's frame-ancestors policy limits the parent to loopback pages.
function postFrameEvent(event: FrameEvent): void {
  window.parent.postMessage(event, '*');
}

function reportLocation(isReplacement: boolean): void {
  const {href: url} = window.location;
  postFrameEvent({type: 'location', url, isReplacement});
}

/** Hands over the links that would leave the frame or the proxy. */
function interceptLink(event: MouseEvent): void {
  const link = (event.target as Element).closest?.('a[href]');
  if (event.defaultPrevented || !(link instanceof HTMLAnchorElement)) {
    return;
  }
  if (link.target || link.origin !== window.origin) {
    event.preventDefault();
    postFrameEvent({type: 'link', url: link.href});
  }
}

window.ReactNativeWebView = {
  postMessage: text => postFrameEvent({type: 'message', text}),
};
Object.defineProperty(navigator, 'userAgent', {
  value: `${navigator.userAgent} ${USER_AGENT_MARKER}`,
});
window.addEventListener('message', event => {
  if (event.source === window.parent) {
    event.stopImmediatePropagation();
    window.dispatchEvent(
      new CustomEvent(COMMAND_EVENT_TYPE, {detail: event.data}),
    );
  }
});
window.addEventListener('click', interceptLink);
window.addEventListener('DOMContentLoaded', () => reportLocation(true));
window.navigation?.addEventListener('currententrychange', event =>
  reportLocation(event.navigationType === 'replace'),
);
reportLocation(false);
