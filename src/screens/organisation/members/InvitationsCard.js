import {INVITATION_LIFETIME_DAYS} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {Share, StyleSheet, View} from 'react-native';
import {ActionBanner} from '../../../components/ActionBanner';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  useCancelInvitationMutation,
  useCreateInvitationMutation,
} from '../../../store/organisationsApi';
import {colors, radii, spacing} from '../../../theme';

function formatCode(code) {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

function InvitationRow({invitation, organisationName}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [cancelInvitation] = useCancelInvitationMutation();
  const code = formatCode(invitation.code);
  const cancellation = useAsyncAction(() => cancelInvitation(code).unwrap());
  const sharing = useAsyncAction(() =>
    Share.share({
      message: t('organisation.invitations.shareMessage', {
        name: organisationName,
        code,
      }),
    }),
  );

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="title" weight="bold" selectable style={styles.code}>
            {code}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {t('organisation.invitations.expiry', {
              date: formatDate(invitation.expiresAt),
            })}
          </AppText>
        </View>
        <IconButton
          icon="share-variant-outline"
          label={t('organisation.invitations.share')}
          color={colors.primary}
          onPress={sharing.run}
        />
        <IconButton
          icon="close"
          label={t('organisation.invitations.cancel')}
          color={colors.textMuted}
          isDisabled={cancellation.isPending}
          onPress={cancellation.run}
        />
      </View>
      {sharing.error && <ActionBanner action={sharing} />}
      <ActionBanner action={cancellation} />
    </>
  );
}

export function InvitationsCard({organisationName, invitations}) {
  const {t} = useTranslation();
  const [createInvitation] = useCreateInvitationMutation();
  const creation = useAsyncAction(() => createInvitation().unwrap());

  return (
    <Card title={t('organisation.invitations.title')}>
      <AppText color={colors.textMuted}>
        {t('organisation.invitations.help', {days: INVITATION_LIFETIME_DAYS})}
      </AppText>
      {invitations.map(invitation => (
        <InvitationRow
          key={invitation.code}
          invitation={invitation}
          organisationName={organisationName}
        />
      ))}
      <SubmitButton
        action={creation}
        icon="account-plus-outline"
        label={t('organisation.invitations.create')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  texts: {flex: 1},
  code: {letterSpacing: 1},
});
