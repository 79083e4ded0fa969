import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {TextButton} from '../../../components/TextButton';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {colors, radii, spacing} from '../../../theme';
import {sortByDistance} from '../../../utils/geoSearch/areas';
import {DocumentCard} from '../DocumentCard';
import {Panel} from './Panel';
import {useCountTitle} from './useCountTitle';
import {useEmptyState} from './useEmptyState';

// On a shorter screen, or with larger text, the card would leave too little of the map.
const MIN_CARD_SCREEN_HEIGHT = 620;

/** Returns `{icon, title, message?}` for the reason why there is no report to show. */
function useStatus({layers: {reports}, isAwaitingFix}) {
  const {t} = useTranslation();
  const emptyState = useEmptyState('reports');
  const {search, summary, query, isKnown} = reports;

  if (isAwaitingFix) {
    return {icon: 'crosshairs-gps', title: t('common.location.locating')};
  }
  if (!search) {
    return {icon: 'gesture-swipe', title: t('map.chooseArea')};
  }
  if (isKnown) {
    return summary.cells.length === 0
      ? emptyState
      : {icon: 'magnify-plus-outline', title: t('map.zoomIn')};
  }
  if (query.isOffline) {
    return {
      icon: 'cloud-off-outline',
      color: colors.textMuted,
      title: t('common.offline.unavailable'),
      message: t('map.offlineHelp'),
    };
  }
  return query.error
    ? {
        icon: 'alert-circle-outline',
        color: colors.error,
        title: t('common.loadFailed'),
      }
    : {icon: 'map-search-outline', title: t('map.searching')};
}

function StatusCard({icon, color, title, message, actionLabel, onAction}) {
  return (
    <ListRow
      start={<IconTile icon={icon} color={color} size={48} />}
      title={title}
      description={message}
      end={onAction && <TextButton label={actionLabel} onPress={onAction} />}
      style={styles.status}
    />
  );
}

/** The number of reports and the nearest of them, under the map. */
export function NearestPanel({aroundMe, onOpenList}) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const bottomInset = useBottomInset();
  const {layers, origin, location, queries, isAwaitingFix} = aroundMe;
  const countTitle = useCountTitle(layers.reports);
  const status = useStatus(aroundMe);
  const [nearest] = sortByDistance(layers.reports.summary.documents, origin);
  const hasCard = height / fontScale >= MIN_CARD_SCREEN_HEIGHT;
  useAnnouncement(nearest ? countTitle : status.title);

  return (
    <Panel
      title={hasCard || nearest ? countTitle : status.title}
      isBusy={isAwaitingFix || queries.some(query => query.isFetching)}
      toggleLabel={t('map.seeList')}
      onToggle={origin ? onOpenList : undefined}
      style={{paddingBottom: bottomInset + spacing.sm}}>
      {hasCard && (
        <View style={styles.card}>
          {nearest ? (
            <DocumentCard
              layer="reports"
              document={nearest}
              userPosition={location.position}
            />
          ) : (
            <StatusCard {...status} />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg},
  // As tall as a report card, so that the map keeps its size.
  status: {
    minHeight: 92,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
