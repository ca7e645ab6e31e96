import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {StackHeader} from '@/components/ui/StackHeader';
import {useTheme} from '@/theme/ThemeContext';

interface DesktopLayoutProps {
  backdrop?: ReactNode;
  footer?: ReactNode;
  /** Replaces leaving the screen. */
  onBack?(): void;
  children: ReactNode;
}

/** The frame that every state of the Desktop session screen shares. */
export function DesktopLayout({
  onBack,
  children,
  ...containerProps
}: DesktopLayoutProps): ReactElement {
  const navigation = useNavigation();
  const {isDark} = useTheme();

  // The scanner is dark in both themes.
  useEffect(() => {
    navigation.setOptions({statusBarStyle: isDark ? 'light' : 'dark'});
  }, [navigation, isDark]);

  return (
    <ScreenContainer {...containerProps}>
      <StackHeader
        title="Desktop session"
        onBack={onBack ?? navigation.goBack}
      />
      {children}
    </ScreenContainer>
  );
}
