import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';

import ErrorState from '../../components/ErrorState';
import Notice from '../../components/Notice';
import ListSkeleton from '../../components/ListSkeleton';
import StateView from '../../components/StateView';
import {useTheme} from '../../components/theme';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

// A screenful of rows in one layout pass, instead of a pass for every two.
const FIRST_DRAW_OPTIONS = {initialDrawBatchSize: 5};

/**
 * The list `name` of state.community, with its loading, empty and error states.
 * `items` are the ones to show; `noMatchElement` replaces them when all are filtered out.
 * A new `orderKey` restarts the list from its top, with rows in reading order.
 */
export default function CommunityList({
  name,
  items,
  renderCard,
  emptyIcon,
  header,
  noMatchElement,
  orderKey,
}) {
  const {community} = useCore();
  const {colors} = useTheme();
  const list = useStore((state) => state.community[name]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLists() {
    setIsRefreshing(true);
    await community.refresh();
    setIsRefreshing(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshLists}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  if (!list.items?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.placeholder}>
        <Placeholder {...list} name={name} icon={emptyIcon} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      overrideProps={FIRST_DRAW_OPTIONS}
      key={orderKey}
      testID={`community.${name}`}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({item}) => (
        <View style={styles.item}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {list.error && (
            <Notice
              icon="cloud-off-outline"
              message={getTranslation('community.cachedNote')}
              style={styles.notice}
            />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={noMatchElement}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function Placeholder({items, error, name, icon}) {
  const {community} = useCore();

  if (items) {
    return (
      <StateView
        testID="community.empty"
        icon={icon}
        title={getTranslation(`community.${name}.emptyTitle`)}
        message={getTranslation(`community.${name}.emptyMessage`)}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        testID="community.error"
        error={error}
        onRetry={community.refresh}
      />
    );
  }
  return <ListSkeleton rowCount={4} hasCovers />;
}

const styles = StyleSheet.create({
  placeholder: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  content: {paddingBottom: spacing.md},
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  notice: {marginVertical: spacing.xs},
  item: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
