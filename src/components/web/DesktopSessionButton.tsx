import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import type {TabScreenProps} from '@/types/navigation';

export function DesktopSessionButton(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Web'>['navigation']>();
  return (
    <IconButton
      icon="monitor"
      label="Desktop session"
      onPress={() => navigation.navigate('DesktopSession')}
    />
  );
}
