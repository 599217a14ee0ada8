import {useCore} from '../../data/store/context';
import {getLessonFiles, sumFileBytes} from '../../logic/downloads';
import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import Button from '../buttons/Button';
import Sheet from '../popups/Sheet';
import {Caption} from '../text/Text';
import DownloadSummary from './DownloadSummary';

// The filled button of each state. Each one makes a manual request.
const REQUEST_BUTTONS = {
  none: {icon: 'download', labelKey: 'downloads.lesson.download'},
  failed: {icon: 'refresh', labelKey: 'common.retry'},
  automatic: {icon: 'pin-outline', labelKey: 'downloads.lesson.keep'},
};

/** Shows a lesson's size and download status, with the actions that apply. */
export default function LessonDownloadSheet({lesson, item, status, onClose}) {
  const {downloads} = useCore();
  const isAutomatic = status.name === 'done' && !item.isManual;
  const requestButton =
    REQUEST_BUTTONS[isAutomatic ? 'automatic' : status.name];
  const size = formatBytes(sumFileBytes(getLessonFiles(lesson)));

  function requestDownload() {
    downloads.enqueue(lesson, {isManual: true});
    onClose();
  }

  function removeDownload() {
    downloads.remove(lesson.id);
    onClose();
  }

  return (
    <Sheet
      isVisible
      testID="lessonDownload"
      title={getTranslation('downloads.lesson.title')}
      onClose={onClose}>
      <DownloadSummary
        icon={status.icon}
        color={status.color}
        title={status.text}
        caption={getTranslation('downloads.lesson.contents', {size})}
        progress={
          status.name === 'downloading' ? status.percent / 100 : undefined
        }
      />
      {isAutomatic && (
        <Caption>{getTranslation('downloads.lesson.automatic')}</Caption>
      )}
      {requestButton && (
        <Button
          testID="lessonDownload.request"
          icon={requestButton.icon}
          label={getTranslation(requestButton.labelKey)}
          onPress={requestDownload}
        />
      )}
      {item && (
        <Button
          testID="lessonDownload.remove"
          variant="dangerText"
          label={getTranslation(
            `downloads.lesson.${status.name === 'done' ? 'remove' : 'cancel'}`,
          )}
          onPress={removeDownload}
        />
      )}
    </Sheet>
  );
}
