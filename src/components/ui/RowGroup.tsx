import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface RowGroupProps {
  title?: string;
  /** Use `tonalFill` inside a sheet, whose own colour can equal `surface`. */
  fill?: 'surface' | 'tonalFill';
  /** One element per row. */
  children: ReactNode;
}

export function RowGroup({
  title,
  fill = 'surface',
  children,
}: RowGroupProps): ReactElement {
  const {colors} = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {rows.map(row => (
          <View
            key={row.key}
            style={[styles.row, {backgroundColor: colors[fill]}]}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginHorizontal: spacing.md, marginBottom: spacing.sm},
  rows: {gap: 2, borderRadius: radii.card, overflow: 'hidden'},
  row: {borderRadius: radii.badge},
});
