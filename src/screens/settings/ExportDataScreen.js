import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {colors} from '../../theme';
import {IconListCard} from './IconListCard';
import {useAccountExport} from './useAccountExport';

function ProgressBanner({recordCount, isComplete}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone={isComplete ? 'success' : 'info'}
      icon={isComplete ? 'check-circle-outline' : 'progress-download'}
      title={
        isComplete ? t('settings.export.ready') : t('settings.export.running')
      }
      message={
        recordCount > 0 &&
        t('settings.export.recordTotal', {total: recordCount})
      }
    />
  );
}

export function ExportDataScreen() {
  const {t} = useTranslation();
  const {action, progress} = useAccountExport();

  return (
    <Screen
      title={t('settings.export.title')}
      footer={
        <>
          {progress && <ProgressBanner {...progress} />}
          <SubmitButton
            action={action}
            icon="tray-arrow-down"
            label={t('settings.export.submit')}
          />
        </>
      }>
      <ScrollContent>
        <AppText color={colors.textMuted}>{t('settings.export.help')}</AppText>
        <IconListCard
          title={t('settings.export.contentTitle')}
          color={colors.primary}
          items={[
            {icon: 'account-outline', text: t('settings.records.profile')},
            {icon: 'map-marker-outline', text: t('settings.export.reports')},
            {icon: 'trophy-outline', text: t('settings.records.points')},
            {icon: 'chat-outline', text: t('settings.export.messages')},
          ]}
        />
        <AppText color={colors.textMuted}>
          {t('settings.export.caution')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
