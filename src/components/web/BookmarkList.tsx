import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {getDisplayHost} from '@/formats/webAddress';
import {useBookmarks} from '@/hooks/web/useBookmarks';
import type {Bookmark} from '@/store/bookmarkStore';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {useBookmarkMenu} from './useBookmarkMenu';

const MONOGRAM_SIZE = 36;

export function BookmarkList({
  onOpenUrl,
}: {
  onOpenUrl(url: string): void;
}): ReactElement {
  const {bookmarks} = useBookmarks();
  const {menu, openMenu} = useBookmarkMenu();
  return (
    <View>
      <AppText role="heading" variant="section" style={styles.heading}>
        Bookmarks
      </AppText>
      <RowGroup>
        {bookmarks.length === 0 && (
          <Row
            icon="bookmark"
            title="No bookmarks yet"
            description="Open a page and tap the bookmark button to keep it here."
          />
        )}
        {bookmarks.map(bookmark => (
          <BookmarkRow
            key={bookmark.id}
            bookmark={bookmark}
            onPress={() => onOpenUrl(bookmark.url)}
            onOpenMenu={() => openMenu(bookmark)}
          />
        ))}
      </RowGroup>
      {menu}
    </View>
  );
}

interface BookmarkRowProps {
  bookmark: Bookmark;
  onPress(): void;
  onOpenMenu(): void;
}

function BookmarkRow({
  bookmark: {title, url},
  onPress,
  onOpenMenu,
}: BookmarkRowProps): ReactElement {
  const {colors} = useTheme();
  const host = getDisplayHost(url);
  const [firstCharacter] = title.toUpperCase();
  return (
    <View style={styles.row}>
      <SpringPressable
        role="link"
        aria-label={`${title}, ${host}`}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.link}>
        <Row
          title={title}
          description={host}
          maxLineCount={1}
          leading={
            <View
              style={[styles.monogram, {backgroundColor: colors.placeholder}]}>
              <AppText weight="bold" isCompact>
                {firstCharacter}
              </AppText>
            </View>
          }
        />
      </SpringPressable>
      <IconButton
        icon="more-vertical"
        label={`More for ${title}`}
        iconSize={18}
        color="secondaryText"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  link: {flex: 1, marginRight: -spacing.lg},
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
