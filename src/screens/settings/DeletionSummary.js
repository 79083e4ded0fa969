import {useTranslation} from 'react-i18next';
import {colors} from '../../theme';
import {IconListCard} from './IconListCard';

export function DeletionSummary() {
  const {t} = useTranslation();

  return (
    <>
      <IconListCard
        title={t('settings.deletion.erasedTitle')}
        color={colors.error}
        items={[
          {icon: 'account-outline', text: t('settings.records.profile')},
          {icon: 'trophy-outline', text: t('settings.records.points')},
          {icon: 'chat-outline', text: t('settings.deletion.conversations')},
          {icon: 'cellphone', text: t('settings.deletion.phone')},
        ]}
      />
      <IconListCard
        title={t('settings.deletion.keptTitle')}
        color={colors.primary}
        items={[{icon: 'incognito', text: t('settings.deletion.reports')}]}
      />
    </>
  );
}
