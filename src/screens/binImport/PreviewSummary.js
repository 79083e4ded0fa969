import {MAX_BIN_NOTE_LENGTH} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {CountTiles} from '../../components/CountTiles';
import {SectionHeading} from '../../components/SectionHeading';
import {StepIntro} from '../../components/StepIntro';
import {useOwnOrganisation} from '../../hooks/useOwnOrganisation';
import {colors, spacing} from '../../theme';
import {PreviewMap} from './PreviewMap';

export function PreviewSummary({preview, fileName, kind}) {
  const {t} = useTranslation();
  const {data: organisation} = useOwnOrganisation();
  const {bins, existingCount, rejectedRows, shortenedNoteCount} = preview;
  const hasNewBins = bins.length > 0;

  return (
    <View style={styles.container}>
      {hasNewBins ? (
        <StepIntro
          title={t('binImport.preview.title')}
          description={fileName}
        />
      ) : (
        <StepIntro
          title={t('binImport.preview.nothingTitle')}
          description={
            existingCount > 0
              ? t('binImport.preview.allExisting')
              : t('binImport.preview.allRejected')
          }
        />
      )}
      <CountTiles
        tiles={[
          {
            label: t('binImport.preview.new'),
            count: bins.length,
            color: colors.primary,
          },
          {
            label: t('binImport.preview.existing'),
            count: existingCount,
            color: colors.secondary,
          },
          {
            label: t('binImport.preview.rejected'),
            count: rejectedRows.length,
            color: colors.warning,
          },
        ]}
      />
      {hasNewBins && organisation && (
        <PreviewMap
          bins={bins}
          kind={kind}
          territoryBBox={organisation.territoryBBox}
        />
      )}
      {hasNewBins && shortenedNoteCount > 0 && (
        <Banner
          message={t('binImport.preview.shortened', {
            max: MAX_BIN_NOTE_LENGTH,
            total: shortenedNoteCount,
          })}
        />
      )}
      {rejectedRows.length > 0 && (
        <SectionHeading title={t('binImport.preview.rejectedRows')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
