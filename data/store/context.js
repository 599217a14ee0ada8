import {createContext, useContext} from 'react';
import {useStore as useZustandStore} from 'zustand';

export const CoreContext = createContext(null);
/** Replaces the core's store for `useStore` in a subtree. */
export const ViewStoreContext = createContext(null);

/** Returns the store, the services and the controllers (see createCore). */
export function useCore() {
  return useContext(CoreContext);
}

/** `selector` must return the same reference while its inputs are unchanged. */
export function useStore(selector) {
  const {store} = useCore();
  return useZustandStore(useContext(ViewStoreContext) ?? store, selector);
}
