import {useMutation} from '@tanstack/react-query';

import {MAX_PAGE_SIZE, sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';

/**
 * A structural change in two steps: `dryRun.mutate(input)` loads its preview, and
 * `apply.mutate()` repeats it for real. `sendChange(input, query)` makes the request.
 */
export function useTreeChange(book, sendChange, onDone) {
  const dryRun = useMutation({
    async mutationFn(input) {
      const query = {book_id: book.id, per_page: MAX_PAGE_SIZE};
      const [change, {items: schedules}] = await Promise.all([
        sendChange(input, {dry_run: true}),
        sendRequest('GET', '/admin/schedules', {params: {query}}),
      ]);
      return {change, schedules};
    },
  });
  const apply = useApiAction(() => sendChange(dryRun.variables, {}), {
    successMessage: 'מבנה הספר עודכן.',
    onSuccess: onDone,
  });
  return {dryRun, apply};
}
