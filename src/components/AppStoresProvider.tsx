import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useStorageMonitor} from '@/hooks/library/useStorageMonitor';
import {AppStoresContext} from '@/hooks/useAppStores';
import {usePlatform} from '@/platform/PlatformContext';
import {createAppStores, type AppStores} from '@/store/createAppStores';

/** Renders `children` only after hydration, so that no screen reads or overwrites default state. */
export function AppStoresProvider({children}: PropsWithChildren): ReactNode {
  const platform = usePlatform();
  const [stores, setStores] = useState<AppStores | null>(null);
  useStorageMonitor(stores);

  useEffect(() => {
    createAppStores(platform).then(setStores);
  }, [platform]);

  return (
    stores && <AppStoresContext value={stores}>{children}</AppStoresContext>
  );
}
