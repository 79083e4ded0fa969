import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {colors, radii, spacing} from '../../theme';
import {isolateDirection} from '../../utils/isolateDirection';
import {joinDetails} from '../../utils/joinDetails';

export function RejectedRowCard({row: {rowNumber, cause, value, note}}) {
  const {t} = useTranslation();
  const icon =
    cause === 'categoryMissing' ? 'tag-off-outline' : 'map-marker-off-outline';
  return (
    <ListRow
      start={<IconTile icon={icon} color={colors.warning} />}
      title={joinDetails(
        t('binImport.preview.row', {rowNumber}),
        t(`binImport.causes.${cause}`),
      )}
      description={[note, value]
        .filter(Boolean)
        .map(isolateDirection)
        .join('\n')}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
