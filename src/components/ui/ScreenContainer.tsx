import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@/theme/ThemeContext';
import {sizes, spacing} from '@/theme/tokens';

interface ScreenContainerProps {
  /** Drawn edge to edge, behind the system bars too. */
  backdrop?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** Full-width buttons pinned to the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen's content inside the safe area. */
export function ScreenContainer({
  backdrop,
  isTab,
  footer,
  children,
}: ScreenContainerProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : Math.max(insets.bottom, spacing.sm) + spacing.xs,
  };
  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      {backdrop}
      <View style={[styles.fill, safeAreaPadding]}>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.sidePadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
