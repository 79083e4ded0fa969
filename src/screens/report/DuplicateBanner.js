import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormatters} from '../../hooks/useFormatters';

export function DuplicateBanner({report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, formatRelativeTime} = useFormatters();

  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      title={t('report.duplicate.title')}
      message={t('report.duplicate.message', {
        distance: formatDistance(report.distanceMeters),
        time: formatRelativeTime(report.capturedAt),
      })}
      actionLabel={t('common.view')}
      onAction={() => navigation.push('TrashDetail', {reportId: report.id})}
    />
  );
}
