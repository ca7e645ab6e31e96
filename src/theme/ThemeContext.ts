import {createContext, useContext} from 'react';
import {darkPalette, lightPalette, type Palette} from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: {isDark: false, colors: lightPalette},
  dark: {isDark: true, colors: darkPalette},
};

/** Wrap controls over video or artwork in `<ThemeContext value={themes.dark}>`. */
export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
