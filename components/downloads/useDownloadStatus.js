import {
  selectTransferPercent,
  selectWaitReason,
} from '../../data/downloads/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';

const APPEARANCES = {
  none: {icon: 'download-outline', color: 'primary'},
  queued: {icon: 'clock-outline', color: 'textSecondary'},
  offline: {icon: 'cloud-off-outline', color: 'textSecondary'},
  cellular: {icon: 'wifi', color: 'textSecondary'},
  downloading: {icon: 'progress-download', color: 'primary'},
  done: {icon: 'check-circle', color: 'primary'},
  failed: {icon: 'alert-circle-outline', color: 'error'},
};

function getStatusText(name, item, percent) {
  if (name === 'none') {
    return getTranslation('downloads.lesson.notSaved');
  }
  if (name === 'failed') {
    return getTranslation(`downloads.errors.${item.errorCode}`, {
      defaults: [{scope: 'downloads.errors.unknown'}],
    });
  }
  return getTranslation(`downloads.status.${name}`, {percent});
}

/** Returns `{name, text, icon, color, percent}` for a download item, which may be undefined. */
export function useDownloadStatus(item) {
  const percent = useStore((state) => selectTransferPercent(state, item?.id));
  const waitReason = useStore(selectWaitReason);
  const state = item?.state ?? 'none';
  const name = (state === 'queued' && waitReason) || state;

  return {
    name,
    percent,
    text: getStatusText(name, item, percent),
    ...APPEARANCES[name],
  };
}
