import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {RoundPressable} from '@/components/ui/RoundPressable';
import {useBookmarks} from '@/hooks/web/useBookmarks';
import {canBookmarkUrl} from '@/store/bookmarkStore';
import {useTheme} from '@/theme/ThemeContext';
import {useBookmarkMenu} from './useBookmarkMenu';

// The icon font has no filled variant of its bookmark.
const BOOKMARK_PATH = 'M5 21V5q0-2 2-2h10q2 0 2 2v16l-7-5z';

interface BookmarkButtonProps {
  pageUrl: string;
  pageTitle: string;
}

/** Bookmarks the page, or opens the menu of its existing bookmark. */
export function BookmarkButton({
  pageUrl,
  pageTitle,
}: BookmarkButtonProps): ReactElement {
  const {colors} = useTheme();
  const {bookmarks, addBookmark} = useBookmarks();
  const {menu, openMenu} = useBookmarkMenu();
  const bookmark = bookmarks.find(({url}) => url === pageUrl);

  function handlePress(): void {
    if (bookmark) {
      openMenu(bookmark);
    } else {
      addBookmark(pageUrl, pageTitle);
      AccessibilityInfo.announceForAccessibility('Bookmark added.');
    }
  }

  return (
    <>
      <RoundPressable
        aria-label={bookmark ? 'Edit bookmark' : 'Add bookmark'}
        disabled={!canBookmarkUrl(pageUrl)}
        onPress={handlePress}>
        <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
          <Path
            d={BOOKMARK_PATH}
            fill={bookmark ? colors.text : 'none'}
            stroke={colors.text}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </RoundPressable>
      {menu}
    </>
  );
}
