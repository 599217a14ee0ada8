import {formatBytes} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import Button from '../buttons/Button';
import ErrorState from '../ErrorState';
import Sheet from '../popups/Sheet';
import Skeleton from '../Skeleton';
import StateView from '../StateView';
import {Caption} from '../text/Text';
import {useOpenPage} from '../useOpenPage';
import DownloadSummary from './DownloadSummary';
import {useBranchDownload} from './useBranchDownload';

/** Shows the size of a tractate or any other branch, and downloads its lessons. */
export default function BranchDownloadSheet({isVisible, ...sheetProps}) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({branchKey, onClose}) {
  const branch = useBranchDownload(branchKey);

  return (
    <Sheet
      isVisible
      testID="branchDownload"
      title={getTranslation('downloads.branch.title')}
      subtitle={branch.title}
      onClose={onClose}>
      <SheetContent branch={branch} onClose={onClose} />
    </Sheet>
  );
}

function SheetContent({branch, onClose}) {
  const {summary, error, retryLoad} = branch;
  if (error) {
    return <ErrorState error={error} onRetry={retryLoad} />;
  }
  if (!summary) {
    return (
      <>
        <Skeleton height={78} />
        <Skeleton height={48} />
      </>
    );
  }
  if (summary.lessonCount === 0) {
    return (
      <StateView
        icon="microphone-outline"
        title={getTranslation('downloads.branch.noLessons')}
        message={getTranslation('downloads.branch.noLessonsMessage')}
      />
    );
  }
  const Content = summary.isRequested ? RequestedBranch : BranchOffer;
  return <Content branch={branch} onClose={onClose} />;
}

function formatLessonSummary(count) {
  return getTranslation('downloads.branch.summary', {
    lessons: getTranslation('common.lessons', {count}),
  });
}

function BranchOffer({branch, onClose}) {
  const {summary, freeBytes, isStorageShort} = branch;
  const {lessonCount, savedCount, unsavedBytes} = summary;

  function requestDownload() {
    branch.requestDownload();
    onClose();
  }

  return (
    <>
      <DownloadSummary
        icon="download-multiple"
        title={formatBytes(unsavedBytes)}
        caption={formatLessonSummary(lessonCount - savedCount)}
      />
      {savedCount > 0 && (
        <Caption>
          {getTranslation('downloads.branch.partlySaved', {count: savedCount})}
        </Caption>
      )}
      {freeBytes !== null && (
        <Caption color={isStorageShort ? 'error' : 'textSecondary'}>
          {isStorageShort &&
            `${getTranslation('downloads.errors.not_enough_storage')} `}
          {getTranslation('downloads.storage.free', {
            size: formatBytes(freeBytes),
          })}
        </Caption>
      )}
      <Button
        testID="branchDownload.request"
        icon="download"
        label={getTranslation('downloads.branch.download')}
        isDisabled={isStorageShort}
        onPress={requestDownload}
      />
    </>
  );
}

function RequestedBranch({branch, onClose}) {
  const openPage = useOpenPage();
  const {lessonCount, savedCount, totalBytes} = branch.summary;
  const isComplete = savedCount === lessonCount;

  function openDownloads() {
    onClose();
    openPage('Downloads');
  }

  function removeDownloads() {
    branch.removeDownloads();
    onClose();
  }

  return (
    <>
      <DownloadSummary
        icon={isComplete ? 'check-circle' : 'progress-download'}
        title={getTranslation(
          `downloads.branch.${isComplete ? 'allSaved' : 'inProgress'}`,
          {savedCount, lessonCount},
        )}
        caption={`${getTranslation('common.lessons', {count: lessonCount})} · ${formatBytes(totalBytes)}`}
        progress={isComplete ? undefined : savedCount / lessonCount}
      />
      <Button
        variant="tonal"
        label={getTranslation('downloads.branch.openDownloads')}
        onPress={openDownloads}
      />
      <Button
        testID="branchDownload.remove"
        variant="dangerText"
        label={getTranslation('downloads.lesson.remove')}
        onPress={removeDownloads}
      />
    </>
  );
}
