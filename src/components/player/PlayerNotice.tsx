import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {GlyphName} from '@/components/ui/Icon';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {StatusMessage} from '@/components/ui/StatusMessage';
import type {ColorName} from '@/theme/palettes';

interface PlayerNoticeProps {
  icon: GlyphName;
  iconColor?: ColorName;
  title: string;
  description: string;
  onRetry?(): void;
  children?: ReactNode;
}

/** Replaces the Player while the item cannot be played. */
export function PlayerNotice({
  icon,
  iconColor = 'error',
  title,
  description,
  onRetry,
  children,
}: PlayerNoticeProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer
      footer={
        <>
          {onRetry && (
            <PillButton variant="accent" label="Try again" onPress={onRetry} />
          )}
          <PillButton label="Back" onPress={() => navigation.goBack()} />
        </>
      }>
      <StatusMessage
        illustration={<IconBadge icon={icon} color={iconColor} />}
        title={title}
        description={description}>
        {children}
      </StatusMessage>
    </ScreenContainer>
  );
}
