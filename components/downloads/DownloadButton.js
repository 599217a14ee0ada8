import {useState} from 'react';

import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import IconButton from '../buttons/IconButton';
import LessonDownloadSheet from './LessonDownloadSheet';
import {useDownloadStatus} from './useDownloadStatus';

/** A lesson's download state as an icon. It opens the sheet of download actions. */
export default function DownloadButton({lesson}) {
  const item = useStore((state) => state.downloads.items[lesson.id]);
  const status = useDownloadStatus(item);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        testID="lesson.download"
        variant="tonal"
        isSquare
        size={48}
        // A check mark would be confused with "mark as learned" beside it.
        icon={status.name === 'done' ? 'download-circle' : status.icon}
        color={status.color}
        label={getTranslation('downloads.lesson.button', {status: status.text})}
        aria-busy={status.name === 'downloading'}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <LessonDownloadSheet
          lesson={lesson}
          item={item}
          status={status}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
