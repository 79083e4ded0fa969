import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ActionBanner} from '../../../components/ActionBanner';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRemoveMemberMutation} from '../../../store/organisationsApi';
import {selectUserId} from '../../../store/sessionSlice';
import {colors} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

export function MemberList({members, applicantId}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const confirm = useConfirm();
  const ownUserId = useSelector(selectUserId);
  const [removeMember] = useRemoveMemberMutation();
  const removal = useAsyncAction(userId => removeMember(userId).unwrap());

  async function confirmRemoval({userId, displayName: name}) {
    const isConfirmed = await confirm({
      icon: 'account-remove-outline',
      title: t('organisation.members.remove', {name}),
      message: t('organisation.members.removeMessage'),
      confirmLabel: t('organisation.members.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.run(userId);
    }
  }

  function renderMember(member) {
    const {userId, displayName: name, joinedAt} = member;
    const isSelf = userId === ownUserId;
    return (
      <ListRow
        key={userId}
        start={
          <Avatar
            name={name}
            color={isSelf ? colors.primary : colors.secondary}
          />
        }
        title={isSelf ? t('rankings.you', {name}) : name}
        description={joinDetails(
          userId === applicantId && t('organisation.members.manager'),
          t('organisation.members.since', {date: formatDate(joinedAt)}),
        )}
        end={
          ownUserId === applicantId &&
          !isSelf && (
            <IconButton
              icon="account-remove-outline"
              label={t('organisation.members.remove', {name})}
              color={colors.textMuted}
              isDisabled={removal.isPending}
              onPress={() => confirmRemoval(member)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <ActionBanner action={removal} />
      <RowGroup
        title={t('organisation.members.count', {count: members.length})}>
        {members.map(renderMember)}
      </RowGroup>
    </>
  );
}
