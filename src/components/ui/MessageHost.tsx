import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import FlashMessage, {
  FlashMessageManager,
  type MessageComponentProps,
} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

// Long enough to read two short sentences in a second language.
const MESSAGE_DURATION_MS = 6000;

// The library exports an instance but declares it as a class.
const hostManager = FlashMessageManager as unknown as FlashMessageManager;

interface MessageHostProps {
  /** A modal covers the app's host, so its own host receives the messages while mounted. */
  isInModal?: boolean;
}

/** Draws the messages of `services/userMessages`. */
export function MessageHost({isInModal}: MessageHostProps): ReactElement {
  const hostRef = useRef<FlashMessage>(null);

  useLayoutEffect(() => {
    if (isInModal && hostRef.current) {
      hostManager.hold(hostRef.current);
      return () => hostManager.unhold();
    }
  }, [isInModal]);

  return (
    <FlashMessage
      ref={hostRef}
      canRegisterAsDefault={!isInModal}
      position="top"
      duration={MESSAGE_DURATION_MS}
      MessageComponent={MessageCard}
    />
  );
}

function MessageCard({message}: MessageComponentProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const placement = {
    marginTop: insets.top + spacing.sm,
    marginLeft: insets.left + spacing.sm,
    marginRight: insets.right + spacing.sm,
  };
  return (
    <View
      role="alert"
      style={[styles.card, placement, {backgroundColor: colors.raisedSurface}]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'error' : 'success'}
      />
      <View style={styles.texts}>
        <AppText weight="semibold">{message.message}</AppText>
        {message.description ? (
          <AppText variant="caption" color="secondaryText">
            {message.description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  texts: {flex: 1},
});
