export const darkPalette = {
  background: '#000000',
  /** Top of the gradient behind the Library and a connected desktop session. */
  backgroundTint: '#1D1738',
  /** Rows and the tab bar. */
  surface: '#121214',
  /** Sheets and dialogs. */
  raisedSurface: '#1C1C1F',
  placeholder: '#26262A',
  tonalFill: 'rgba(255, 255, 255, 0.08)',
  strongFill: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#EDEDEF',
  secondaryText: '#A1A1A8',
  /** One main action per screen. */
  accent: '#FFFFFF',
  onAccent: '#000000',
  /** `voice` and `bass` appear only where vibration is shown or mixed. */
  voice: '#FFB454',
  bass: '#9D8CFF',
  error: '#FF6B6B',
  success: '#5EDBA5',
};

export type Palette = typeof darkPalette;

export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  background: '#F6F6F8',
  backgroundTint: '#E5E0FA',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  placeholder: '#E8E8EC',
  tonalFill: 'rgba(0, 0, 0, 0.05)',
  strongFill: 'rgba(0, 0, 0, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.36)',
  text: '#111113',
  secondaryText: '#5E5E66',
  accent: '#111113',
  onAccent: '#FFFFFF',
  voice: '#A85A00',
  bass: '#5B45E0',
  error: '#C62F2F',
  success: '#157A51',
};

/** Diagonal gradient of the app icon and of hero cards, in both themes. */
export const brandGradient = ['#2B2352', '#121214'] as const;
