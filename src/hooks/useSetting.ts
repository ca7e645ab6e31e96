import {useCallback} from 'react';
import {useStore} from 'zustand';
import type {Settings} from '@/store/settingsStore';
import {useAppStores} from './useAppStores';

/** Reads and writes one persisted setting, in the manner of `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const {settings} = useAppStores();
  const currentValue = useStore(settings, state => state[key]);
  const setValue = useCallback(
    (value: Settings[Key]) => {
      settings.setState({[key]: value});
    },
    [settings, key],
  );
  return [currentValue, setValue];
}
