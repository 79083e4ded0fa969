import {useTranslation} from 'react-i18next';
import {useFormatters} from '../hooks/useFormatters';
import {translateError} from '../i18n/translateError';
import {Banner} from './Banner';
import {SlowBanner} from './SlowBanner';

/** Says why the content on screen may be out of date, and nothing if it is current. */
export function QueryBanner({query, style}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();

  if (query.isOffline) {
    const message = query.syncedAt
      ? t('common.offline.lastSynced', {
          time: formatRelativeTime(query.syncedAt),
        })
      : t('common.offline.title');
    return (
      <Banner
        icon="cloud-off-outline"
        message={query.offlineMessage ?? message}
        style={style}
      />
    );
  }
  if (query.isSlow) {
    return <SlowBanner onRetry={query.refetch} style={style} />;
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        message={translateError(t, query.error)}
        actionLabel={t('common.tryAgain')}
        onAction={query.refetch}
        style={style}
      />
    );
  }
  return null;
}
