import {createContext, useContext} from 'react';
import {useStore as useZustandStore} from 'zustand';

export const CoreContext = createContext(null);

/** Returns the store, the services and the controllers (see createCore). */
export function useCore() {
  return useContext(CoreContext);
}

/** `selector` must return the same reference while its inputs are unchanged. */
export function useStore(selector) {
  return useZustandStore(useCore().store, selector);
}
