import {useNavigation} from '@react-navigation/native';
import {isApplication} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {GradientFill} from '../../../components/GradientFill';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {ORGANISATION_STATUS_APPEARANCES} from '../../../components/OrganisationStatusChip';
import {RowGroup} from '../../../components/RowGroup';
import {ScrollContent} from '../../../components/ScrollContent';
import {TerritoryMap} from '../../../components/TerritoryMap';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServices} from '../../../hooks/useServices';
import {useWrappableEmail} from '../../../hooks/useWrappableEmail';
import {colors, radii, spacing} from '../../../theme';
import {LeaveButton} from '../members/LeaveButton';

function StatusCard({status, statusReason}) {
  const {t} = useTranslation();
  const {config} = useServices();
  const {icon, color} = ORGANISATION_STATUS_APPEARANCES[status];

  return (
    <Card>
      <GradientFill color={color} opacity={0.18} />
      <View style={styles.statusRow}>
        <IconTile icon={icon} color={color} />
        <AppText variant="title" role="heading" style={styles.statusTitle}>
          {t(`organisation.statuses.${status}`)}
        </AppText>
      </View>
      <AppText>{t(`organisation.statusHelp.${status}`)}</AppText>
      {Boolean(statusReason) && (
        <View style={styles.reason}>
          <AppText variant="caption" color={colors.textMuted}>
            {t('organisation.application.reason')}
          </AppText>
          <AppText>{statusReason}</AppText>
        </View>
      )}
      {status === 'revoked' && (
        <AppText selectable>
          {t('organisation.application.appeal', {email: config.operatorEmail})}
        </AppText>
      )}
    </Card>
  );
}

export function ApplicationSummary({organisation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const {status, statusReason, type, contact, createdAt} = organisation;
  const contactText = useWrappableEmail(contact);

  return (
    <ScrollContent>
      <StatusCard status={status} statusReason={statusReason} />
      {status === 'rejected' && (
        <Button
          icon="pencil-outline"
          label={t('organisation.application.edit')}
          onPress={() => navigation.navigate('OrganisationApplication')}
        />
      )}
      <TerritoryMap territoryBBox={organisation.territoryBBox} />
      <RowGroup>
        <ListRow
          icon="domain"
          title={t(`organisation.types.${type}`)}
          description={t('organisation.application.appliedOn', {
            date: formatDate(createdAt),
          })}
        />
        {contact && (
          <ListRow
            icon="card-account-mail-outline"
            title={contactText}
            description={t('organisation.application.contact')}
          />
        )}
      </RowGroup>
      {isApplication(organisation) && <LeaveButton variant="withdraw" />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  statusTitle: {flex: 1},
  reason: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
});
