type Gradient = readonly [string, string];

// White bars keep a contrast of at least 3 on every colour.
const ARTWORK_GRADIENTS: readonly Gradient[] = [
  ['#6A55D8', '#1E1745'],
  ['#C2456E', '#3D1446'],
  ['#1F8A8C', '#0E2A47'],
  ['#C75B39', '#47152B'],
  ['#3B74D1', '#1A1B4B'],
  ['#3C8D5A', '#0F2F33'],
];

/** The colours of an item without a cover. The same `mediaId` always gives the same colours. */
export function getArtworkGradient(mediaId: string): Gradient {
  const checksum = [...mediaId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return ARTWORK_GRADIENTS[checksum % ARTWORK_GRADIENTS.length];
}
