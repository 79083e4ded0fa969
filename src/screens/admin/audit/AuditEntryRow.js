import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useCategories} from '../../../hooks/useCategories';
import {useDisplayName} from '../../../hooks/useDisplayName';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../utils/joinDetails';
import {AUDIT_ACTIONS, UNKNOWN_ACTION} from './auditActions';

function useSubjectName({action, targetId, targetUserId, details}) {
  const {getCategory} = useCategories();
  const userName = useDisplayName(targetUserId);

  if (action.startsWith('category')) {
    return getCategory(targetId).label;
  }
  return targetUserId ? userName : details.name;
}

export function AuditEntryRow({entry, isTimeRelative}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeTime, formatTime} = useFormatters();
  const adminName = useDisplayName(entry.adminId);
  const subjectName = useSubjectName(entry);
  const {action, details, createdAt} = entry;
  const {icon, color, getRoute} = AUDIT_ACTIONS[action] ?? UNKNOWN_ACTION;
  const route = getRoute?.(entry);
  const actionText = t([`admin.audit.actions.${action}`, 'common.unknown']);
  const description = joinDetails(
    details.reason && t(`admin.reasons.${details.reason}`),
    entry.adminId && adminName && t('admin.audit.byAdmin', {name: adminName}),
    isTimeRelative ? formatRelativeTime(createdAt) : formatTime(createdAt),
  );

  return (
    <ListRow
      start={<IconTile icon={icon} color={color} />}
      title={joinDetails(actionText, subjectName)}
      description={description}
      onPress={route ? () => navigation.navigate(...route) : undefined}
    />
  );
}
