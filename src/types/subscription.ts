import type {StoreApi} from 'zustand/vanilla';

export type Unsubscribe = () => void;

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
