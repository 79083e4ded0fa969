import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {MissingState} from './detail/MissingState';
import {ReportDetail} from './detail/ReportDetail';
import {useCurrentReport} from './detail/useCurrentReport';

export function TrashDetailScreen({route}) {
  const {t} = useTranslation();
  const query = useCurrentReport(route.params.reportId);
  const report = query.data;

  if (report && report.status !== 'removed') {
    return <ReportDetail key={report.id} report={report} query={query} />;
  }
  return (
    <Screen title={t('map.detail.title')}>
      <QueryView query={query} skeletonShape="panels">
        {() => (
          <MissingState
            title={report ? t('map.missing.removed') : t('map.missing.report')}
            message={
              report ? t('map.missing.removedHelp') : t('map.missing.help')
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
