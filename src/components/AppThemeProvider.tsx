import type {PropsWithChildren, ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {useSetting} from '@/hooks/useSetting';
import {themes, ThemeContext} from '@/theme/ThemeContext';

export function AppThemeProvider({children}: PropsWithChildren): ReactElement {
  const [themeSetting] = useSetting('theme');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    themes[themeSetting === 'auto' ? systemThemeName : themeSetting];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
