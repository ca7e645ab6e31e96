import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '@/components/ui/IconBadge';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {spacing} from '@/theme/tokens';

/** Stays near the top of the list, where the keyboard does not cover it. */
export function NoSearchResults(): ReactElement {
  return (
    <View style={styles.area}>
      <StatusMessage
        illustration={<IconBadge icon="search" />}
        title="Nothing found"
        description="Check the spelling, or try fewer words."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {paddingTop: spacing.xxl},
});
