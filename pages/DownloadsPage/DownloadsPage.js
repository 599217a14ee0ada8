import {FlashList} from '@shopify/flash-list';
import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import ErrorState from '../../components/ErrorState';
import Page from '../../components/layout/Page';
import ListSkeleton from '../../components/ListSkeleton';
import StateView from '../../components/StateView';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import DownloadRow from './DownloadRow';
import StorageCard from './StorageCard';
import {useDownloadsPage} from './useDownloadsPage';

// A screenful of rows in one layout pass, instead of a pass for every two.
const FIRST_DRAW_OPTIONS = {initialDrawBatchSize: 7};

export default function DownloadsPage() {
  const page = useDownloadsPage();
  const hasItems = page.items.length > 0;

  return (
    <Page
      testID="downloads"
      title={getTranslation('downloads.title')}
      hasBackButton
      isScrollable={!hasItems}
      headerAction={
        hasItems && (
          <Button
            testID="downloads.edit"
            variant="text"
            label={getTranslation(
              page.isEditing ? 'downloads.finishEditing' : 'downloads.edit',
            )}
            onPress={page.toggleEditing}
          />
        )
      }>
      {hasItems ? <DownloadList page={page} /> : <PageState page={page} />}
    </Page>
  );
}

function DownloadList({page}) {
  const {items, isEditing} = page;
  // The swipe gesture doubles a row's mount time, so the first frame omits it.
  const isSwipeable = useDeferredValue(true, false);

  return (
    <FlashList
      overrideProps={FIRST_DRAW_OPTIONS}
      data={items}
      extraData={isEditing}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<ListHeader page={page} />}
      renderItem={({item, index}) => (
        <DownloadRow
          item={item}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          isEditing={isEditing}
          isSwipeable={isSwipeable}
        />
      )}
    />
  );
}

function ListHeader({page}) {
  return (
    <View style={styles.header}>
      <StorageCard />
      {page.failedCount > 1 && (
        <Button
          testID="downloads.retryFailed"
          variant="tonal"
          icon="refresh"
          label={getTranslation('downloads.retryFailed')}
          onPress={page.retryFailed}
        />
      )}
      {page.completedCount > 0 && (
        <Button
          testID="downloads.removeCompleted"
          variant="tonal"
          icon="delete-sweep-outline"
          label={getTranslation('downloads.removeCompleted', {
            count: page.completedCount,
          })}
          onPress={page.removeCompleted}
        />
      )}
    </View>
  );
}

function PageState({page}) {
  if (page.status === 'error') {
    return <ErrorState testID="downloads.error" onRetry={page.retryLoad} />;
  }
  if (page.status === 'loading') {
    return (
      <>
        <ListSkeleton rowCount={1} />
        <ListSkeleton rowCount={4} />
      </>
    );
  }
  return (
    <StateView
      testID="downloads.empty"
      icon="download-outline"
      title={getTranslation('downloads.empty.title')}
      message={getTranslation(
        `downloads.empty.${page.isAutoDownloadOn ? 'message' : 'autoDownloadOff'}`,
      )}>
      <Button
        label={getTranslation('downloads.empty.action')}
        onPress={page.openLibrary}
      />
      {!page.isAutoDownloadOn && (
        <Button
          variant="tonal"
          label={getTranslation('downloads.empty.settings')}
          onPress={page.openSettings}
        />
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xl},
  header: {gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md},
});
