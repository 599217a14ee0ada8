import {createSlice} from '../store/createSlice';

/** Lets code outside React open a page; navigation consumes the request. */
export function createPageRequestsController({store}) {
  const slice = createSlice(store, 'pageRequests', {request: null});

  return {
    open: (pageName, params) => slice.set({request: {pageName, params}}),
    clear: () => slice.set({request: null}),
  };
}
