import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {getModerationContent} from './getModerationContent';
import {useModerationNotices} from './useModerationNotices';

function NoticeRow({notice}) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {title, body} = getModerationContent(t, notice);
  const isReinstatement = notice.action === 'userReinstated';

  return (
    <ListRow
      title={title}
      description={joinDetails(body, formatDay(notice.createdAt))}
      start={
        <IconTile
          icon={
            isReinstatement ? 'shield-check-outline' : 'shield-alert-outline'
          }
          color={isReinstatement ? colors.primary : colors.warning}
        />
      }
    />
  );
}

/** Tells an author about moderation decisions, whether or not a notification reached them. */
export function ModerationNoticeSheet() {
  const {t} = useTranslation();
  const {operatorEmail} = useServices().config;
  const {notices, dismissNotices} = useModerationNotices();

  return (
    <Sheet
      isVisible={notices.length > 0}
      title={t('notifications.notice.title')}
      onDismiss={dismissNotices}
      footer={
        <Button
          label={t('notifications.notice.dismiss')}
          onPress={dismissNotices}
        />
      }>
      <RowGroup>
        {notices.map(notice => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </RowGroup>
      <AppText selectable color={colors.textMuted}>
        {t('notifications.notice.contact', {email: operatorEmail})}
      </AppText>
    </Sheet>
  );
}
