import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Chip, ChipRow} from '../../../components/Chip';
import {OrganisationStatusChip} from '../../../components/OrganisationStatusChip';
import {RowGroup} from '../../../components/RowGroup';
import {ScrollContent} from '../../../components/ScrollContent';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, spacing} from '../../../theme';
import {UserLinkRow} from '../UserLinkRow';
import {ORGANISATION_TYPE_ICONS} from './OrganisationCard';
import {TerritoryCorrection} from './TerritoryCorrection';
import {UnpublishButton} from './UnpublishButton';

export function OrganisationSummary({organisation}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {name, type, status, statusReason, contact, applicantId, createdAt} =
    organisation;

  return (
    <ScrollContent>
      <ChipRow>
        <Chip
          icon={ORGANISATION_TYPE_ICONS[type]}
          label={t(`organisation.types.${type}`)}
        />
        <OrganisationStatusChip status={status} />
      </ChipRow>
      <AppText variant="display" role="heading">
        {name}
      </AppText>
      {Boolean(statusReason) && (
        <Banner
          tone="warning"
          message={t('admin.noticeReason', {reason: statusReason})}
        />
      )}
      {applicantId ? (
        <RowGroup>
          <UserLinkRow
            userId={applicantId}
            description={t('admin.organisations.appliedOn', {
              date: formatDate(createdAt),
            })}
          />
          {Boolean(contact) && (
            <View style={styles.contact}>
              <AppText variant="caption" color={colors.textMuted}>
                {t('admin.organisations.contact')}
              </AppText>
              <AppText variant="label" selectable>
                {contact}
              </AppText>
            </View>
          )}
        </RowGroup>
      ) : (
        <Banner message={t('admin.organisations.noMembers')} />
      )}
      <TerritoryCorrection organisation={organisation} />
      {status === 'revoked' && <UnpublishButton orgId={organisation.id} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  contact: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
