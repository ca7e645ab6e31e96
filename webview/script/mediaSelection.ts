/** A media element, an element that contains one, or a CSS selector for either. */
export type MediaTarget = Element | string;

const MEDIA_SELECTOR = 'video, audio';
const DURATION_TOLERANCE_MS = 1000;

export function listMediaElements(
  root: ParentNode = document,
): HTMLMediaElement[] {
  return Array.from(root.querySelectorAll<HTMLMediaElement>(MEDIA_SELECTOR));
}

/** Throws a `SyntaxError` when `target` is an invalid selector. */
export function resolveMediaTarget(target: MediaTarget): HTMLMediaElement[] {
  const element =
    typeof target === 'string' ? document.querySelector(target) : target;
  if (element instanceof HTMLMediaElement) {
    return [element];
  }
  return element ? listMediaElements(element.shadowRoot ?? element) : [];
}

function isBackgroundVideo(media: HTMLMediaElement): boolean {
  return media.muted && !media.controls && (media.autoplay || media.loop);
}

function getDisplayedArea(media: HTMLMediaElement): number {
  return media.clientWidth * media.clientHeight;
}

/**
 * Picks the element that a track of `durationMs` belongs to. Each preference
 * narrows the candidates unless none of them satisfies it; the largest of the
 * remainder wins.
 */
export function selectMediaElement(
  elements: HTMLMediaElement[],
  durationMs: number,
): HTMLMediaElement | undefined {
  const preferences: ((media: HTMLMediaElement) => boolean)[] = [
    media =>
      Math.abs(media.duration * 1000 - durationMs) <= DURATION_TOLERANCE_MS,
    media => !isBackgroundVideo(media),
    media => !media.paused,
  ];
  let candidates = elements;
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) {
      candidates = candidates.filter(isPreferred);
    }
  }
  return candidates.sort(
    (first, second) => getDisplayedArea(second) - getDisplayedArea(first),
  )[0];
}
