import {useMutation, useQuery} from '@tanstack/react-query';
import {useLogoutIfAccessDenied, useNotify, useRefresh} from 'react-admin';

import {sendRequest} from './client';

/** Reads an endpoint that is not a resource. */
export function useApiQuery(path, params, queryOptions) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => sendRequest('GET', path, {params}),
    ...queryOptions,
  });
}

/** Runs a change, then reports it and refreshes the page's data. */
export function useApiAction(mutationFn, {successMessage, onSuccess} = {}) {
  const notify = useNotify();
  const refresh = useRefresh();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  return useMutation({
    mutationFn,
    onSuccess(result) {
      if (successMessage) {
        notify(successMessage, {type: 'success'});
      }
      refresh();
      onSuccess?.(result);
    },
    async onError(error) {
      if (!(await logoutIfAccessDenied(error))) {
        notify(error.message, {type: 'error'});
      }
    },
  });
}
