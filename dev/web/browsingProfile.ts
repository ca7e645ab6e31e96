const STORAGE_KEY = 'tunefelt.preview.browsingProfile';

export function getProfileNumber(): number {
  return Number(localStorage.getItem(STORAGE_KEY));
}

/** A page cannot erase another origin's data, so the preview moves every site to a new origin. */
export function startNewProfile(): void {
  localStorage.setItem(STORAGE_KEY, String(getProfileNumber() + 1));
}
