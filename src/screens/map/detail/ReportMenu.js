import {useNavigation} from '@react-navigation/native';
import {isInsideBoundingBox} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionSheet} from '../../../components/ActionSheet';
import {IconButton} from '../../../components/IconButton';
import {useOwnOrganisation} from '../../../hooks/useOwnOrganisation';
import {selectProfile} from '../../../store/sessionSlice';
import {ReportModerationSheet} from '../../admin/ReportModerationSheet';
import {OwnReportSheet} from './OwnReportSheet';
import {useOpenInMaps} from './useOpenInMaps';

/** The overflow menu. isStored is false for a report that only the queue holds. */
export function ReportMenu({report, isStored, isReporter, onReportAbuse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenInMaps(report);
  const organisation = useOwnOrganisation().data;
  const isAdmin = useSelector(state => selectProfile(state)?.role === 'admin');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const canRaiseIncident =
    isStored &&
    organisation?.verified &&
    isInsideBoundingBox(report, organisation.territoryBBox);

  const actions = [
    isReporter && {
      icon: 'pencil-outline',
      label: t('map.detail.manageReport'),
      onPress: () => setOpenSheet('ownReport'),
    },
    {
      icon: 'navigation-variant',
      label: t('map.openInMaps'),
      onPress: openDestination,
    },
    canRaiseIncident && {
      icon: 'alert-plus-outline',
      label: t('map.detail.raiseIncident'),
      onPress: () => navigation.navigate('IncidentForm', {reportId: report.id}),
    },
    onReportAbuse && {
      icon: 'flag-outline',
      label: t('admin.flag.title'),
      onPress: onReportAbuse,
    },
    isStored &&
      isAdmin && {
        icon: 'shield-check-outline',
        label: t('admin.moderation.takeAction'),
        onPress: () => setOpenSheet('moderation'),
      },
  ];

  return (
    <>
      <IconButton
        isFloating
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('common.moreOptions')}
        actions={actions}
        onDismiss={closeSheet}
      />
      {openSheet === 'ownReport' && (
        <OwnReportSheet report={report} onDismiss={closeSheet} />
      )}
      <ReportModerationSheet
        isVisible={openSheet === 'moderation'}
        report={report}
        onDismiss={closeSheet}
      />
    </>
  );
}
