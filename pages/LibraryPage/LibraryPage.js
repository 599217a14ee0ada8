import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import ErrorState from '../../components/ErrorState';
import SearchField from '../../components/inputs/SearchField';
import Page from '../../components/layout/Page';
import ListSkeleton from '../../components/ListSkeleton';
import Skeleton from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {getTranslation} from '../../logic/localization/localization';
import {MAX_QUERY_LENGTH} from '../../logic/search/searchCatalog';
import {radii, spacing} from '../../styles/tokens';
import BookGuideSheet from './BookGuideSheet';
import BookRow from './BookRow';
import BookShelf from './BookShelf';
import SearchResults from './SearchResults';
import {useLibraryPage} from './useLibraryPage';

export default function LibraryPage() {
  const page = useLibraryPage();
  const title = getTranslation('library.title');

  if (page.rows.length === 0) {
    return (
      <Page testID="library" title={title}>
        <LibraryState {...page} />
      </Page>
    );
  }

  const renderRow = ({item}) =>
    item.type === 'book' ? (
      <BookRow row={item} onOpen={page.openBook} />
    ) : (
      <BookShelf books={item.singleBooks} onOpen={page.openBook} />
    );

  return (
    <Page
      testID="library"
      title={title}
      isScrollable={false}
      headerAction={
        <Chip
          testID="library.guide"
          variant="text"
          icon="information-outline"
          label={getTranslation('library.guide.open')}
          onPress={() => page.setIsGuideVisible(true)}
        />
      }>
      <View style={styles.search}>
        <SearchField
          testID="library.search"
          label={getTranslation('library.search.label')}
          placeholder={getTranslation('library.search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={page.query}
          onChangeText={page.changeQuery}
          onFocus={page.prepareSearch}
        />
      </View>
      {page.query.trim() === '' ? (
        <FlashList
          data={page.rows}
          overrideProps={{initialDrawBatchSize: page.rows.length}}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        <SearchResults query={page.query} />
      )}
      <BookGuideSheet
        isVisible={page.isGuideVisible}
        books={page.bookProgress.map(({book}) => book)}
        onOpen={page.openBook}
        onClose={() => page.setIsGuideVisible(false)}
      />
    </Page>
  );
}

function LibraryState({status, error, retry}) {
  if (status === 'error') {
    return <ErrorState testID="library.error" error={error} onRetry={retry} />;
  }
  if (status === 'ready') {
    return (
      <StateView
        icon="bookshelf"
        title={getTranslation('library.empty.title')}
        message={getTranslation('library.empty.message')}
      />
    );
  }
  return (
    <>
      <Skeleton height={48} radius={radii.control} />
      <ListSkeleton rowCount={5} hasCovers />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
