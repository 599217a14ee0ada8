import {ScrollView, StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {useOpenPage} from '../../components/useOpenPage';
import {isConnectionError} from '../../data/api/ApiError';
import {selectIsUnitPending} from '../../data/downloads/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';

/** What takes the PDF's area when there is no PDF to show. */
export default function LessonState(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateContent {...props} />
    </ScrollView>
  );
}

function StateContent({unitKey, page}) {
  const {unit, content, error, edition, documentErrorCode, reload} = page;
  const isOnline = useStore((state) => state.device.isOnline);

  if (unit === null) {
    return <NotFoundState />;
  }
  if (error && !isConnectionError(error)) {
    return <ErrorState testID="lesson.error" error={error} onRetry={reload} />;
  }
  if (!error && !content) {
    return <Skeleton radius={radii.control} style={styles.skeleton} />;
  }
  if (content && !content.lesson) {
    return (
      <StateView
        testID="lesson.unpublished"
        icon="microphone-outline"
        title={getTranslation('lesson.unpublished.title')}
        message={getTranslation('lesson.unpublished.message')}
      />
    );
  }
  if (documentErrorCode === 'failed' && isOnline) {
    return (
      <DocumentErrorState
        icon="file-alert-outline"
        title={getTranslation('lesson.document.errorTitle')}
        message={getTranslation('lesson.document.errorMessage')}
        onRetry={reload}
      />
    );
  }
  if (content?.isAudioLocal) {
    return (
      <DocumentErrorState
        icon="cloud-off-outline"
        title={getTranslation('lesson.offline.title')}
        message={getTranslation('lesson.document.offlineMessage')}
        onRetry={isOnline && reload}
      />
    );
  }
  return (
    <OfflineState
      unitKey={unitKey}
      edition={edition}
      onRetry={isOnline && reload}
    />
  );
}

function RetryButton({onRetry}) {
  return (
    <Button
      testID="lesson.reload"
      variant="tonal"
      icon="refresh"
      label={getTranslation('common.retry')}
      onPress={onRetry}
    />
  );
}

function DocumentErrorState({onRetry, ...stateProps}) {
  return (
    <StateView testID="lesson.documentError" {...stateProps}>
      {onRetry && <RetryButton onRetry={onRetry} />}
    </StateView>
  );
}

/** `onRetry` is given when the network is connected but did not answer in time. */
function OfflineState({unitKey, edition, onRetry}) {
  const {downloads} = useCore();
  const openPage = useOpenPage();
  const isQueued = useStore((state) => selectIsUnitPending(state, unitKey));

  return (
    <StateView
      testID="lesson.offline"
      icon={isQueued ? 'cloud-clock-outline' : 'cloud-off-outline'}
      title={getTranslation('lesson.offline.title')}
      message={getTranslation(
        isQueued ? 'lesson.offline.queuedMessage' : 'lesson.offline.message',
      )}>
      {!isQueued && (
        <Button
          testID="lesson.offline.download"
          icon="download-outline"
          label={getTranslation('lesson.offline.download')}
          onPress={() => downloads.enqueueUnit(unitKey, edition)}
        />
      )}
      {onRetry ? (
        <RetryButton onRetry={onRetry} />
      ) : (
        <Button
          variant="tonal"
          label={getTranslation('lesson.offline.openDownloads')}
          onPress={() => openPage('Downloads')}
        />
      )}
    </StateView>
  );
}

function NotFoundState() {
  const openPage = useOpenPage();
  return (
    <StateView
      testID="lesson.notFound"
      icon="book-search-outline"
      title={getTranslation('lesson.notFound.title')}
      message={getTranslation('lesson.notFound.message')}>
      <Button
        label={getTranslation('lesson.notFound.openLibrary')}
        onPress={() => openPage('Library')}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.md},
  skeleton: {flex: 1, marginBottom: spacing.md},
});
