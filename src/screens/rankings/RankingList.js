import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PullToRefresh} from '../../components/PullToRefresh';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {spacing} from '../../theme';
import {PinnedRow} from './PinnedRow';
import {Podium, PODIUM_SIZE} from './Podium';
import {RankingRow} from './RankingRow';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 0,
};

/** The podium is a list item, so that FlashList reports its visibility like that of a row. */
function createItems(entries, hasPodium) {
  const rows = entries.map(entry => ({
    id: entry.userId,
    type: 'row',
    entries: [entry],
  }));
  if (!hasPodium) {
    return rows;
  }
  return [
    {id: 'podium', type: 'podium', entries: entries.slice(0, PODIUM_SIZE)},
    ...rows.slice(PODIUM_SIZE),
  ];
}

function renderItem({item: {type, entries}, index}) {
  return type === 'podium' ? (
    <Podium entries={entries} />
  ) : (
    <RankingRow entry={entries[0]} isShaded={index % 2 === 1} />
  );
}

/** The top entries. The user's own row is pinned below them while their entry is not in view. */
export function RankingList({ranking, rankingType, header, onRefresh}) {
  const {entries, currentUserEntry} = ranking;
  const marginBottom = useBottomInset() + spacing.sm;
  // The podium's three columns are too narrow for large text.
  const hasPodium = !useIsLargeText();
  const items = useMemo(
    () => createItems(entries, hasPodium),
    [entries, hasPodium],
  );
  // FlashList reports changes by index, so stored items would be stale after a refresh.
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const isOwnEntryVisible = visibleIndexes
    .flatMap(index => items[index]?.entries ?? [])
    .some(entry => entry.userId === currentUserEntry?.userId);

  return (
    <View style={[styles.container, {marginBottom}]}>
      <FlashList
        testID="ranking-list"
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={renderItem}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={{disabled: true}}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({viewableItems}) =>
          setVisibleIndexes(viewableItems.map(({index}) => index))
        }
        ListHeaderComponent={header}
      />
      {!isOwnEntryVisible && (
        <PinnedRow entry={currentUserEntry} rankingType={rankingType} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
