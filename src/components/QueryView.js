import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {translateError} from '../i18n/translateError';
import {colors, spacing} from '../theme';
import {EmptyState} from './EmptyState';
import {QueryBanner} from './QueryBanner';
import {Skeleton} from './Skeleton';

/** Renders the loading, slow, error and offline states of `query`, and `children(data)` once it has data. */
export function QueryView({query, skeletonShape, offlineTitle, children}) {
  const {t} = useTranslation();
  const hasData = query.data !== undefined;

  if (!hasData && query.isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        color={colors.textMuted}
        title={offlineTitle ?? t('common.offline.unavailable')}
        message={t('common.offline.help')}
      />
    );
  }
  if (!hasData && query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color={colors.error}
        title={t('common.loadFailed')}
        message={translateError(t, query.error)}
        actionLabel={t('common.tryAgain')}
        onAction={query.refetch}
      />
    );
  }
  return (
    <View style={styles.container}>
      <QueryBanner query={query} style={styles.banner} />
      {hasData ? children(query.data) : <Skeleton shape={skeletonShape} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
