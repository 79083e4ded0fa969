import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {GradientFill} from '../../components/GradientFill';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollContent} from '../../components/ScrollContent';
import {SponsorLogo} from '../../components/SponsorLogo';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
import {describeSchedule} from './describeSchedule';

function TextCard({title, text}) {
  return (
    Boolean(text) && (
      <Card title={title} style={styles.textCard}>
        <AppText>{text}</AppText>
      </Card>
    )
  );
}

export function CompetitionDetails({competition, onRefresh}) {
  const {title, startAt, endAt, prizes, rules, sponsors} = competition;
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();

  return (
    <ScrollContent onRefresh={onRefresh}>
      <Card style={styles.summary}>
        <GradientFill color={colors.rankFirst} opacity={0.18} />
        <IconTile icon="trophy" color={colors.rankFirst} size={56} isFilled />
        <AppText variant="display" role="heading" isCentered>
          {title}
        </AppText>
        <Chip
          label={describeSchedule(t, competition, Date.now())}
          color={colors.rankFirst}
          isOutlined
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="calendar-blank-outline"
          title={t('rankings.start')}
          description={formatDateTime(startAt)}
        />
        <ListRow
          icon="flag-checkered"
          title={t('rankings.end')}
          description={formatDateTime(endAt)}
        />
      </RowGroup>
      <TextCard title={t('rankings.prizes')} text={prizes} />
      {sponsors.length > 0 && (
        <RowGroup title={t('rankings.sponsoredBy')}>
          {sponsors.map(sponsor => (
            <ListRow
              key={sponsor.id}
              title={sponsor.name}
              start={<SponsorLogo uri={sponsor.logoUrl} />}
            />
          ))}
        </RowGroup>
      )}
      <TextCard
        title={t('rankings.rules')}
        text={rules || t('rankings.defaultRules')}
      />
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {t('rankings.storeDisclaimer')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', paddingVertical: spacing.xl},
  textCard: {gap: spacing.sm},
});
