import {useCore} from '../data/store/context';

/** Returns `openPage(pageName, params)`, which works from any view. */
export function useOpenPage() {
  return useCore().pageRequests.open;
}
