import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionBanner} from '../../../components/ActionBanner';
import {Button} from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirm} from '../../../hooks/useConfirm';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useDismissFlagsMutation} from '../../../store/adminApi';
import {spacing} from '../../../theme';

export function FlagGroupActions({target, onTakeAction}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [dismissFlags] = useDismissFlagsMutation();

  const action = useAsyncAction(async () => {
    await dismissFlags(target).unwrap();
    showSnackbar(t('admin.audit.actions.flagsDismissed'));
  });

  async function confirmDismissal() {
    const isConfirmed = await confirm({
      icon: 'flag-off-outline',
      title: t('admin.moderation.dismissTitle'),
      message: t('admin.moderation.dismissHelp'),
      confirmLabel: t('admin.moderation.dismiss'),
    });
    if (isConfirmed) {
      await action.run();
    }
  }

  return (
    <View style={styles.container}>
      <ActionBanner action={action} />
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          label={t('admin.moderation.dismiss')}
          isLoading={action.isPending}
          onPress={confirmDismissal}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('admin.moderation.takeAction')}
          onPress={onTakeAction}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '48%'},
});
