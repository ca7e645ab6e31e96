import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ImportState} from '@/types/library';

/** Not persisted: progress changes many times a second, and restarts at the next launch. */
export function createImportStore(): StoreApi<ImportState> {
  return createStore<ImportState>(() => ({progressByMediaId: new Map()}));
}
