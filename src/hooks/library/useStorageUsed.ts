import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {usePlatform} from '@/platform/PlatformContext';
import {measureStoredBytes} from '@/services/library/itemFiles';
import {formatByteCount} from '@/utils/formatByteCount';

/** The total size of the imported items as text, measured whenever the screen gains focus. */
export function useStorageUsed(): string {
  const {fileSystem} = usePlatform();
  const [sizeText, setSizeText] = useState('…');

  useFocusEffect(
    useCallback(() => {
      measureStoredBytes(fileSystem)
        .then(formatByteCount, () => 'Unknown')
        .then(setSizeText);
    }, [fileSystem]),
  );

  return sizeText;
}
