import type {TrackSource} from './loadTrackText';
import {resolveMediaTarget, type MediaTarget} from './mediaSelection';

export interface TrackDeclaration {
  source: TrackSource;
  /** When absent, every media element of the document is a candidate. */
  media?: MediaTarget;
}

const LINK_SELECTOR = 'link[rel~="haptic-track" i][href]:not([href=""])';

/** The link attributes that `findLinkDeclaration` reads. */
export const LINK_ATTRIBUTES = ['rel', 'href', 'data-media'];

function isDeclaredFor(
  {media}: TrackDeclaration,
  element: HTMLMediaElement,
): boolean {
  try {
    return media !== undefined && resolveMediaTarget(media).includes(element);
  } catch {
    // An invalid selector matches nothing. `PageTrack` reports it if its link is selected.
    return false;
  }
}

/** Among several links, it prefers the one for the most recently started element, then the first. */
export function findLinkDeclaration(
  startedMedia: HTMLMediaElement | undefined,
): TrackDeclaration | undefined {
  const declarations = listLinkDeclarations();
  return (
    declarations.find(
      declaration => startedMedia && isDeclaredFor(declaration, startedMedia),
    ) ?? declarations[0]
  );
}

export function hasLinkDeclaration(element: HTMLMediaElement): boolean {
  return listLinkDeclarations().some(declaration =>
    isDeclaredFor(declaration, element),
  );
}

function listLinkDeclarations(): TrackDeclaration[] {
  return Array.from(
    document.querySelectorAll<HTMLLinkElement>(LINK_SELECTOR),
    link => ({source: link.href, media: link.dataset.media}),
  );
}
