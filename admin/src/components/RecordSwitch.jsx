import {Switch} from '@mui/material';
import {useNotify, useRecordContext, useRefresh, useUpdate} from 'react-admin';

/** Saves the boolean field `source` of the row's record as soon as it is switched. */
export default function RecordSwitch({resource, source, label}) {
  const record = useRecordContext();
  const notify = useNotify();
  const refresh = useRefresh();
  const [update, {isPending}] = useUpdate(resource, undefined, {
    onSuccess: () => refresh(),
    onError: (error) => notify(error.message, {type: 'error'}),
  });

  return (
    <Switch
      checked={record[source]}
      disabled={isPending}
      onClick={(event) => event.stopPropagation()}
      onChange={(_, isChecked) =>
        update(resource, {id: record.id, data: {[source]: isChecked}})
      }
      slotProps={{input: {'aria-label': label, role: 'switch'}}}
    />
  );
}
