import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/BookCover';
import Icon from '../../components/Icon';
import CardSegment from '../../components/layout/CardSegment';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import Notice from '../../components/Notice';
import ListSkeleton from '../../components/ListSkeleton';
import StateView from '../../components/StateView';
import {selectBook} from '../../data/catalog/selectors';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import {useSearchResults} from './useSearchResults';

// Each query has new results, so the list must not follow a row that moved.
const NO_POSITION_ANCHOR = {disabled: true};

export default function SearchResults({query}) {
  const {status, results, retry, openResult} = useSearchResults(query);

  return (
    <FlashList
      testID="library.results"
      data={results}
      keyExtractor={(result) => result.key}
      renderItem={({item, index}) => (
        <CardSegment isStart={index === 0} isEnd={index === results.length - 1}>
          {index > 0 && <Divider />}
          <ResultRow result={item} onOpen={openResult} />
        </CardSegment>
      )}
      ListHeaderComponent={
        status === 'incomplete' ? <IncompleteNotice onRetry={retry} /> : null
      }
      ListEmptyComponent={
        status === 'loading' ? (
          <View style={styles.skeleton}>
            <ListSkeleton rowCount={3} hasCovers />
          </View>
        ) : (
          <StateView
            testID="library.noResults"
            icon="magnify"
            title={getTranslation('library.search.noResultsTitle')}
            message={getTranslation('library.search.noResultsMessage')}
          />
        )
      }
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function ResultRow({result, onOpen}) {
  const description = useStore(
    (state) => selectBook(state, result.bookKey)?.description_he,
  );
  const isCompleted = useStore((state) =>
    selectCompletionsByUnitKey(state).has(result.key),
  );
  const subtitle = result.path.join(' · ') || description;

  return (
    <ListRow
      testID={`library.result.${result.key}`}
      aria-label={[
        result.title,
        subtitle,
        isCompleted && getTranslation('library.search.completed'),
      ]
        .filter(Boolean)
        .join(', ')}
      isName
      title={result.title}
      subtitle={subtitle}
      startElement={<BookCover bookKey={result.bookKey} width={32} />}
      endElement={
        isCompleted && <Icon name="check-circle" size={20} color="primary" />
      }
      onPress={() => onOpen(result)}
    />
  );
}

function IncompleteNotice({onRetry}) {
  return (
    <Notice
      testID="library.searchIncomplete"
      icon="cloud-off-outline"
      message={getTranslation('library.search.incomplete')}
      action={{label: getTranslation('common.retry'), onPress: onRetry}}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  notice: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
