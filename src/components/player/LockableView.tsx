import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

interface LockableViewProps {
  isLocked: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While locked, its controls stay visible but neither touch nor a screen reader reaches them. */
export function LockableView({
  isLocked,
  style,
  children,
}: LockableViewProps): ReactElement {
  return (
    <View aria-hidden={isLocked} style={[style, isLocked && styles.locked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  locked: {pointerEvents: 'none'},
});
