import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {ORGANISATION_STATUS_APPEARANCES} from '../../../components/OrganisationStatusChip';
import {TerritoryMap} from '../../../components/TerritoryMap';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

export const ORGANISATION_TYPE_ICONS = {
  authority: 'town-hall',
  professional: 'truck-outline',
};

/** A pending application also previews its territory. */
export function OrganisationCard({organisation, onPress}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const {name, type, status, createdAt, territoryBBox} = organisation;
  const isPending = status === 'pending';
  const description = joinDetails(
    t(`organisation.types.${type}`),
    isPending && formatRelativeTime(createdAt),
  );

  return (
    <Touchable
      label={joinDetails(name, description)}
      onPress={() => onPress()}
      style={styles.card}>
      <ListRow
        start={
          <IconTile
            icon={ORGANISATION_TYPE_ICONS[type]}
            color={ORGANISATION_STATUS_APPEARANCES[status].color}
          />
        }
        title={name}
        description={description}
        end={<Icon name="chevron-right" size={20} color={colors.textMuted} />}
      />
      {isPending && (
        <TerritoryMap territoryBBox={territoryBBox} style={styles.map} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, backgroundColor: colors.surface},
  map: {
    height: 150,
    margin: spacing.md,
    marginTop: 0,
    borderRadius: radii.control,
  },
});
