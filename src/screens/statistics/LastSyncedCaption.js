import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useFormatters} from '../../hooks/useFormatters';
import {colors} from '../../theme';

const UPDATE_INTERVAL_MS = 30_000;

/** Offline, QueryView's banner states the time instead. */
export function LastSyncedCaption({query, style}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (query.isOffline) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={colors.textMuted}
      isCentered
      style={style}>
      {t('statistics.lastSynced', {time: formatRelativeTime(query.syncedAt)})}
    </AppText>
  );
}
