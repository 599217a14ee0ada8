import IconButton from '../../components/buttons/IconButton';
import ListRow from '../../components/layout/ListRow';
import {useCore, useStore} from '../../data/store/context';
import {formatLastSync} from '../../logic/accountText';
import {getTranslation} from '../../logic/localization/localization';

const ICONS = {
  offline: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  failed: 'cloud-alert-outline',
  unsent: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
};

function selectDisplayedStatus({device, sync, records}) {
  if (!device.isOnline) {
    return 'offline';
  }
  if (sync.status !== 'idle') {
    return sync.status;
  }
  return records.unsentCount > 0 ? 'unsent' : 'synced';
}

/** The state of the sync, when it last succeeded, and a button that runs it. */
export default function SyncRow() {
  const {services, sync} = useCore();
  const status = useStore(selectDisplayedStatus);
  const count = useStore((state) => state.records.unsentCount);
  const lastSyncedAt = useStore((state) => state.records.lastSyncedAt);
  const today = useStore((state) => state.device.localDate);

  function getLastSyncText() {
    if (lastSyncedAt === null) {
      return getTranslation('account.sync.never');
    }
    const timestampMs = Date.parse(lastSyncedAt);
    const offsetMinutes = services.clock.getUtcOffsetMinutes(timestampMs);
    return formatLastSync(timestampMs, offsetMinutes, today);
  }

  return (
    <ListRow
      testID="settings.account.sync"
      icon={ICONS[status]}
      color={status === 'failed' ? 'error' : undefined}
      title={getTranslation(`account.sync.${status}`, {
        count,
      })}
      subtitle={getLastSyncText()}
      endElement={
        <IconButton
          testID="settings.account.syncNow"
          icon="refresh"
          variant="tonal"
          label={getTranslation('account.sync.now')}
          isDisabled={status === 'syncing' || status === 'offline'}
          onPress={() => sync.syncNow()}
        />
      }
    />
  );
}
