import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {TextButton} from '../../components/TextButton';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const STATUS_COLORS = {
  completed: colors.primary,
  importing: colors.warning,
  undoing: colors.warning,
  undone: colors.textMuted,
};

export function PastImportCard({binImport, onUndo}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {fileName, status, importedCount, createdAt} = binImport;
  const color = STATUS_COLORS[status];

  return (
    <Card style={styles.card}>
      <IconTile icon="file-delimited-outline" color={color} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {joinDetails(
            t('map.counts.bins', {count: importedCount}),
            formatDateTime(createdAt),
          )}
        </AppText>
        {status === 'importing' && (
          <AppText variant="caption">{t('binImport.resumeHint')}</AppText>
        )}
        <ChipRow style={styles.footer}>
          <Chip
            isOutlined
            label={t(`binImport.statuses.${status}`)}
            color={color}
          />
          {status !== 'undone' && (
            <TextButton label={t('binImport.undo.action')} onPress={onUndo} />
          )}
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs},
  footer: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  texts: {flex: 1, gap: spacing.xs},
});
