// The script that the in-app browser injects into each top-level page. `npm run build:web-assets` bundles it.
import {COMMAND_EVENT_TYPE, type PageCommand} from '@/formats/pageProtocol';
import {APP_VERSION} from '@/utils/appVersion';
import {logError, postToApp} from './appChannel';
import type {TrackSource} from './loadTrackText';
import {listMediaElements, type MediaTarget} from './mediaSelection';
import {PageTrack} from './PageTrack';
import {restrictPage} from './restrictPage';
import {
  findLinkDeclaration,
  hasLinkDeclaration,
  LINK_ATTRIBUTES,
  type TrackDeclaration,
} from './trackDeclarations';

declare global {
  interface Window {
    tunefelt?: {version: string; setTrack: typeof setTrack};
  }
}

let scriptDeclaration: TrackDeclaration | undefined;
let lastStartedMedia: HTMLMediaElement | undefined;
let currentTrack: PageTrack | undefined;
let reportedTitle = '';

function setTrack(
  source: TrackSource | null,
  options?: {media?: MediaTarget},
): void {
  scriptDeclaration = source
    ? {
        source: source instanceof URL ? source.href : source,
        media: options?.media,
      }
    : undefined;
  // The content of an object can change between two calls.
  updateCurrentTrack({
    shouldReload: typeof scriptDeclaration?.source === 'object',
  });
}

function updateCurrentTrack({shouldReload = false} = {}): void {
  const declaration =
    scriptDeclaration ?? findLinkDeclaration(lastStartedMedia);
  const isUnchanged =
    declaration?.source === currentTrack?.declaration.source &&
    declaration?.media === currentTrack?.declaration.media;
  if (isUnchanged && !shouldReload) {
    return;
  }
  currentTrack?.dispose();
  currentTrack = declaration && new PageTrack(declaration);
  if (currentTrack) {
    currentTrack.loadTrack();
  } else {
    postToApp({type: 'noTrack'});
  }
}

function handleMediaStart({target}: Event): void {
  if (target instanceof HTMLMediaElement && hasLinkDeclaration(target)) {
    lastStartedMedia = target;
    updateCurrentTrack();
  }
}

function reportDocumentState(): void {
  reportedTitle = document.title;
  postToApp({
    type: 'documentState',
    title: reportedTitle,
    isFullScreen: Boolean(document.fullscreenElement),
  });
}

function handleMutation(): void {
  updateCurrentTrack();
  if (document.title !== reportedTitle) {
    reportDocumentState();
  }
}

function runCommand(command: PageCommand): void {
  switch (command.type) {
    case 'reportState':
      reportDocumentState();
      if (!currentTrack) {
        postToApp({type: 'noTrack'});
      } else if (currentTrack.trackId !== command.knownTrackId) {
        currentTrack.sendToApp();
      }
      break;
    case 'followMedia':
      if (currentTrack?.trackId === command.trackId) {
        currentTrack.followMedia(command.durationMs);
      }
      break;
    case 'pauseMedia':
      listMediaElements().forEach(media => media.pause());
      currentTrack?.listCandidateMedia().forEach(media => media.pause());
      break;
    case 'exitFullScreen':
      document.exitFullscreen();
      break;
    case 'logError':
      logError(command.message);
      break;
  }
}

function installPageScript(): void {
  window.tunefelt = Object.freeze({version: APP_VERSION, setTrack});
  restrictPage();
  window.addEventListener(COMMAND_EVENT_TYPE, event =>
    runCommand((event as CustomEvent<PageCommand>).detail),
  );
  window.addEventListener('pagehide', () => postToApp({type: 'noTrack'}));
  document.addEventListener('fullscreenchange', reportDocumentState);
  document.addEventListener('play', handleMediaStart, {capture: true});
  new MutationObserver(handleMutation).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: LINK_ATTRIBUTES,
  });
  updateCurrentTrack();
  window.dispatchEvent(new Event('tunefeltready'));
}

// An element with the ID "tunefelt" also appears as `window.tunefelt`.
if (!window.tunefelt?.setTrack) {
  installPageScript();
}
