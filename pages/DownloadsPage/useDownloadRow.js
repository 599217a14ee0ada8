import {useDownloadStatus} from '../../components/downloads/useDownloadStatus';
import {useOpenPage} from '../../components/useOpenPage';
import {STANDARD_EDITION} from '../../data/catalog/catalogIndex';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {selectLastPlayedMs} from '../../data/downloads/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getDateAtOffset, getDayDifference} from '../../logic/calendar';
import {formatRelativeDate} from '../../logic/dateFormat';
import {sumFileBytes} from '../../logic/downloads';
import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

/** "נלמד", "הושמע אתמול", "הושמע ביום שני" or "טרם הושמע". */
function selectUsageText(state, item, clock) {
  if (selectCompletionsByUnitKey(state).has(item.unitKey)) {
    return getTranslation('downloads.status.completed');
  }
  const playedMs = selectLastPlayedMs(state, item.id);
  if (playedMs === null) {
    return getTranslation('downloads.status.notPlayed');
  }
  const date = getDateAtOffset(playedMs, clock.getUtcOffsetMinutes(playedMs));
  const today = state.device.localDate;
  const dateText = formatRelativeDate(date, today);
  if (getDayDifference(date, today) <= 1) {
    return getTranslation('downloads.status.played', {date: dateText});
  }
  // A Hebrew prefix joins a digit with a maqaf.
  return getTranslation('downloads.status.playedOn', {
    date: dateText.replace(/^(?=\d)/, '־'),
  });
}

export function useDownloadRow(item) {
  const {downloads, services} = useCore();
  const openPage = useOpenPage();
  const status = useDownloadStatus(item);
  const usageText = useStore((state) =>
    selectUsageText(state, item, services.clock),
  );
  const details = [
    item.edition !== STANDARD_EDITION && getTranslation('downloads.chavruta'),
    item.files.length > 0 &&
      status.name !== 'failed' &&
      formatBytes(sumFileBytes(item.files)),
    status.name === 'done' ? usageText : status.text,
  ];

  return {
    status,
    title: item.title ?? getTranslation('downloads.untitled'),
    subtitle: details.filter(Boolean).join(' · '),
    openLesson: () =>
      openPage('Lesson', {unitKey: item.unitKey, edition: item.edition}),
    removeItem: () => downloads.remove(item.id),
    retryItem: () => downloads.retryMany([item.id]),
  };
}
