import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useServices} from '../../hooks/useServices';
import {getModerationContent} from '../notifications/getModerationContent';

export function SuspensionBanner({reason}) {
  const {t} = useTranslation();
  const {operatorEmail} = useServices().config;
  const {title, body} = getModerationContent(t, {
    action: 'userSuspended',
    reason,
  });
  const lines = [
    body,
    t('settings.suspended'),
    t('notifications.notice.contact', {email: operatorEmail}),
  ];

  return (
    <Banner
      tone="error"
      icon="cancel"
      title={title}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
