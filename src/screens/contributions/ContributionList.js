import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {QueryList} from '../../components/QueryList';
import {SectionHeading} from '../../components/SectionHeading';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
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
  const {formatRelativeTime} = useFormatters();
  const rows = useSectionRows(query.data, selection.sortKey);
  const tab = selection.status ?? 'all';
  // Offline, the banner already gives the time.
  const isStale = Boolean(query.error && query.syncedAt) && !query.isOffline;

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
          <AppText
            variant="caption"
            color={colors.textMuted}
            isCentered
            style={styles.lastSynced}>
            {t('contributions.lastSynced', {
              time: formatRelativeTime(query.syncedAt),
            })}
          </AppText>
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
