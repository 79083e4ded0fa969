import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {colors, sizes, spacing} from '../theme';
import {EmptyState} from './EmptyState';
import {PullToRefresh} from './PullToRefresh';
import {QueryView} from './QueryView';
import {TextButton} from './TextButton';

// FlashList otherwise keeps the old first row in place, which hides an item added above it.
const SCROLL_ANCHORING = {disabled: true};

function Separator() {
  return <View style={styles.separator} />;
}

/** The button covers a page that failed, or whose turn came during a refresh. */
function NextPageFooter({query}) {
  const {t} = useTranslation();
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <TextButton
      label={t('common.showMore')}
      isDisabled={query.isOffline}
      onPress={query.loadNextPage}
    />
  );
}

/**
 * A virtualised list with every state of `query`. `items` defaults to its data, emptyState holds
 * the props of EmptyState, and other props go to FlashList.
 */
export function QueryList({
  query,
  items = query.data,
  emptyState,
  skeletonShape,
  offlineTitle,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;

  return (
    <QueryView
      query={query}
      skeletonShape={skeletonShape}
      offlineTitle={offlineTitle}>
      {() =>
        items.length === 0 && !query.hasNextPage ? (
          <EmptyState {...emptyState} refreshControl={refreshControl} />
        ) : (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={Separator}
            ListFooterComponent={
              query.hasNextPage ? <NextPageFooter query={query} /> : null
            }
            onEndReached={query.loadNextPage}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              ...styles.content,
              paddingBottom: bottomInset + spacing.lg,
            }}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  separator: {height: spacing.md},
  spinner: {height: sizes.touchTarget},
});
