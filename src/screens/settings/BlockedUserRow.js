import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ActionBanner} from '../../components/ActionBanner';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {TextButton} from '../../components/TextButton';
import {useDisplayName} from '../../hooks/useDisplayName';
import {useFormatters} from '../../hooks/useFormatters';
import {useUnblockAction} from '../../hooks/useUnblockAction';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {colors, spacing} from '../../theme';

export function BlockedUserRow({block}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isSuspended = useSelector(selectIsSuspended);
  const name = useDisplayName(block.blockedUserId);
  const action = useUnblockAction({id: block.blockedUserId, name});

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          start={<Avatar name={name} color={colors.textMuted} />}
          title={name}
          description={t('settings.blocks.since', {
            date: formatDate(block.createdAt),
          })}
          end={
            <TextButton
              label={t('chat.block.unblock')}
              isDisabled={isSuspended || action.isPending}
              onPress={action.run}
            />
          }
        />
      </RowGroup>
      <ActionBanner action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
