import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {QueryList} from '../../components/QueryList';
import {SectionHeading} from '../../components/SectionHeading';
import {spacing} from '../../theme';
import {LastSyncedCaption} from '../statistics/LastSyncedCaption';
import {EntryCard} from './EntryCard';
import {useSectionRows} from './useSectionRows';

const EMPTY_ICONS = {
  all: 'map-marker-plus-outline',
  cleaned: 'broom',
  uncleaned: 'check-circle-outline',
};

function getRowType(row) {
  return row.entry ? 'card' : 'heading';
}

export function ContributionList({query, selection, onOpenOptions}) {
  const {t} = useTranslation();
  const rows = useSectionRows(query.data, selection.sortKey);
  const tab = selection.status ?? 'all';
  const isStale = Boolean(query.error && query.syncedAt);

  function renderRow({item: row}) {
    return row.entry ? (
      <EntryCard
        entry={row.entry}
        hasDayHeading={row.hasDayHeading}
        onOpenOptions={onOpenOptions}
      />
    ) : (
      <SectionHeading title={row.title} />
    );
  }

  return (
    <QueryList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      skeletonShape="cards"
      ListHeaderComponent={
        isStale ? (
          <LastSyncedCaption query={query} style={styles.lastSynced} />
        ) : null
      }
      emptyState={{
        icon: EMPTY_ICONS[tab],
        title: t(`contributions.emptyTitles.${tab}`),
        message: t(`contributions.emptyMessages.${tab}`),
      }}
    />
  );
}

const styles = StyleSheet.create({
  lastSynced: {marginBottom: spacing.sm},
});
