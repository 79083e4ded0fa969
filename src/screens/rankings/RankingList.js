import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {PullToRefresh} from '../../components/PullToRefresh';
import {useBottomInset} from '../../hooks/useBottomInset';
import {selectProfile} from '../../store/sessionSlice';
import {colors, spacing} from '../../theme';
import {Podium, PODIUM_SIZE} from './Podium';
import {RankingRow} from './RankingRow';

function renderRow({item, index}) {
  return <RankingRow entry={item} isShaded={index % 2 === 0} />;
}

export function RankingList({ranking, rankingType, header, onRefresh}) {
  const {entries, currentUserEntry} = ranking;
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const bottomInset = useBottomInset();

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
      <View
        testID="pinned-row"
        style={[styles.pinnedRow, {marginBottom: bottomInset + spacing.sm}]}>
        <RankingRow
          entry={{
            rank: null,
            points: 0,
            ...currentUserEntry,
            userId: profile.id,
            displayName: profile.displayName,
          }}
          hint={!currentUserEntry && t(`rankings.joinHints.${rankingType}`)}
          isShaded
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pinnedRow: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.primary,
  },
});
