import {FlashList} from '@shopify/flash-list';
import {ScrollView, StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Page from '../../components/layout/Page';
import ListSkeleton from '../../components/ListSkeleton';
import StateView from '../../components/StateView';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import BookmarkEditSheet from './BookmarkEditSheet';
import LessonBookmarksCard from './LessonBookmarksCard';
import {useBookmarksPage} from './useBookmarksPage';

// A screenful of rows in one layout pass, instead of a pass for every two.
const FIRST_DRAW_OPTIONS = {initialDrawBatchSize: 5};

export default function BookmarksPage() {
  const page = useBookmarksPage();

  return (
    <Page
      testID="bookmarks"
      title={getTranslation('bookmarks.title')}
      hasBackButton
      isScrollable={false}>
      {page.groups.length > 0 ? (
        <FlashList
          overrideProps={FIRST_DRAW_OPTIONS}
          data={page.groups}
          keyExtractor={([bookmark]) => bookmark.lesson_id}
          renderItem={({item}) => (
            <LessonBookmarksCard
              bookmarks={item}
              onPlay={page.playBookmark}
              onEdit={page.editBookmark}
            />
          )}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.state}>
          {page.isLoaded ? (
            <StateView
              testID="bookmarks.empty"
              icon="bookmark-outline"
              title={getTranslation('bookmarks.empty.title')}
              message={getTranslation('bookmarks.empty.message')}>
              <Button
                label={getTranslation('bookmarks.empty.action')}
                onPress={page.openToday}
              />
            </StateView>
          ) : (
            <ListSkeleton rowCount={2} hasCovers />
          )}
        </ScrollView>
      )}
      <BookmarkEditSheet
        bookmark={page.editedBookmark}
        onClose={page.closeEditor}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.xs, paddingBottom: spacing.md},
  state: {flexGrow: 1, paddingHorizontal: spacing.lg},
});
