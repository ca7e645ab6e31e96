import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useAppStores} from '@/hooks/useAppStores';
import {searchItems, sortItems} from '@/services/library/queryItems';
import type {MediaItem} from '@/types/media';

interface LibraryList {
  hasImports: boolean;
  /** The imported items that match the query, in the chosen order. */
  visibleItems: MediaItem[];
}

export function useLibraryList(query: string): LibraryList {
  const {library} = useAppStores();
  const items = useStore(library, state => state.items);
  const sortOrder = useStore(library, state => state.sortOrder);
  const sortedItems = useMemo(
    () => sortItems(items, sortOrder),
    [items, sortOrder],
  );
  const visibleItems = useMemo(
    () => searchItems(sortedItems, query),
    [sortedItems, query],
  );
  return {hasImports: items.length > 0, visibleItems};
}
