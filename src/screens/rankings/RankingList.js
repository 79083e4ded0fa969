import {FlashList} from '@shopify/flash-list';
import {PullToRefresh} from '../../components/PullToRefresh';
import {PinnedRow} from './PinnedRow';
import {Podium, PODIUM_SIZE} from './Podium';
import {RankingRow} from './RankingRow';

function renderRow({item, index}) {
  return <RankingRow entry={item} isShaded={index % 2 === 0} />;
}

export function RankingList({ranking, rankingType, header, onRefresh}) {
  const {entries, currentUserEntry} = ranking;

  return (
    <>
      <FlashList
        data={entries.slice(PODIUM_SIZE)}
        keyExtractor={entry => entry.userId}
        renderItem={renderRow}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <>
            {header}
            <Podium entries={entries.slice(0, PODIUM_SIZE)} />
          </>
        }
      />
      <PinnedRow entry={currentUserEntry} rankingType={rankingType} />
    </>
  );
}
