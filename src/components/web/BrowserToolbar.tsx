import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {getDisplayHost} from '@/formats/webAddress';
import type {BrowserSession} from '@/services/web/BrowserSession';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';
import {BookmarkButton} from './BookmarkButton';
import {DesktopSessionButton} from './DesktopSessionButton';
import {LoadProgressBar} from './LoadProgressBar';

const SECURITY_INDICATORS = {
  secure: {icon: 'lock', suffix: ''},
  insecure: {icon: 'alert-triangle', suffix: ', not secure'},
  notLoaded: {icon: 'globe', suffix: ''},
} as const;

interface BrowserToolbarProps {
  session: BrowserSession;
  onEditAddress(currentUrl: string): void;
}

export function BrowserToolbar({
  session,
  onEditAddress,
}: BrowserToolbarProps): ReactElement {
  const {colors} = useTheme();
  const {content, location, loadProgress} = useStore(session.store);
  const title = useStore(session.bridge.store, state => state.title);
  const isLoading = loadProgress < 1;
  const host = getDisplayHost(location.url);
  const security = location.url.startsWith('https:') ? 'secure' : 'insecure';
  const indicator =
    SECURITY_INDICATORS[content.kind === 'page' ? security : 'notLoaded'];

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label="Back"
        onPress={() => session.goBack()}
      />
      {location.canGoForward && (
        <IconButton
          icon="arrow-right"
          label="Forward"
          onPress={() => session.goForward()}
        />
      )}
      <View style={[styles.pill, {backgroundColor: colors.tonalFill}]}>
        {isLoading && <LoadProgressBar progress={loadProgress} />}
        <SpringPressable
          aria-label={`Web address: ${host}${indicator.suffix}`}
          accessibilityHint="Changes the address and shows your bookmarks"
          onPress={() => onEditAddress(location.url)}
          style={styles.address}>
          <Icon name={indicator.icon} size={14} color="secondaryText" />
          {/* The end of a long host names its owner, so the start is what gets cut. */}
          <AppText
            variant={location.canGoForward ? 'caption' : 'body'}
            numberOfLines={1}
            ellipsizeMode="head"
            isCompact
            style={styles.host}>
            {host}
          </AppText>
        </SpringPressable>
        <IconButton
          icon={isLoading ? 'x' : 'rotate-cw'}
          label={isLoading ? 'Stop loading' : 'Reload'}
          iconSize={16}
          color="secondaryText"
          onPress={() =>
            isLoading ? session.stopLoading() : session.reloadPage()
          }
        />
      </View>
      <BookmarkButton pageUrl={location.url} pageTitle={title} />
      <DesktopSessionButton />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  address: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + 2,
    // The text can run into the padding around the reload glyph.
    marginRight: -spacing.md,
  },
  host: {flexShrink: 1},
});
