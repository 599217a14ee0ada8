import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import ErrorState from '../../components/ErrorState';
import Page from '../../components/layout/Page';
import ListSkeleton from '../../components/ListSkeleton';
import Skeleton from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import BookContent from './BookContent';
import {useBookPage} from './useBookPage';

export default function BookPage({route}) {
  const {bookKey, branchKey} = route.params;
  const page = useBookPage(bookKey);

  if (page.book && page.isLoaded) {
    return (
      <BookContent
        key={`${bookKey} ${branchKey}`}
        book={page.book}
        branchKey={branchKey}
      />
    );
  }
  return (
    <Page testID="book" hasBackButton title={page.book?.title_he}>
      <BookState {...page} />
    </Page>
  );
}

function BookState({isMissing, error, retry, openLibrary}) {
  if (isMissing) {
    return (
      <StateView
        testID="book.missing"
        icon="book-off-outline"
        title={getTranslation('book.missing.title')}
        message={getTranslation('book.missing.message')}>
        <Button
          label={getTranslation('book.missing.action')}
          onPress={openLibrary}
        />
      </StateView>
    );
  }
  if (error) {
    return <ErrorState testID="book.error" error={error} onRetry={retry} />;
  }
  return (
    <View testID="book.loading" style={styles.skeletons}>
      <ListSkeleton rowCount={1} hasCovers />
      <Skeleton height={20} width="30%" />
      <ListSkeleton rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {gap: spacing.lg},
});
