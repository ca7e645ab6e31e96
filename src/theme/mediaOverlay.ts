/** Drawn over video or artwork, in both themes. */
export const overlayColors = {
  letterbox: '#000000',
  text: '#FFFFFF',
  /** Keeps a contrast of 4.5 for secondary text, even over a white picture. */
  textBox: 'rgba(0, 0, 0, 0.8)',
} as const;

export const captionTextSizes = {
  small: {fontSize: 14, lineHeight: 18},
  medium: {fontSize: 17, lineHeight: 22},
  large: {fontSize: 22, lineHeight: 27},
} as const;
