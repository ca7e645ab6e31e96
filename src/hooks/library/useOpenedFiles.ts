import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {usePlatform} from '@/platform/PlatformContext';
import {useMediaLibrary} from './useMediaLibrary';

/** Imports each file that another app opens with Tunefelt, and shows its progress. */
export function useOpenedFiles(): void {
  const {filePickers} = usePlatform();
  const mediaLibrary = useMediaLibrary();
  const navigation = useNavigation();
  // The navigator has no other route while the notice is shown.
  const {isNoticeVisible} = useDeviceCheck();

  useEffect(() => {
    if (isNoticeVisible) {
      return;
    }
    return filePickers.subscribeToOpenedFiles(file => {
      const [mediaId] = mediaLibrary.importFiles([file]);
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Library'}));
      navigation.dispatch(StackActions.push('Import', {mediaId}));
    });
  }, [filePickers, mediaLibrary, navigation, isNoticeVisible]);
}
